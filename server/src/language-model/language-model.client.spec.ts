import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { controlLanguageModel } from '../../test/support/language-model.js';
import { startTestServer } from '../../test/support/test-server.js';
import { CONFIG } from '../config/config.js';
import { RateLimiter } from '../rate-limit/rate-limiter.js';
import { LanguageModelClient, MODEL_RATE_LIMIT } from './language-model.client.js';

const { app, consoleUrl, createUser } = await startTestServer();
const model = controlLanguageModel(consoleUrl);
const rateLimiter = app.get(RateLimiter);

const request = {
  schemaName: 'egg_count',
  schema: z.object({ eggCount: z.int().min(0).max(12) }),
  instructions: 'Count the eggs.',
  messages: [{ role: 'user', content: 'two eggs' }],
};

function createClient(configOverrides = {}) {
  return new LanguageModelClient({ ...app.get(CONFIG), ...configOverrides }, rateLimiter);
}

async function createMember(hasModelConsent = true) {
  return { ...(await createUser()).row, hasModelConsent };
}

async function exhaustRateLimit(member) {
  for (let count = 0; count < MODEL_RATE_LIMIT.maxCount; count++) {
    await rateLimiter.consume(MODEL_RATE_LIMIT, member.id);
  }
}

describe('generateObject', () => {
  it('returns output that matches the schema', async () => {
    await model.scriptAnswer({ output: { eggCount: 2 } });

    const response = await createClient().generateObject(await createMember(), request);

    expect(response).toEqual({ output: { eggCount: 2 }, failure: null });
  });

  it('sends nothing for a member who has not consented', async () => {
    const response = await createClient().generateObject(await createMember(false), request);

    expect(response.failure).toBe('unavailable');
    expect(await model.listRequests()).toEqual([]);
  });

  it('is unavailable when AI_BASE_URL is unset', async () => {
    const client = createClient({ AI_BASE_URL: undefined });

    expect((await client.generateObject(await createMember(), request)).failure).toBe(
      'unavailable',
    );
  });

  it('times out after AI_TIMEOUT_MS', async () => {
    await model.scriptAnswer({ delayMs: 30_000, output: { eggCount: 2 } });
    const client = createClient({ AI_TIMEOUT_MS: 300 });

    expect((await client.generateObject(await createMember(), request)).failure).toBe('timeout');
  });

  it.each([
    ['status 429', { status: 429 }],
    ['status 503', { status: 503 }],
    ['a refusal', { refusal: 'I cannot help with that.' }],
    ['malformed JSON', { content: '{"eggCount": ' }],
    ['a value outside the schema', { output: { eggCount: 9000 } }],
    ['finish_reason length', { output: { eggCount: 2 }, finishReason: 'length' }],
    ['finish_reason content_filter', { output: { eggCount: 2 }, finishReason: 'content_filter' }],
  ])('fails on %s', async (_name, script) => {
    await model.scriptAnswer(script);

    const response = await createClient().generateObject(await createMember(), request);

    expect(response).toEqual({ output: null, failure: 'failed' });
  });

  it('sends nothing for a member past the rate limit', async () => {
    const member = await createMember();
    await exhaustRateLimit(member);

    expect((await createClient().generateObject(member, request)).failure).toBe('rate_limited');
    expect(await model.listRequests()).toEqual([]);
  });

  it('counts the rate limit for each member', async () => {
    await exhaustRateLimit(await createMember());
    await model.scriptAnswer({ output: { eggCount: 2 } });

    expect((await createClient().generateObject(await createMember(), request)).failure).toBeNull();
  });

  it('asks the provider not to store the request', async () => {
    await createClient().generateObject(await createMember(), request);

    expect(await model.listRequests()).toMatchObject([{ body: { store: false } }]);
  });
});
