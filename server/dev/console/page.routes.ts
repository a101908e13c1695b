import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { FastifyInstance } from 'fastify';
import type { StandInContext } from '../stand-ins/stand-in-context.js';
import type { FakeVoice } from '../stand-ins/telephony/fake-voice.js';
import { renderConversations } from './page/render-conversations.js';

const STATIC_FILES = [
  { route: '/', type: 'text/html', file: new URL('page/index.html', import.meta.url) },
  { route: '/styles.css', type: 'text/css', file: new URL('page/styles.css', import.meta.url) },
  {
    route: '/htmx.js',
    type: 'text/javascript',
    file: createRequire(import.meta.url).resolve('htmx.org/dist/htmx.min.js'),
  },
];

/** The console's page, which polls for its two changing fragments. */
export async function registerPageRoutes(
  server: FastifyInstance,
  { messageLog, clock, voice }: StandInContext & { voice: FakeVoice },
): Promise<void> {
  for (const { route, type, file } of STATIC_FILES) {
    server.get(route, async (_request, reply) => reply.type(type).send(await readFile(file)));
  }

  server.get('/fragments/time', () => clock.now().toUTCString());

  server.get<{ Querystring: { version?: string } }>(
    '/fragments/conversations',
    ({ query }, reply) => {
      const conversations = renderConversations(messageLog.listMessages(), voice.listCalls());
      const version = hash('sha1', conversations);
      if (version === query.version) return reply.status(204).send();
      const polling = `hx-get="/fragments/conversations?version=${version}" hx-trigger="every 1s"`;
      return reply
        .type('text/html; charset=utf-8')
        .send(`<main ${polling} hx-swap="outerHTML">${conversations}</main>`);
    },
  );
}
