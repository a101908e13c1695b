import { describe, expect, it } from 'vitest';
import { buildIntakes, generateWeighIns } from '../../benchmarks/forecast/synthetic-member.js';
import { startTestServer } from '../../test/support/test-server.js';
import { Database } from '../../src/database/database.js';
import { seedPersonas } from './seed-personas.js';
import { seedWeightLog } from './seed-weight-log.js';

const { app, clock, createAccount, queryRows } = await startTestServer();
const database = app.get(Database);

async function getAs(email, path) {
  return (await (await createAccount(email)).get(path)).body;
}

function countRows() {
  const tables = ['weigh_ins', 'meal_items', 'forecast_snapshots', 'intake_targets', 'workouts'];
  return Promise.all(tables.map((table) => queryRows(`SELECT count(*) FROM ${table}`)));
}

describe('seedPersonas', () => {
  it.each([
    ['pro@example.com', 'pro', 'on_track'],
    ['free@example.com', 'free', 'on_track'],
    ['maintain@example.com', 'pro', 'in_range'],
  ])('gives %s the %s plan and the status %s', async (email, plan, status) => {
    await seedPersonas(database, clock.now());

    expect(await getAs(email, '/home')).toMatchObject({ user: { plan }, forecast: { status } });
  });

  it('adds nothing when repeated', async () => {
    await seedPersonas(database, clock.now());
    const rowCounts = await countRows();

    await seedPersonas(database, clock.now());

    expect(await countRows()).toEqual(rowCounts);
  });

  it('extends the weigh-ins and snapshots on a later day', async () => {
    await seedPersonas(database, clock.now());
    clock.setTime('2027-01-20T12:00:00Z');

    await seedPersonas(database, clock.now());

    const { items } = await getAs('pro@example.com', '/forecasts?limit=1');
    expect(items[0].localDate).toMatch(/^2027-01-1[789]$/);
  });
});

describe('seedWeightLog', () => {
  it('shifts the log to end today', async () => {
    clock.setTime('2027-06-01T03:00:00Z');
    const weighIns = generateWeighIns([{ dayCount: 28, kgPerWeek: -0.5 }]);

    const email = await seedWeightLog(
      database,
      { name: 'My log', weighIns, intakes: buildIntakes([2000]) },
      clock.now(),
    );

    expect((await getAs(email, '/home')).today.weightKg).toBe(83);
  });
});
