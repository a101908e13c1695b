import { describe, expect, it } from 'vitest';
import { buildWeighIn } from '../../test/support/builders.js';
import { buildHealthWeighIn, getTimeDaysAgo } from '../../test/support/health-builders.js';
import { startTestServer } from '../../test/support/test-server.js';

const { createUser } = await startTestServer();

async function getForecastPoints(user) {
  return (await user.get('/home')).body.forecast.points;
}

async function createUserWithFlags(weightsKg = [75]) {
  const user = await createUser();
  await user.post('/weigh-ins', buildWeighIn({ weightKg: 80, takenAt: getTimeDaysAgo(1) }));
  const initialPoints = await getForecastPoints(user);
  const weighIns = weightsKg.map((weightKg) =>
    buildHealthWeighIn({ weightKg, sourceId: 'com.fitbit.FitbitMobile' }),
  );
  await user.post('/health-sync', { weighIns });
  const { items } = (await user.get('/weigh-in-reviews')).body;
  return { user, initialPoints, weighIns, items, ids: items.map(({ id }) => id) };
}

describe('a flagged weigh-in', () => {
  it('is listed with its source and expected range', async () => {
    const { items } = await createUserWithFlags();

    expect(items).toMatchObject([
      {
        weightKg: 75,
        sourceApp: 'Fitbit',
        sourceIcon: 'fitbit',
        expectedRange: { lowKg: 78, highKg: 82 },
      },
    ]);
  });

  it('leaves the forecast unchanged', async () => {
    const { user, initialPoints } = await createUserWithFlags();

    expect(await getForecastPoints(user)).toEqual(initialPoints);
  });
});

describe('POST /weigh-in-reviews', () => {
  it('changes the forecast on accept', async () => {
    const { user, ids, initialPoints } = await createUserWithFlags();

    await user.post('/weigh-in-reviews', { ids, status: 'accepted' });

    expect(await getForecastPoints(user)).not.toEqual(initialPoints);
  });

  it('leaves the forecast unchanged on ignore', async () => {
    const { user, ids, initialPoints } = await createUserWithFlags();

    await user.post('/weigh-in-reviews', { ids, status: 'ignored' });

    expect(await getForecastPoints(user)).toEqual(initialPoints);
  });

  it('does not flag ignored weigh-ins again on the next sync', async () => {
    const { user, ids, weighIns } = await createUserWithFlags([62, 26]);
    await user.post('/weigh-in-reviews', { ids, status: 'ignored' });

    await user.post('/health-sync', { weighIns });

    expect((await user.get('/weigh-in-reviews')).body.items).toEqual([]);
  });

  it('keeps a corrected weight through the next sync', async () => {
    const { user, ids, weighIns } = await createUserWithFlags();
    await user.post('/weigh-in-reviews', { ids, status: 'accepted', weightKg: 79.5 });

    await user.post('/health-sync', { weighIns });

    expect((await user.get(`/weigh-ins/${ids[0]}`)).body).toMatchObject({
      weightKg: 79.5,
      status: 'accepted',
    });
  });

  it('refuses one corrected weight for several weigh-ins', async () => {
    const { user, ids } = await createUserWithFlags([62, 26]);

    const response = await user.post('/weigh-in-reviews', {
      ids,
      status: 'accepted',
      weightKg: 80,
    });

    expect(response.body.issues).toMatchObject([{ path: 'weightKg' }]);
  });

  it("does not review another member's weigh-in", async () => {
    const { ids } = await createUserWithFlags();
    const otherUser = await createUser();

    const response = await otherUser.post('/weigh-in-reviews', { ids, status: 'accepted' });

    expect(response.body.reviewedCount).toBe(0);
  });
});
