import { describe, expect, it } from 'vitest';
import { buildMeal, buildMealItem, buildWeighIn } from '../../test/support/builders.js';
import { startTestServer } from '../../test/support/test-server.js';

const { createUser } = await startTestServer();

const getQuota = async (user) => (await user.get('/quota')).body;

async function exhaustQuota(user) {
  for (let count = 0; count < 3; count++) await user.post('/weigh-ins', buildWeighIn());
}

describe('the weekly limit', () => {
  it('does not count the onboarding weigh-in', async () => {
    const user = await createUser({ plan: 'free' });

    expect(await getQuota(user)).toMatchObject({ used: 0, limit: 3 });
  });

  it('refuses the fourth log and stores nothing', async () => {
    const user = await createUser({ plan: 'free', usedLogCount: 3 });

    const response = await user.post('/meals', buildMeal());

    expect(response).toMatchObject({ status: 402, body: { code: 'quota_exceeded' } });
    expect((await user.get('/meals')).body.items).toEqual([]);
  });

  it('stores exactly 3 of 12 concurrent logs', async () => {
    const user = await createUser({ plan: 'free' });

    const responses = await Promise.all(
      Array.from({ length: 12 }, () => user.post('/meals', buildMeal())),
    );

    expect(responses.filter(({ status }) => status === 402)).toHaveLength(9);
    expect((await user.get('/meals')).body.items).toHaveLength(3);
  });

  it('lists the charged logs', async () => {
    const user = await createUser({ plan: 'free' });
    const [meal, weighIn] = [buildMeal(), buildWeighIn()];

    await user.post('/meals', meal);
    await user.post('/weigh-ins', weighIn);

    expect((await getQuota(user)).chargedLogIds).toEqual([meal.id, weighIn.id]);
  });

  it('acknowledges a repeat of the third log', async () => {
    const user = await createUser({ plan: 'free', usedLogCount: 2 });
    const meal = buildMeal();
    await user.post('/meals', meal);

    expect((await user.post('/meals', meal)).status).toBe(201);
  });

  it('allows an edit at the limit', async () => {
    const user = await createUser({ plan: 'free', usedLogCount: 2 });
    const { body: weighIn } = await user.post('/weigh-ins', buildWeighIn());

    expect((await user.patch(`/weigh-ins/${weighIn.id}`, { weightKg: 79 })).status).toBe(200);
  });

  it('does not refund a deleted log', async () => {
    const user = await createUser({ plan: 'free' });
    const { body: meal } = await user.post('/meals', buildMeal());

    await user.delete(`/meals/${meal.id}`);

    expect((await getQuota(user)).used).toBe(1);
  });

  it('charges a draft once, however often it is saved', async () => {
    const user = await createUser({ plan: 'free' });
    const { body: draft } = await user.post('/meals', buildMeal({ status: 'draft' }));
    const saveDraft = () =>
      user.patch(`/meals/${draft.id}`, { status: 'saved', items: [buildMealItem()] });

    await Promise.all([saveDraft(), saveDraft()]);

    expect((await getQuota(user)).used).toBe(1);
  });

  it('does not apply to a Pro account', async () => {
    const user = await createUser({ plan: 'pro' });

    await Promise.all(Array.from({ length: 10 }, () => user.post('/meals', buildMeal())));

    expect((await user.get('/meals')).body.items).toHaveLength(10);
  });
});

describe('the weekly reset', () => {
  it.each([
    ['Europe/Berlin', 'the start of summer time', '2027-03-24', '2027-03-28T22:00:00.000Z'],
    ['Europe/Berlin', 'the end of summer time', '2027-10-27', '2027-10-31T23:00:00.000Z'],
    ['America/New_York', 'the start of summer time', '2027-03-10', '2027-03-15T04:00:00.000Z'],
    ['Pacific/Auckland', 'the end of summer time', '2027-03-31', '2027-04-04T12:00:00.000Z'],
  ])('is Monday 00:00 in %s after %s', async (timeZone, _change, date, resetsAt) => {
    const user = await createUser({ plan: 'free', timeZone });
    await user.setTime(`${date}T12:00:00Z`);
    await exhaustQuota(user);

    await user.setTime(new Date(Date.parse(resetsAt) - 60_000));
    const responseBefore = await user.post('/meals', buildMeal());
    await user.setTime(resetsAt);
    const responseAfter = await user.post('/meals', buildMeal());

    expect([responseBefore.status, responseAfter.status]).toEqual([402, 201]);
  });

  it('does not come earlier after a change to a zone where it is Monday', async () => {
    const user = await createUser({ plan: 'free', timeZone: 'America/Los_Angeles' });
    await exhaustQuota(user);
    await user.setTime('2027-01-10T16:00:00Z');

    await user.patch('/me', { timeZone: 'Asia/Tokyo' });

    expect((await user.post('/meals', buildMeal())).status).toBe(402);
  });

  it('does not repeat after a change to a zone where it is still Sunday', async () => {
    const user = await createUser({ plan: 'free', timeZone: 'Asia/Tokyo' });
    await exhaustQuota(user);
    await user.setTime('2027-01-10T16:00:00Z');
    await user.patch('/me', { timeZone: 'America/Los_Angeles' });
    await exhaustQuota(user);

    await user.setTime('2027-01-11T09:00:00Z');

    expect((await user.post('/meals', buildMeal())).status).toBe(402);
  });
});
