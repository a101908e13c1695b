import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from '../app.module.js';
import { loadConfig } from '../config/config.js';
import { SystemClock } from '../time/clock.js';

// Preview mode instantiates no provider, so these values only have to pass validation.
const config = loadConfig({
  DATABASE_URL: 'postgres://unused.invalid',
  SMTP_URL: 'smtp://unused.invalid',
  MAIL_FROM: 'unused',
  AUTH_SECRET: 'unused'.repeat(6),
});
const app = await NestFactory.create(
  AppModule.register({ config, clock: new SystemClock(), purchaseVerifier: null }),
  new FastifyAdapter(),
  { preview: true, logger: ['error'] },
);
const description = new DocumentBuilder()
  .setTitle('Trendward API')
  .setVersion('1')
  .addBearerAuth()
  .addSecurityRequirements('bearer')
  .build();
const document = SwaggerModule.createDocument(app, description, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});
await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
