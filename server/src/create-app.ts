import { randomUUID } from 'node:crypto';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { Logger } from 'nestjs-pino';
import { AppModule } from './app.module.js';
import type { AppDependencies } from './core.module.js';

/** Allows a 10 MB upload at 0.7 Mbit/s. */
const CLIENT_TIMEOUT_MS = 120_000;

export async function createApp(dependencies: AppDependencies): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    trustProxy: dependencies.config.TRUSTED_PROXIES ?? false,
    genReqId: () => randomUUID(),
    requestTimeout: CLIENT_TIMEOUT_MS,
    connectionTimeout: CLIENT_TIMEOUT_MS,
  });
  // Without this header, a phone's HTTP cache writes responses to disk unencrypted.
  adapter.getInstance().addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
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
