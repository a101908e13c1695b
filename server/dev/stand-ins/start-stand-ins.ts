import cors from '@fastify/cors';
import formBody from '@fastify/formbody';
import { fastify } from 'fastify';
import { registerClockRoutes } from '../console/clock.routes.js';
import { registerMessageRoutes } from '../console/messages.routes.js';
import { PREVIEW_CORS_OPTIONS } from '../preview-cors.js';
import {
  buildLanguageModelEnvironment,
  registerLanguageModelRoutes,
} from './language-model/language-model.routes.js';
import { startSmtpReceiver } from './smtp-receiver.js';
import type { StandInContext } from './stand-in-context.js';
import { registerTelephonyRoutes, TELEPHONY_ENVIRONMENT } from './telephony/telephony.routes.js';

interface StandIns {
  consoleUrl: string;
  /** The variables that point the production adapters at the stand-ins. */
  environment: NodeJS.ProcessEnv;
  close(): Promise<void>;
}

/** Starts the SMTP receiver, and one HTTP server for the dev console and the HTTP stand-ins. */
export async function startStandIns(
  consolePort: number,
  context: StandInContext,
): Promise<StandIns> {
  const smtpReceiver = await startSmtpReceiver(context.messageLog);
  const server = fastify({ forceCloseConnections: true });
  await server.register(cors, PREVIEW_CORS_OPTIONS);
  await server.register(formBody);
  await server.register(registerMessageRoutes, context);
  await server.register(registerClockRoutes, context);
  await server.register(registerTelephonyRoutes, context);
  await server.register(registerLanguageModelRoutes);
  const consoleUrl = await server.listen({ port: consolePort, host: '127.0.0.1' });

  return {
    consoleUrl,
    environment: {
      SMTP_URL: smtpReceiver.url,
      TELEPHONY_BASE_URL: consoleUrl,
      ...TELEPHONY_ENVIRONMENT,
      ...buildLanguageModelEnvironment(consoleUrl),
    },
    async close(): Promise<void> {
      await Promise.all([server.close(), smtpReceiver.close()]);
    },
  };
}
