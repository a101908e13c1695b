import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { loadConfig } from '../src/config/config.js';
import { createApp } from '../src/create-app.js';
import { AdjustableClock } from './adjustable-clock.js';
import { PREVIEW_CORS_OPTIONS } from './preview-cors.js';
import { FakePurchaseVerifier } from './stand-ins/fake-purchase-verifier.js';
import { MessageLog } from './stand-ins/message-log.js';
import { startStandIns } from './stand-ins/start-stand-ins.js';

const DEVELOPMENT_ENVIRONMENT = {
  AUTH_SECRET: 'development-only-secret-0123456789',
  MAIL_FROM: 'Trendward <codes@trendward.example>',
  LOG_LEVEL: 'warn',
  // Every development client has the loopback address.
  CODE_REQUESTS_PER_CLIENT_PER_HOUR: '10000',
};

interface DevServerOptions {
  apiPort: number;
  consolePort: number;
  /** Overrides the development defaults. It must contain DATABASE_URL. */
  environment: NodeJS.ProcessEnv;
}

export interface DevServer {
  app: NestFastifyApplication;
  apiUrl: string;
  consoleUrl: string;
  clock: AdjustableClock;
  messageLog: MessageLog;
  close(): Promise<void>;
}

/** Starts the production application with stand-ins for everything except PostgreSQL. */
export async function startDevServer({
  apiPort,
  consolePort,
  environment,
}: DevServerOptions): Promise<DevServer> {
  const context = {
    apiUrl: `http://127.0.0.1:${apiPort}`,
    clock: new AdjustableClock(),
    messageLog: new MessageLog(),
    getApp: (): NestFastifyApplication => app,
  };
  const standIns = await startStandIns(consolePort, context);
  const config = loadConfig({
    ...DEVELOPMENT_ENVIRONMENT,
    ...standIns.environment,
    PUBLIC_URL: context.apiUrl,
    ...environment,
  });
  const app = await createApp({
    config,
    clock: context.clock,
    purchaseVerifier: new FakePurchaseVerifier(context.clock),
  });
  app.enableCors(PREVIEW_CORS_OPTIONS);
  await app.listen(apiPort, config.HOST);

  return {
    ...context,
    app,
    consoleUrl: standIns.consoleUrl,
    async close(): Promise<void> {
      await app.close();
      await standIns.close();
    },
  };
}
