import { describe, expect, it } from 'vitest';
import { buildWeighIn } from '../../test/support/builders.js';
import { buildHealthWorkout, getTimeDaysAgo } from '../../test/support/health-builders.js';
import { startTestServer } from '../../test/support/test-server.js';

const { createUser } = await startTestServer();

async function syncWorkouts(user, workouts) {
  await user.post('/health-sync', { workouts });
  return (await user.get('/workouts')).body.items;
}

function buildWatchCopy(overrides = {}) {
  return buildHealthWorkout({
    sourceApp: 'com.garmin.android.apps.connectmobile',
    start: '2027-01-06T06:59:10Z',
    durationMin: 31.5,
    kcal: 320,
    ...overrides,
  });
}

describe('GET /workouts', () => {
  it('lists a running workout as Outdoor run, with the icon of its source', async () => {
    const workouts = await syncWorkouts(await createUser(), [buildHealthWorkout()]);

    expect(workouts).toMatchObject([
      { displayName: 'Outdoor run', sourceApp: 'Strava', sourceIcon: 'strava', kcal: null },
    ]);
  });

  it('lists a run that two apps recorded once, as the copy with kcal', async () => {
    const user = await createUser();
    await syncWorkouts(user, [buildWatchCopy()]);

    const workouts = await syncWorkouts(user, [buildHealthWorkout()]);

    expect(workouts).toMatchObject([{ sourceApp: 'Garmin Connect', kcal: 320 }]);
  });

  it('prefers the copy that has a known type', async () => {
    const copies = [buildHealthWorkout(), buildWatchCopy({ type: 'OTHER_WORKOUT' })];

    expect(await syncWorkouts(await createUser(), copies)).toMatchObject([{ type: 'running' }]);
  });

  it('lists the other copy after the preferred one is deleted', async () => {
    const user = await createUser();
    const watchCopy = buildWatchCopy();
    await syncWorkouts(user, [buildHealthWorkout(), watchCopy]);

    await user.post('/health-sync', { deletedExternalIds: [watchCopy.externalId] });

    expect((await user.get('/workouts')).body.items).toMatchObject([{ sourceApp: 'Strava' }]);
  });

  it('keeps consecutive runs separate', async () => {
    const runs = [buildHealthWorkout(), buildWatchCopy({ start: '2027-01-06T07:29:00Z' })];

    expect(await syncWorkouts(await createUser(), runs)).toHaveLength(2);
  });

  it("does not treat another member's run as a copy", async () => {
    await syncWorkouts(await createUser(), [buildWatchCopy()]);

    expect(await syncWorkouts(await createUser(), [buildHealthWorkout()])).toHaveLength(1);
  });

  it('keeps the date of a workout that is synced again from another zone', async () => {
    const user = await createUser({ timeZone: 'Europe/Berlin' });
    const workout = buildHealthWorkout({ start: '2027-01-04T19:00:00Z' });
    await syncWorkouts(user, [workout]);
    await user.patch('/me', { timeZone: 'Asia/Tokyo' });

    expect(await syncWorkouts(user, [workout])).toMatchObject([{ localDate: '2027-01-04' }]);
  });
});

describe("a workout's kcal", () => {
  it('is not added to TDEE', async () => {
    const [runner, otherUser] = [await createUser(), await createUser()];
    await syncWorkouts(runner, [buildHealthWorkout({ start: getTimeDaysAgo(1), kcal: 900 })]);
    for (const user of [runner, otherUser]) {
      await user.post('/weigh-ins', buildWeighIn({ takenAt: getTimeDaysAgo(3) }));
    }

    const { forecast } = (await runner.get('/home')).body;

    expect(forecast.tdeeKcal).toBeCloseTo((await otherUser.get('/home')).body.forecast.tdeeKcal);
  });
});

describe('GET /fitness', () => {
  it("reports the platform's latest total for a day, not a sum", async () => {
    const user = await createUser();
    await user.post('/health-sync', { steps: [{ date: '2027-01-06', count: 4200 }] });

    await user.post('/health-sync', { steps: [{ date: '2027-01-06', count: 5014 }] });

    expect((await user.get('/fitness')).body.steps.at(-1)).toEqual({
      date: '2027-01-06',
      count: 5014,
    });
  });

  it('leaves today and days without a count out of the average', async () => {
    const user = await createUser();
    const steps = [
      { date: '2027-01-02', count: 6000 },
      { date: '2027-01-05', count: 8000 },
      { date: '2027-01-06', count: 100 },
    ];

    await user.post('/health-sync', { steps });

    expect((await user.get('/fitness')).body.averageStepCount).toBe(7000);
  });

  it('totals the distinct workouts of the seven days', async () => {
    const user = await createUser();
    const earlierRun = buildHealthWorkout({ start: getTimeDaysAgo(7) });

    await syncWorkouts(user, [buildHealthWorkout(), buildWatchCopy(), earlierRun]);

    expect((await user.get('/fitness')).body).toMatchObject({
      workoutCount: 1,
      workoutDurationMin: 31.5,
    });
  });
});
