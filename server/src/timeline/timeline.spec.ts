import { describe, expect, it } from 'vitest';
import { buildMeal, buildMealItem, buildWeighIn } from '../../test/support/builders.js';
import { startTestServer } from '../../test/support/test-server.js';

const { createUser } = await startTestServer();

function logMeal(user, date, kcal, overrides = {}) {
  const items = [buildMealItem({ kcal })];
  return user.post('/meals', buildMeal({ eatenAt: `${date}T11:00:00Z`, items, ...overrides }));
}

function logWeight(user, date, weightKg) {
  return user.post('/weigh-ins', buildWeighIn({ takenAt: `${date}T07:00:00Z`, weightKg }));
}

async function listAllItems(user, path) {
  const items = [];
  let cursor = null;
  do {
    const { body } = await user.get(cursor ? `${path}&cursor=${cursor}` : path);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

const getDay = async (user, date) =>
  (await user.get('/timeline')).body.items.find((day) => day.date === date);
const getWeek = async (user, weekStart) =>
  (await user.get('/timeline/weeks')).body.items.find((week) => week.weekStart === weekStart);

describe('GET /timeline', () => {
  it('lists a draft without adding it to the total', async () => {
    const user = await createUser();
    await logMeal(user, '2027-01-05', 500);
    await logMeal(user, '2027-01-05', 300, { status: 'draft' });

    const day = await getDay(user, '2027-01-05');

    expect(day.meals).toHaveLength(2);
    expect(day.eaten.kcal).toBe(500);
  });

  it('omits a day whose only log is deleted', async () => {
    const user = await createUser();
    const { body: meal } = await logMeal(user, '2027-01-05', 500);

    await user.delete(`/meals/${meal.id}`);

    expect(await getDay(user, '2027-01-05')).toBeUndefined();
  });

  it("omits another member's logs", async () => {
    const [user, otherUser] = [await createUser(), await createUser()];

    await logMeal(otherUser, '2027-01-06', 500);

    expect((await getDay(user, '2027-01-06')).meals).toEqual([]);
  });

  it('keeps a Monday dinner in Berlin on Monday after a move to Tokyo', async () => {
    const user = await createUser({ timeZone: 'Europe/Berlin' });
    await user.post('/meals', buildMeal({ eatenAt: '2027-01-04T20:00:00+01:00' }));

    await user.patch('/me', { timeZone: 'Asia/Tokyo' });

    expect((await getDay(user, '2027-01-04')).meals).toMatchObject([{ timeZone: 'Europe/Berlin' }]);
  });

  it('pages through every logged day once, across gaps of years', async () => {
    const user = await createUser();
    const dates = ['2027-01-05', '2027-01-02', '2026-12-30', '2024-06-01', '2017-03-09'];
    for (const date of dates) await logMeal(user, date, 500);
    await logWeight(user, '2027-01-02', 80);

    const days = await listAllItems(user, '/timeline?limit=2');

    expect(days.map(({ date }) => date)).toEqual(['2027-01-06', ...dates]);
  });

  it('refuses a malformed cursor', async () => {
    const user = await createUser();

    expect((await user.get('/timeline?cursor=2027-02-30')).status).toBe(400);
  });
});

describe('GET /timeline/weeks', () => {
  it('averages intake over three complete days, without a half-logged today', async () => {
    const user = await createUser();
    await user.setTime('2027-01-09T13:00:00Z');
    await logMeal(user, '2027-01-04', 1800);
    await logMeal(user, '2027-01-06', 2000);
    await logMeal(user, '2027-01-07', 2500);
    await logMeal(user, '2027-01-09', 1000);

    expect(await getWeek(user, '2027-01-04')).toMatchObject({
      averageIntakeKcal: 2100,
      completeDayCount: 3,
    });
  });

  it('leaves a day marked incomplete out of the average intake', async () => {
    const user = await createUser();
    await logMeal(user, '2027-01-04', 1800);
    await logMeal(user, '2027-01-05', 2200);

    await user.put('/days/2027-01-04', { isComplete: false });

    expect((await getWeek(user, '2027-01-04')).averageIntakeKcal).toBe(2200);
  });

  it("compares the average weight with the previous week's", async () => {
    const user = await createUser({ weightKg: 80 });
    await logWeight(user, '2027-01-04', 81);
    await logWeight(user, '2026-12-30', 82);

    expect(await getWeek(user, '2027-01-04')).toMatchObject({
      averageWeightKg: 80.5,
      weightChangeKg: -1.5,
    });
  });

  it("scores the current week's adherence on the last seven days", async () => {
    const user = await createUser();
    const targetKcal = (await getDay(user, '2027-01-06')).target.kcal;

    for (const date of ['2026-12-30', '2026-12-31', '2027-01-04', '2027-01-06'])
      await logMeal(user, date, targetKcal);

    expect((await getWeek(user, '2027-01-04')).adherence).toBeCloseTo((3 / 7 + 1) / 2);
  });

  it('pages through every logged week once', async () => {
    const user = await createUser();
    for (const date of ['2027-01-03', '2026-12-21', '2020-05-06']) await logWeight(user, date, 80);

    const weeks = await listAllItems(user, '/timeline/weeks?limit=2');

    expect(weeks.map(({ weekStart }) => weekStart)).toEqual([
      '2027-01-04',
      '2026-12-28',
      '2026-12-21',
      '2020-05-04',
    ]);
  });
});
