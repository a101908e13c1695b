import { describe, expect, it } from 'vitest';
import { buildWeighIn } from '../../test/support/builders.js';
import { buildHealthWeighIn } from '../../test/support/health-builders.js';
import { startTestServer } from '../../test/support/test-server.js';

const { createUser } = await startTestServer();

describe('POST /weigh-ins', () => {
  it('stores 72.45 kg as 72.45', async () => {
    const user = await createUser();

    const response = await user.post('/weigh-ins', buildWeighIn({ weightKg: 72.45 }));

    expect(response.body.weightKg).toBe(72.45);
  });

  it('derives localDate from the zone of the log', async () => {
    const user = await createUser({ timeZone: 'UTC' });
    const weighIn = buildWeighIn({ takenAt: '2027-01-05T22:00:00Z', timeZone: 'Asia/Tokyo' });

    expect((await user.post('/weigh-ins', weighIn)).body.localDate).toBe('2027-01-06');
  });

  it('refuses a time more than a day in the future', async () => {
    const user = await createUser();

    const response = await user.post(
      '/weigh-ins',
      buildWeighIn({ takenAt: '2027-01-07T13:00:00Z' }),
    );

    expect(response.body.issues).toMatchObject([{ code: 'future_date' }]);
  });

  it('charges a repeated id once', async () => {
    const user = await createUser({ plan: 'free' });
    const weighIn = buildWeighIn();

    await Promise.all([user.post('/weigh-ins', weighIn), user.post('/weigh-ins', weighIn)]);

    expect((await user.get('/quota')).body.used).toBe(1);
  });

  it('does not restore a deleted weigh-in', async () => {
    const user = await createUser();
    const weighIn = buildWeighIn();
    await user.post('/weigh-ins', weighIn);
    await user.delete(`/weigh-ins/${weighIn.id}`);

    await user.post('/weigh-ins', weighIn);

    expect((await user.get(`/weigh-ins/${weighIn.id}`)).status).toBe(404);
  });
});

describe('GET /weigh-ins', () => {
  it('pages through weigh-ins that share a timestamp', async () => {
    const user = await createUser();
    for (let count = 0; count < 3; count++) await user.post('/weigh-ins', buildWeighIn());

    const { body: firstPage } = await user.get('/weigh-ins?limit=2');
    const { body: lastPage } = await user.get(`/weigh-ins?limit=2&cursor=${firstPage.nextCursor}`);

    expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(4);
    expect(lastPage.nextCursor).toBeNull();
  });

  it('refuses a malformed cursor', async () => {
    const user = await createUser();

    expect((await user.get('/weigh-ins?cursor=abc')).status).toBe(400);
  });
});

describe('PATCH /weigh-ins/:id', () => {
  it('keeps the weight when only the time changes', async () => {
    const user = await createUser();
    const { body: weighIn } = await user.post('/weigh-ins', buildWeighIn({ weightKg: 72.45 }));

    const response = await user.patch(`/weigh-ins/${weighIn.id}`, {
      takenAt: '2027-01-02T07:00:00Z',
    });

    expect(response.body).toMatchObject({ weightKg: 72.45, localDate: '2027-01-02' });
  });

  it("returns 404 for another member's weigh-in", async () => {
    const [owner, otherUser] = [await createUser(), await createUser()];
    const { body: weighIn } = await owner.post('/weigh-ins', buildWeighIn());

    expect((await otherUser.patch(`/weigh-ins/${weighIn.id}`, { weightKg: 60 })).status).toBe(404);
  });
});

describe('a flagged weigh-in', () => {
  it('joins the trend when its status is patched to accepted', async () => {
    const user = await createUser();
    await user.post('/health-sync', { weighIns: [buildHealthWeighIn({ weightKg: 75 })] });
    const [flagged] = (await user.get('/weigh-in-reviews')).body.items;

    await user.patch(`/weigh-ins/${flagged.id}`, { status: 'accepted' });

    expect((await user.get('/home')).body.trendKg).toBe(77.5);
  });
});
