import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { type CompletionRequest, parseCompletionRequest } from './completion-request.js';
import { RESPONDERS } from './responders.js';

const MODEL_NAME = 'stand-in';
const MAX_BODY_BYTES = 20_000_000;
const MAX_RECORDED_REQUEST_COUNT = 100;

/** Replaces one answer. With no output, content, refusal or status, the default answer is sent. */
const scriptSchema = z.strictObject({
  /** Restricts the script to a request with this text in a message. */
  match: z.string().default(''),
  delayMs: z.number().min(0).default(0),
  status: z.int().default(200),
  /** Sent as JSON. */
  output: z.unknown().optional(),
  /** Sent verbatim, for malformed answers. */
  content: z.string().optional(),
  refusal: z.string().optional(),
  finishReason: z.string().default('stop'),
});
type Script = z.infer<typeof scriptSchema>;

function containsText(request: CompletionRequest, match: string): boolean {
  return request.messages.some(({ text }) => text.includes(match));
}

function buildCompletion(request: CompletionRequest, script: Script): object {
  const output = script.output ?? RESPONDERS.get(request.schemaName)?.(request);
  const content = script.refusal ? null : (script.content ?? JSON.stringify(output));
  const message = { role: 'assistant', content, refusal: script.refusal ?? null };
  return {
    id: `chatcmpl-${randomUUID()}`,
    object: 'chat.completion',
    created: Math.floor(Date.now() / 1000),
    model: MODEL_NAME,
    choices: [{ index: 0, message, finish_reason: script.finishReason }],
  };
}

export function buildLanguageModelEnvironment(consoleUrl: string): NodeJS.ProcessEnv {
  return { AI_BASE_URL: `${consoleUrl}/language-model/v1`, AI_MODEL: MODEL_NAME };
}

/** The provider's side of the chat completions API, and the routes that control it. */
export async function registerLanguageModelRoutes(server: FastifyInstance): Promise<void> {
  const scripts = new Set<Script>();
  const requests: CompletionRequest[] = [];

  server.post('/language-model/scripts', ({ body }, reply) => {
    scripts.add(scriptSchema.parse(body));
    return reply.status(204).send();
  });

  server.delete('/language-model/scripts', (_request, reply) => {
    scripts.clear();
    return reply.status(204).send();
  });

  server.get<{ Querystring: { match?: string } }>('/language-model/requests', ({ query }) =>
    requests.filter((request) => containsText(request, query.match ?? '')),
  );

  server.delete('/language-model/requests', (_request, reply) => {
    requests.length = 0;
    return reply.status(204).send();
  });

  server.post(
    '/language-model/v1/chat/completions',
    { bodyLimit: MAX_BODY_BYTES },
    async ({ body }, reply) => {
      const request = parseCompletionRequest(body);
      requests.unshift(request);
      requests.splice(MAX_RECORDED_REQUEST_COUNT);

      const script =
        [...scripts].find(({ match }) => containsText(request, match)) ?? scriptSchema.parse({});
      scripts.delete(script);
      await setTimeout(script.delayMs, undefined, { ref: false });
      if (script.status !== 200) {
        return reply.status(script.status).send({ error: { message: 'Scripted failure' } });
      }
      return buildCompletion(request, script);
    },
  );
}
