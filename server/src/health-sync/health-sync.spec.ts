import { describe, expect, it } from 'vitest';
import { buildHealthWeighIn, getTimeDaysAgo } from '../../test/support/health-builders.js';
import { startTestServer } from '../../test/support/test-server.js';

const { createUser, queryRows } = await startTestServer();

async function listSyncedWeighIns(user) {
  const { body } = await user.get('/weigh-ins?limit=200');
  return body.items.filter(({ source }) => source === 'health');
}

async function createUserWithSyncedWeighIn() {
  const user = await createUser();
  const record = buildHealthWeighIn({ weightKg: 80.4 });
  await user.post('/health-sync', { weighIns: [record] });
  const [weighIn] = await listSyncedWeighIns(user);
  return { user, record, weighIn };
}

describe('a new weigh-in record', () => {
  it('is stored as 85.46 kg for 188.4 lb', async () => {
    const user = await createUser({ weightKg: 85 });

    await user.post('/health-sync', {
      weighIns: [buildHealthWeighIn({ weightKg: 188.4 * 0.45359237 })],
    });

    expect((await listSyncedWeighIns(user))[0].weightKg).toBeCloseTo(85.46, 2);
  });

  it('uses no quota', async () => {
    const user = await createUser({ plan: 'free' });

    await user.post('/health-sync', { weighIns: [buildHealthWeighIn()] });

    expect((await user.get('/quota')).body.used).toBe(0);
  });

  it('takes its date from the zone in which it was made', async () => {
    const user = await createUser({ timeZone: 'UTC' });
    const record = buildHealthWeighIn({ takenAt: '2027-01-05T22:00:00Z', timeZone: 'Asia/Tokyo' });

    await user.post('/health-sync', { weighIns: [record] });

    expect(await listSyncedWeighIns(user)).toMatchObject([{ localDate: '2027-01-06' }]);
  });

  it('is kept when its zone and source are unusable', async () => {
    const user = await createUser();

    await user.post('/health-sync', {
      weighIns: [buildHealthWeighIn({ timeZone: 'GMT+0100', sourceApp: '' })],
    });

    expect(await listSyncedWeighIns(user)).toMatchObject([
      { timeZone: 'UTC', sourceApp: 'Health app' },
    ]);
  });
});

describe('a repeated weigh-in record', () => {
  it('is one row after three concurrent syncs', async () => {
    const user = await createUser();
    const batch = { weighIns: [buildHealthWeighIn()] };

    await Promise.all([1, 2, 3].map(() => user.post('/health-sync', batch)));

    expect(await listSyncedWeighIns(user)).toHaveLength(1);
  });

  it('takes its last version within a batch', async () => {
    const user = await createUser();
    const record = buildHealthWeighIn();

    await user.post('/health-sync', { weighIns: [record, { ...record, weightKg: 80.5 }] });

    expect(await listSyncedWeighIns(user)).toMatchObject([{ weightKg: 80.5 }]);
  });

  it('does not invalidate the forecast', async () => {
    const user = await createUser();
    const batch = { weighIns: [buildHealthWeighIn({ weightKg: 80.1234567 })] };
    const readVersion = () => queryRows('select input_version from users where id = $1', [user.id]);
    await user.post('/health-sync', batch);
    const expectedVersion = await readVersion();

    await user.post('/health-sync', batch);

    expect(await readVersion()).toEqual(expectedVersion);
  });

  it("leaves the member's edit in place", async () => {
    const { user, record, weighIn } = await createUserWithSyncedWeighIn();
    await user.patch(`/weigh-ins/${weighIn.id}`, { weightKg: 79.9 });

    await user.post('/health-sync', { weighIns: [record] });

    expect(await listSyncedWeighIns(user)).toMatchObject([{ weightKg: 79.9 }]);
  });

  it('stays deleted after the member deletes it', async () => {
    const { user, record, weighIn } = await createUserWithSyncedWeighIn();
    await user.delete(`/weigh-ins/${weighIn.id}`);

    await user.post('/health-sync', { weighIns: [{ ...record, weightKg: 80.5 }] });

    expect(await listSyncedWeighIns(user)).toEqual([]);
  });

  it('is evaluated again when the health app changed its weight', async () => {
    const { user, record } = await createUserWithSyncedWeighIn();

    await user.post('/health-sync', { weighIns: [{ ...record, weightKg: 70 }] });

    expect(await listSyncedWeighIns(user)).toMatchObject([
      { weightKg: 70, status: 'pending_review' },
    ]);
  });
});

describe('a deletion in the health app', () => {
  it('removes the weigh-in', async () => {
    const { user, record } = await createUserWithSyncedWeighIn();

    await user.post('/health-sync', { deletedExternalIds: [record.externalId] });

    expect(await listSyncedWeighIns(user)).toEqual([]);
  });

  it('keeps a weigh-in that the member has edited', async () => {
    const { user, record, weighIn } = await createUserWithSyncedWeighIn();
    await user.patch(`/weigh-ins/${weighIn.id}`, { weightKg: 79.9 });

    await user.post('/health-sync', { deletedExternalIds: [record.externalId] });

    expect(await listSyncedWeighIns(user)).toHaveLength(1);
  });

  it("does not affect another member's record with the same externalId", async () => {
    const { user, record } = await createUserWithSyncedWeighIn();
    const otherUser = await createUser();

    await otherUser.post('/health-sync', { deletedExternalIds: [record.externalId] });

    expect(await listSyncedWeighIns(user)).toHaveLength(1);
  });
});

describe('invalid input', () => {
  it.each([
    ['weighIns[0].weightKg', buildHealthWeighIn({ weightKg: 0 })],
    ['weighIns[0].takenAt', buildHealthWeighIn({ takenAt: getTimeDaysAgo(-2) })],
    ['weighIns[0].externalId', buildHealthWeighIn({ externalId: 'a\0b' })],
    ['weighIns[0]', null],
  ])('skips a record with an invalid %s and stores the others', async (path, invalidRecord) => {
    const user = await createUser();

    const response = await user.post('/health-sync', {
      weighIns: [invalidRecord, buildHealthWeighIn()],
    });

    expect(response.body.skipped).toMatchObject([{ path }]);
    expect(await listSyncedWeighIns(user)).toHaveLength(1);
  });

  it('refuses a list of more than 2,000 records', async () => {
    const user = await createUser();
    const weighIns = Array.from({ length: 2001 }, () => buildHealthWeighIn());

    const response = await user.post('/health-sync', { weighIns });

    expect(response.body).toMatchObject({
      code: 'validation_failed',
      issues: [{ path: 'weighIns' }],
    });
  });
});
