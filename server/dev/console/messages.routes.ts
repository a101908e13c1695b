import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import type { Message } from '../stand-ins/message-log.js';
import type { StandInContext } from '../stand-ins/stand-in-context.js';

function renderPage(messages: Message[]): string {
  const items = messages.map(
    ({ channel, to, text }) => `<li>${channel} to ${escapeHtml(to)}: ${escapeHtml(text)}</li>`,
  );
  return `<!doctype html><meta charset="utf-8"><title>Trendward dev console</title><h1>Messages</h1><ul>${items.join('')}</ul>`;
}

export async function registerMessageRoutes(
  server: FastifyInstance,
  { messageLog }: StandInContext,
): Promise<void> {
  server.get<{ Querystring: { to?: string } }>('/messages', ({ query }) =>
    messageLog.listMessages(query.to),
  );
  server.get('/', (_request, reply) =>
    reply.type('text/html').send(renderPage(messageLog.listMessages())),
  );
}
