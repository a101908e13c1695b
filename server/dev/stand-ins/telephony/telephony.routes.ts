import { randomUUID } from 'node:crypto';
import type { FastifyInstance, onRequestAsyncHookHandler } from 'fastify';
import { z } from 'zod';
import { registerPageRoutes } from '../../console/page.routes.js';
import { registerPhoneRoutes } from '../../console/phones.routes.js';
import type { StandInContext } from '../stand-in-context.js';
import { FakeMessaging } from './fake-messaging.js';
import { FakeVoice } from './fake-voice.js';
import { TELEPHONY_ENVIRONMENT } from './telephony-environment.js';

export { TELEPHONY_ENVIRONMENT };

const { TELEPHONY_ACCOUNT_SID, TELEPHONY_AUTH_TOKEN } = TELEPHONY_ENVIRONMENT;
const ACCOUNT_PATH = `/2010-04-01/Accounts/${TELEPHONY_ACCOUNT_SID}`;
const EXPECTED_AUTHORIZATION = `Basic ${btoa(`${TELEPHONY_ACCOUNT_SID}:${TELEPHONY_AUTH_TOKEN}`)}`;

const messageSchema = z.object({ To: z.e164(), From: z.e164(), Body: z.string().min(1).max(1600) });
const callSchema = z.object({ To: z.e164(), From: z.e164(), Url: z.url() });

const requireCredentials: onRequestAsyncHookHandler = async ({ headers }, reply) => {
  if (headers.authorization === EXPECTED_AUTHORIZATION) return;
  await reply.status(401).send({ code: 20_003, message: 'Authentication failed' });
};

/** The provider's side of the TwiML REST API, and the console that shows and controls it. */
export async function registerTelephonyRoutes(
  server: FastifyInstance,
  context: StandInContext,
): Promise<void> {
  const messaging = new FakeMessaging(context);
  const voice = new FakeVoice(context.messageLog);
  const routeOptions = { onRequest: requireCredentials };

  server.post(`${ACCOUNT_PATH}/Messages.json`, routeOptions, ({ body }, reply) => {
    const { From, To, Body } = messageSchema.parse(body);
    if (!messaging.deliverMessage(From, To, Body)) {
      return reply.status(400).send({ code: 21_610, message: 'The recipient has opted out' });
    }
    return reply.status(201).send({ sid: `SM${randomUUID()}`, status: 'queued' });
  });

  server.post(`${ACCOUNT_PATH}/Calls.json`, routeOptions, ({ body }, reply) => {
    const { To, Url } = callSchema.parse(body);
    return reply.status(201).send({ sid: voice.startCall(To, Url), status: 'queued' });
  });

  await server.register(registerPhoneRoutes, { messaging, voice });
  await server.register(registerPageRoutes, { ...context, voice });
}
