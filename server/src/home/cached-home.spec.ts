import { describe, expect, it } from 'vitest';
import { buildMeal } from '../../test/support/builders.js';
import { startTestServer } from '../../test/support/test-server.js';
import { createLosingUser } from '../../test/support/weight-history.js';
import { homeSchema } from './home.dto.js';

const server = await startTestServer();

async function getQuota(user) {
  return (await user.get('/home')).body.quota;
}

describe('GET /home after an earlier read', () => {
  it('has only the fields of homeSchema', async () => {
    const user = await createLosingUser(server);
    await user.post('/meals', buildMeal({ status: 'draft' }));
    await user.get('/home');

    const { body } = await user.get('/home');

    expect(body).toEqual(homeSchema.parse(body));
  });

  it('counts a new log in the quota', async () => {
    const user = await server.createUser({ plan: 'free' });
    await user.get('/home');

    await user.post('/meals', buildMeal());

    expect((await getQuota(user)).used).toBe(1);
  });

  it('has no quota limit after a purchase', async () => {
    const user = await server.createUser({ plan: 'free' });
    await user.get('/home');

    await user.post('/subscription', { receipt: `fake-receipt:${user.id}` });

    expect((await getQuota(user)).limit).toBeNull();
  });

  it('resets the quota in the middle of a local date after travel', async () => {
    const user = await server.createUser({ plan: 'free', usedLogCount: 3, timeZone: 'UTC' });
    await user.patch('/me', { timeZone: 'Asia/Tokyo' });
    await user.setTime('2027-01-10T23:00:00Z');
    const quotaBefore = await getQuota(user);

    await user.setTime('2027-01-11T00:00:00Z');

    expect([quotaBefore.used, (await getQuota(user)).used]).toEqual([3, 0]);
  });
});
