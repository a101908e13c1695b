import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createApiClient } from '../../server/test/support/api-client';
import { buildEmail, buildOnboarding } from '../../server/test/support/builders';
import { API_URL, CONSOLE_URL } from './addresses';

export const devConsole = createApiClient(CONSOLE_URL);

export function getTimeDaysAgo(dayCount) {
  return new Date(Date.now() - dayCount * 86_400_000).toISOString();
}

export async function readCode(recipient) {
  const { body: messages } = await devConsole.get(`/messages?to=${encodeURIComponent(recipient)}`);
  return messages[0].text.match(/\d{6}/)[0];
}

/** Signs in through the API, and returns an API client with the account's tokens. */
export async function createSession(email = buildEmail()) {
  const anonymous = createApiClient(API_URL);
  await anonymous.post('/auth/code', { email });
  const { body: tokens } = await anonymous.post('/auth/verify', {
    email,
    code: await readCode(email),
  });
  return { ...createApiClient(API_URL, tokens.accessToken), tokens, email };
}

/** Creates an onboarded member: by default 80 kg, aiming for 75. Other options override that. */
export async function createMember({ plan = 'pro', ...onboarding } = {}) {
  const member = await createSession();
  expect((await member.post('/onboarding', buildOnboarding(onboarding))).status).toBe(201);
  if (plan === 'pro')
    await member.post('/subscription', { receipt: `fake-receipt:${randomUUID()}` });
  expect((await member.get('/me')).body.plan).toBe(plan);
  return member;
}

/** Logs a weigh-in on each of the past dayCount days, for a Pro member. */
export async function logDailyWeights(member, dayCount, getWeightKg) {
  for (let daysAgo = dayCount; daysAgo > 0; daysAgo--) {
    await member.post('/weigh-ins', {
      id: randomUUID(),
      weightKg: Number(getWeightKg(daysAgo).toFixed(1)),
      takenAt: getTimeDaysAgo(daysAgo),
    });
  }
}
