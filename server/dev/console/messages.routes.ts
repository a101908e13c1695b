import type { FastifyInstance } from 'fastify';
import { CheckInDispatcher } from '../../src/check-ins/sending/check-in-dispatcher.js';
import type { StandInContext } from '../stand-ins/stand-in-context.js';

export async function registerMessageRoutes(
  server: FastifyInstance,
  context: StandInContext,
): Promise<void> {
  server.get<{ Querystring: { to?: string } }>('/messages', ({ query }) =>
    // An unescaped plus sign in a query arrives as a space.
    context.messageLog.listMessages(query.to?.replaceAll(' ', '+')),
  );
  server.post('/check-ins/send-due', () =>
    context.getApp().get(CheckInDispatcher).sendDueCheckIns(),
  );
}
