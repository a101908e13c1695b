import { describe, expect, it } from 'vitest';
import { buildWeighIn, TEST_START_TIME } from '../../test/support/builders.js';
import { buildHealthWeighIn, getTimeDaysAgo } from '../../test/support/health-builders.js';
import { startTestServer } from '../../test/support/test-server.js';
import { WeighInFlaggingService } from './weigh-in-flagging.service.js';

const { app, createUser } = await startTestServer();

function buildReading(weightKg, daysAgo = 0) {
  return buildHealthWeighIn({ weightKg, takenAt: getTimeDaysAgo(daysAgo) });
}

/** Returns the weights that wait for review after the sync. */
async function syncReadings(user, weighIns) {
  await user.post('/health-sync', { weighIns });
  return (await user.get('/weigh-in-reviews')).body.items.map(({ weightKg }) => weightKg);
}

describe('the limit', () => {
  it.each([
    { trendKg: 80, weightKg: 82, elapsedDays: 1, flaggedCount: 0 },
    { trendKg: 80, weightKg: 82.1, elapsedDays: 1, flaggedCount: 1 },
    { trendKg: 80, weightKg: 77.9, elapsedDays: 2, flaggedCount: 1 },
    { trendKg: 60, weightKg: 61.8, elapsedDays: 1, flaggedCount: 0 },
    { trendKg: 60, weightKg: 61.9, elapsedDays: 1, flaggedCount: 1 },
    { trendKg: 80, weightKg: 76.55, elapsedDays: 12, flaggedCount: 0 },
    { trendKg: 80, weightKg: 76.45, elapsedDays: 12, flaggedCount: 1 },
  ])(
    'raises $flaggedCount flags for $weightKg kg, $elapsedDays days after a trend of $trendKg kg',
    async ({ trendKg, weightKg, elapsedDays, flaggedCount }) => {
      const user = await createUser({ weightKg: trendKg });
      await user.setTime(getTimeDaysAgo(-elapsedDays));

      const flaggedWeights = await syncReadings(user, [buildReading(weightKg, -elapsedDays)]);

      expect(flaggedWeights).toHaveLength(flaggedCount);
    },
  );

  it('does not apply when no weigh-in is accepted', async () => {
    const user = await createUser();
    const [firstWeighIn] = (await user.get('/weigh-ins')).body.items;
    await user.delete(`/weigh-ins/${firstWeighIn.id}`);

    expect(await syncReadings(user, [buildReading(60)])).toEqual([]);
  });
});

describe('a shared scale', () => {
  it("holds only a child's 26 kg between 80 and 80.1", async () => {
    const readings = [buildReading(80, -0.1), buildReading(26, -0.2), buildReading(80.1, -0.3)];

    expect(await syncReadings(await createUser(), readings)).toEqual([26]);
  });

  it('holds 150 readings near 62 as one list, and keeps the trend near 80', async () => {
    const user = await createUser();
    const buildSeries = (length, weightKg, hourOffset) =>
      Array.from({ length }, (_, day) =>
        buildReading(weightKg + Math.sin(day) / 2, day + hourOffset / 24),
      );

    const flaggedWeights = await syncReadings(user, [
      ...buildSeries(200, 80, 5),
      ...buildSeries(150, 62, 4),
    ]);

    expect(flaggedWeights).toHaveLength(150);
    expect(Math.max(...flaggedWeights)).toBeLessThan(63);
    expect((await user.get('/home')).body.forecast.trendKg).toBeCloseTo(80, 0);
  });
});

describe('old readings', () => {
  it('follow a 20 kg loss backwards from the earliest weigh-in, across batches', async () => {
    const user = await createUser();
    const readings = Array.from({ length: 400 }, (_, day) =>
      buildReading(80 + day * 0.05, day + 1),
    );
    await syncReadings(user, readings.slice(0, 200));

    expect(await syncReadings(user, [...readings.slice(200), buildReading(80, 390.5)])).toEqual([
      80,
    ]);
  });

  it('are compared with the trend at their own date', async () => {
    const user = await createUser();
    await user.post('/weigh-ins', buildWeighIn({ weightKg: 88, takenAt: getTimeDaysAgo(50) }));

    expect(await syncReadings(user, [buildReading(80, 49), buildReading(87.6, 48)])).toEqual([80]);
  });

  it('are compared with the interpolated trend between two weigh-ins', async () => {
    const user = await createUser();
    await user.post('/weigh-ins', buildWeighIn({ weightKg: 90, takenAt: getTimeDaysAgo(50) }));

    expect(await syncReadings(user, [buildReading(80.1, 1)])).toEqual([]);
  });

  it('are evaluated from the nearer weigh-in where the trend has a gap', async () => {
    const user = await createUser();
    await user.post('/weigh-ins', buildWeighIn({ weightKg: 100, takenAt: getTimeDaysAgo(900) }));

    expect(await syncReadings(user, [buildReading(62, 2), buildReading(80.3, 1)])).toEqual([62]);
  });
});

describe('storeWeighIn', () => {
  it.each([
    [79.4, 'accepted'],
    [97.4, 'pending_review'],
  ])('stores a check-in of %d kg as %s', async (weightKg, status) => {
    const user = await createUser();
    const weighIn = { weightKg, takenAt: new Date(TEST_START_TIME), source: 'checkin' };

    expect(await app.get(WeighInFlaggingService).storeWeighIn(user.row, weighIn)).toMatchObject({
      status,
    });
  });
});
