import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildMeal, buildMealItem } from '../../test/support/builders.js';
import { uploadPhoto } from '../../test/support/photos.js';
import { startTestServer } from '../../test/support/test-server.js';

const { apiUrl, createUser } = await startTestServer();

async function createMeal(user, overrides = {}) {
  return (await user.post('/meals', buildMeal(overrides))).body;
}

async function listMeals(user, query = '') {
  return (await user.get(`/meals${query}`)).body.items;
}

describe('POST /meals', () => {
  it('computes totalKcal from the items whose kcal is known', async () => {
    const items = [200, 50.5, null].map((kcal) => buildMealItem({ kcal }));

    const meal = await createMeal(await createUser(), { items, totalKcal: 1 });

    expect(meal.totalKcal).toBe(250.5);
  });

  it('stores 650 kcal with unknown macros', async () => {
    const items = [{ name: 'Quick add', portion: 'serving', kcal: 650 }];

    const meal = await createMeal(await createUser(), { items });

    expect(meal.items).toMatchObject([{ kcal: 650, proteinG: null, carbsG: null, fatG: null }]);
  });

  it('stores a repeated id once', async () => {
    const user = await createUser();
    const { id } = await createMeal(user);

    await createMeal(user, { id, items: [buildMealItem({ kcal: 999 })] });

    expect(await listMeals(user)).toMatchObject([{ id, totalKcal: 166 }]);
  });

  it('does not restore a deleted meal when its id is repeated', async () => {
    const user = await createUser();
    const { id } = await createMeal(user);
    await user.delete(`/meals/${id}`);

    await createMeal(user, { id });

    expect(await listMeals(user)).toEqual([]);
  });

  it('derives localDate from the zone of the log', async () => {
    const overrides = { eatenAt: '2027-01-04T19:00:00Z', timeZone: 'Europe/Berlin' };

    const meal = await createMeal(await createUser({ timeZone: 'Asia/Tokyo' }), overrides);

    expect(meal.localDate).toBe('2027-01-04');
  });

  it.each([
    ['items', { items: [] }],
    ['items[0].kcal', { items: [buildMealItem({ kcal: -1 })] }],
    ['items[0].name', { items: [buildMealItem({ name: ' ' })] }],
    ['eatenAt', { eatenAt: '2027-01-07T13:00:00Z' }],
    ['photoUrl', { photoUrl: `/media/${randomUUID()}` }],
  ])('stores nothing when %s is invalid', async (path, overrides) => {
    const user = await createUser();

    const response = await user.post('/meals', buildMeal(overrides));

    expect(response).toMatchObject({ status: 400, body: { issues: [{ path }] } });
    expect(await listMeals(user)).toEqual([]);
  });

  it("refuses another member's photoUrl", async () => {
    const photoUrl = await uploadPhoto(apiUrl, await createUser());
    const user = await createUser();

    const response = await user.post('/meals', buildMeal({ photoUrl }));

    expect(response.body.issues).toMatchObject([{ code: 'unknown_photo' }]);
  });

  it('stores nothing at the weekly limit', async () => {
    const user = await createUser({ plan: 'free', usedLogCount: 3 });

    expect((await user.post('/meals', buildMeal())).status).toBe(402);
    expect(await listMeals(user)).toEqual([]);
  });

  it('stores a draft with no items at the weekly limit', async () => {
    const user = await createUser({ plan: 'free', usedLogCount: 3 });

    const meal = await createMeal(user, { status: 'draft', text: 'soup', items: [] });

    expect(meal).toMatchObject({ status: 'draft', countsToQuota: false });
  });
});

describe('GET /meals', () => {
  it('continues after the cursor, newest first', async () => {
    const user = await createUser();
    const olderMeal = await createMeal(user, { eatenAt: '2027-01-05T08:00:00Z' });
    await createMeal(user);
    const { nextCursor } = (await user.get('/meals?limit=1')).body;

    expect(await listMeals(user, `?cursor=${nextCursor}`)).toEqual([olderMeal]);
  });

  it('filters by status', async () => {
    const user = await createUser();
    await createMeal(user);
    const draft = await createMeal(user, { status: 'draft' });

    expect(await listMeals(user, '?status=draft')).toEqual([draft]);
  });
});

describe('PATCH /meals/:id', () => {
  it('replaces the items and recomputes totalKcal', async () => {
    const user = await createUser();
    const { id } = await createMeal(user, { items: [buildMealItem({ grams: 100, kcal: 200 })] });

    await user.patch(`/meals/${id}`, { items: [buildMealItem({ grams: 150, kcal: 300 })] });

    const { body } = await user.get(`/meals/${id}`);
    expect(body).toMatchObject({ totalKcal: 300, items: [{ grams: 150, kcal: 300 }] });
  });

  it('keeps the items when only the time changes', async () => {
    const user = await createUser();
    const { id, items } = await createMeal(user);

    const { body } = await user.patch(`/meals/${id}`, { eatenAt: '2027-01-02T08:00:00Z' });

    expect(body).toMatchObject({ localDate: '2027-01-02', totalKcal: 166, items });
  });

  it('edits a saved meal at the weekly limit', async () => {
    const user = await createUser({ plan: 'free', usedLogCount: 2 });
    const { id } = await createMeal(user);

    expect((await user.patch(`/meals/${id}`, { status: 'saved', text: 'oats' })).status).toBe(200);
  });

  it('leaves a draft unsaved at the weekly limit', async () => {
    const user = await createUser({ plan: 'free', usedLogCount: 3 });
    const { id } = await createMeal(user, { status: 'draft' });

    expect((await user.patch(`/meals/${id}`, { status: 'saved' })).status).toBe(402);
    expect(await listMeals(user)).toMatchObject([{ status: 'draft' }]);
  });

  it("refuses another member's photoUrl", async () => {
    const photoUrl = await uploadPhoto(apiUrl, await createUser());
    const user = await createUser();
    const { id } = await createMeal(user);

    expect((await user.patch(`/meals/${id}`, { photoUrl })).status).toBe(400);
  });
});

describe("another member's meal", () => {
  it.each(['get', 'patch', 'delete'])('returns 404 to %s', async (method) => {
    const { id } = await createMeal(await createUser());
    const otherUser = await createUser();

    expect((await otherUser[method](`/meals/${id}`, {})).status).toBe(404);
  });
});
