import { describe, expect, it } from 'vitest';
import { generateWeighIns } from '../../benchmarks/forecast/synthetic-member.js';
import { buildWeighIn } from '../../test/support/builders.js';
import { startTestServer } from '../../test/support/test-server.js';
import { createLosingUser, insertWeighIns } from '../../test/support/weight-history.js';

const server = await startTestServer();

async function getDetail(user) {
  return (await user.get('/forecasts/current')).body;
}

/** Returns a losing member with snapshots of 6, 7 and 8 January. */
async function createUserWithSnapshots() {
  const user = await createLosingUser(server);
  for (const date of ['2027-01-06', '2027-01-07', '2027-01-08']) {
    await user.setTime(`${date}T13:00:00Z`);
    await user.get('/home');
  }
  return user;
}

describe('GET /forecasts/current', () => {
  it('has only the targets before two weigh-ins', async () => {
    expect(await getDetail(await server.createUser())).toMatchObject({
      forecast: null,
      scenarios: [],
      targets: [{ kcal: 2021 }],
    });
  });

  it('has a scenario without change that equals the forecast on Home', async () => {
    const user = await createLosingUser(server);
    const { goalDate, successProbability } = (await user.get('/home')).body.forecast;

    const { scenarios } = await getDetail(user);

    expect(scenarios.find(({ offsetKcal }) => offsetKcal === 0)).toMatchObject({
      goalDate,
      successProbability,
    });
  });

  it('converts each scenario to a rate at 7,700 kcal a kg', async () => {
    const { forecast, scenarios } = await getDetail(await createLosingUser(server));

    expect(scenarios[0]).toMatchObject({
      offsetKcal: -500,
      trendKgPerWeek: expect.closeTo(forecast.trendKgPerWeek - 0.455),
    });
  });

  it('dates a milestone at each quarter of the goal', async () => {
    const { forecast, milestones } = await getDetail(await createLosingUser(server));

    expect(milestones.map(({ weightKg, date }) => [weightKg, date])).toEqual([
      [78.75, '2027-01-24'],
      [77.5, '2027-02-11'],
      [76.25, '2027-03-01'],
      [75, forecast.goalDate],
    ]);
  });

  it('thins ten years of history and keeps both ends', async () => {
    const user = await server.createUser();
    const readings = generateWeighIns([{ dayCount: 3650, kgPerWeek: -0.01 }]);
    await insertWeighIns(server, user, readings);

    const { history } = (await getDetail(user)).forecast;

    expect(history.length).toBeLessThan(520);
    expect([history[0].date, history.at(-1).date]).toEqual([readings[0].date, '2027-01-06']);
  });

  it("reports the typical miss of the member's snapshots", async () => {
    const user = await createUserWithSnapshots();
    await user.setTime('2027-01-15T12:00:00Z');
    await insertWeighIns(server, user, [{ date: '2027-01-15', weightKg: 80 }]);

    expect((await getDetail(user)).basis.typicalMiss).toEqual({
      horizonDays: 7,
      missKg: 0.56,
      forecastCount: 3,
    });
  });
});

describe('GET /forecasts', () => {
  it('keeps the snapshots when weigh-ins change later', async () => {
    const user = await createUserWithSnapshots();
    const original = await user.get('/forecasts');

    await user.post('/weigh-ins', buildWeighIn({ weightKg: 78 }));
    await user.get('/home');

    expect((await user.get('/forecasts')).body).toEqual(original.body);
  });

  it('pages through one snapshot a day, newest first', async () => {
    const user = await createUserWithSnapshots();

    const first = (await user.get('/forecasts?limit=2')).body;
    const second = (await user.get(`/forecasts?limit=2&cursor=${first.nextCursor}`)).body;

    expect(first.items).toMatchObject([{ localDate: '2027-01-08' }, { localDate: '2027-01-07' }]);
    expect(second).toMatchObject({ items: [{ localDate: '2027-01-06' }], nextCursor: null });
  });

  it('sets a prediction beside the actual weight once that is known', async () => {
    const user = await createLosingUser(server);
    await user.get('/home');
    await insertWeighIns(server, user, [{ date: '2027-01-13', weightKg: 80 }]);

    const [{ points }] = (await user.get('/forecasts')).body.items;

    expect(points).toMatchObject([
      { horizonDays: 7, kg: 79.51, actualKg: 80, missKg: 0.49 },
      { horizonDays: 28, actualKg: null },
      { horizonDays: 84, actualKg: null },
    ]);
  });
});
