import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import type { StandInContext } from '../stand-in-context.js';

export const TELEPHONY_ENVIRONMENT = {
  TELEPHONY_ACCOUNT_SID: 'ACdevelopment',
  TELEPHONY_AUTH_TOKEN: 'development-telephony-token',
  TELEPHONY_CODE_SENDER: '+12025550100',
  TELEPHONY_CHECK_IN_SENDER: '+12025550101',
};

/** The provider's side of the TwiML REST API. */
export async function registerTelephonyRoutes(
  server: FastifyInstance,
  { messageLog }: StandInContext,
): Promise<void> {
  server.post<{ Body: { To: string; Body: string } }>(
    '/2010-04-01/Accounts/:accountSid/Messages.json',
    ({ body }, reply) => {
      messageLog.addMessage({ channel: 'sms', to: body.To, text: body.Body });
      return reply.status(201).send({ sid: `SM${randomUUID()}`, status: 'queued' });
    },
  );
}
