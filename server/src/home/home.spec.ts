import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildMeal, buildMealItem, buildWeighIn } from '../../test/support/builders.js';
import { startTestServer } from '../../test/support/test-server.js';
import { createLosingUser, insertWeighIns } from '../../test/support/weight-history.js';
import { addDays } from '../time/local-date.js';

const server = await startTestServer();

async function getHome(user) {
  return (await user.get('/home')).body;
}

describe('GET /home', () => {
  it('has no forecast with one weigh-in', async () => {
    const user = await server.createUser({ plan: 'free' });

    expect(await getHome(user)).toMatchObject({
      user: { id: user.id, email: user.email },
      forecast: null,
      adherence: { score: 0 },
      quota: { used: 0, limit: 3 },
      latestWeighIn: { weightKg: 80 },
    });
  });

  it('still has a target after the only weigh-in is deleted', async () => {
    const user = await server.createUser();
    await user.delete(`/weigh-ins/${(await user.get('/weigh-ins')).body.items[0].id}`);

    expect(await getHome(user)).toMatchObject({
      latestWeighIn: null,
      expectedRange: null,
      today: { target: { kcal: 2021 } },
    });
  });

  it('has a flat forecast for two weigh-ins on one day', async () => {
    const user = await server.createUser();
    await user.post('/weigh-ins', buildWeighIn({ weightKg: 79 }));

    expect((await getHome(user)).forecast).toMatchObject({
      needsAnotherDay: true,
      stage: 'starting_out',
      trendKg: 79.5,
      trendKgPerWeek: 0,
    });
  });

  it('counts a weigh-in from years ago towards the two that a forecast needs', async () => {
    const user = await server.createUser();
    await insertWeighIns(server, user, [{ date: '2020-01-01', weightKg: 100 }]);

    expect((await getHome(user)).forecast).toMatchObject({ needsAnotherDay: true, trendKg: 80 });
  });

  it('leaves a deleted weigh-in out of the forecast and its history', async () => {
    const user = await createLosingUser(server);
    const original = (await getHome(user)).forecast;
    const weighIn = buildWeighIn({ weightKg: 78 });
    await user.post('/weigh-ins', weighIn);
    expect((await getHome(user)).forecast.trendKg).toBeLessThan(original.trendKg);

    await user.delete(`/weigh-ins/${weighIn.id}`);

    expect((await getHome(user)).forecast).toEqual({ ...original, computedAt: expect.any(String) });
  });

  it.each([
    ['pending_review', 20],
    ['ignored', 0],
  ])('leaves %s weigh-ins out of the forecast', async (status, pendingReviewCount) => {
    const user = await createLosingUser(server);
    const original = await getHome(user);
    const readings = fc
      .sample(fc.tuple(fc.nat(90), fc.integer({ min: 25, max: 350 })), { seed: 1, numRuns: 20 })
      .map(([ageDays, weightKg]) => ({ date: addDays('2027-01-07', -ageDays), weightKg, status }));

    await insertWeighIns(server, user, readings);

    expect(await getHome(user)).toEqual({
      ...original,
      pendingReviewCount,
      forecast: { ...original.forecast, computedAt: expect.any(String) },
    });
  });

  it("sums today's saved meals and lists drafts apart", async () => {
    const user = await server.createUser();
    const draft = buildMeal({ status: 'draft' });
    await user.post(
      '/meals',
      buildMeal({ items: [buildMealItem(), buildMealItem({ proteinG: null })] }),
    );
    await user.post('/meals', buildMeal());
    await user.post('/meals', draft);

    expect(await getHome(user)).toMatchObject({
      today: { mealCount: 2, eaten: { kcal: 498, proteinG: 12, carbsG: 84, fatG: 12 } },
      draftMeals: [{ id: draft.id }],
    });
  });

  it('widens the expected range as the last weigh-in ages', async () => {
    const user = await server.createUser();

    await user.setTime('2027-01-18T12:00:00Z');

    expect((await getHome(user)).expectedRange).toEqual({ lowKg: 76.5, highKg: 83.5 });
  });

  it('keeps the stored forecast while the inputs and the local date are unchanged', async () => {
    const user = await createLosingUser(server, { timeZone: 'America/New_York' });
    const { computedAt } = (await getHome(user)).forecast;

    await user.setTime('2027-01-07T04:00:00Z');

    expect((await getHome(user)).forecast.computedAt).toBe(computedAt);
  });

  it('recomputes after local midnight', async () => {
    const user = await createLosingUser(server, { timeZone: 'Asia/Tokyo' });
    await getHome(user);

    await user.setTime('2027-01-06T15:00:00Z');

    expect((await getHome(user)).forecast.computedAt).toMatch(/^2027-01-06T15:00/);
  });

  it('answers concurrent first reads', async () => {
    const user = await createLosingUser(server);

    const responses = await Promise.all(Array.from({ length: 5 }, () => user.get('/home')));

    expect(responses.map(({ status }) => status)).toEqual(Array(5).fill(200));
  });
});
