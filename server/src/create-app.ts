import { randomUUID } from 'node:crypto';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { Logger } from 'nestjs-pino';
import { AppModule } from './app.module.js';
import type { AppDependencies } from './core.module.js';

export async function createApp(dependencies: AppDependencies): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    trustProxy: dependencies.config.TRUSTED_PROXIES ?? false,
    genReqId: () => randomUUID(),
  });
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register(dependencies),
    adapter,
    { bufferLogs: true, abortOnError: false },
  );
  app.useLogger(app.get(Logger));
  app.useSecurityHeaders();
  return app;
}
