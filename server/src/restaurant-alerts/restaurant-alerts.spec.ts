import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { TEST_START_TIME } from '../../test/support/builders.js';
import { startTestServer } from '../../test/support/test-server.js';

const { createUser } = await startTestServer();

function buildAlert(overrides = {}) {
  return {
    id: randomUUID(),
    placeId: 'aB3dE5f',
    chainId: 'subway',
    firedAt: TEST_START_TIME,
    ...overrides,
  };
}

describe('POST /restaurant-alerts', () => {
  it('stores the record and no other field', async () => {
    const user = await createUser();
    const alert = buildAlert();

    await user.post('/restaurant-alerts', { ...alert, latitude: 40.7 });

    expect((await user.get('/restaurant-alerts')).body.items).toEqual([alert]);
  });

  it('stores a null chainId for a place without a chain', async () => {
    const user = await createUser();

    const response = await user.post('/restaurant-alerts', buildAlert({ chainId: undefined }));

    expect(response.body.chainId).toBeNull();
  });

  it('returns the stored record for a repeated id', async () => {
    const user = await createUser();
    const alert = buildAlert();
    await user.post('/restaurant-alerts', alert);

    const response = await user.post('/restaurant-alerts', { ...alert, placeId: 'other' });

    expect(response.body).toEqual(alert);
  });

  it('accepts an alert at the quota limit', async () => {
    const user = await createUser({ plan: 'free', usedLogCount: 3 });

    expect((await user.post('/restaurant-alerts', buildAlert())).status).toBe(201);
  });

  it('refuses a time more than a day in the future', async () => {
    const user = await createUser();
    const alert = buildAlert({ firedAt: '2027-01-08T00:00:00Z' });

    const response = await user.post('/restaurant-alerts', alert);

    expect(response.body.issues).toMatchObject([{ path: 'firedAt', code: 'future_date' }]);
  });
});

describe('GET /restaurant-alerts', () => {
  it('pages from the newest alert to the oldest', async () => {
    const user = await createUser();
    const older = buildAlert({ firedAt: '2027-01-05T12:00:00.000Z' });
    const newer = buildAlert();
    await user.post('/restaurant-alerts', older);
    await user.post('/restaurant-alerts', newer);

    const first = (await user.get('/restaurant-alerts?limit=1')).body;
    const second = (await user.get(`/restaurant-alerts?cursor=${first.nextCursor}`)).body;

    expect([first.items, second.items]).toEqual([[newer], [older]]);
  });

  it("omits another member's alerts", async () => {
    const [owner, other] = await Promise.all([createUser(), createUser()]);
    await owner.post('/restaurant-alerts', buildAlert());

    expect((await other.get('/restaurant-alerts')).body.items).toEqual([]);
  });
});
