import { subDays } from 'date-fns/subDays';
import { createFakeHealth } from '../../../../../dev/standIns/fakeHealth';
import { createMemoryStore } from '../../../../../test/support/memoryStorage';
import { syncRecords } from './syncRecords';
import { createSyncStore } from './syncStore';

const NOW = new Date('2027-01-06T12:00:00Z');

function buildWeighIn(daysAgo, externalId = `day-${daysAgo}`) {
  return { externalId, weightKg: 80, takenAt: subDays(NOW, daysAgo).toISOString() };
}

function buildDailyWeighIns(dayCount) {
  return Array.from({ length: dayCount }, (_, daysAgo) => buildWeighIn(daysAgo));
}

function getExternalIds(batches) {
  return batches.flatMap(({ weighIns = [] }) => weighIns.map(({ externalId }) => externalId));
}

function createFixture(weighIns) {
  const health = createFakeHealth({ getStatus: async () => 'granted' });
  const store = createSyncStore(createMemoryStore());
  health.writeRecords({ weighIns });

  /** Resolves to the uploaded batches. */
  async function runSync(overrides = {}) {
    const batches = [];
    const context = {
      health,
      store,
      now: NOW,
      signedUpAt: NOW,
      signal: new AbortController().signal,
      sendBatch: async (batch) => void batches.push(batch),
      onProgress: () => {},
      ...overrides,
    };
    await syncRecords(context, ['weighIns']);
    return batches;
  }

  return { health, store, runSync };
}

describe('the history import', () => {
  it('uploads five years of records once each, newest first', async () => {
    const weighIns = buildDailyWeighIns(1826);
    const { runSync } = createFixture(weighIns.toReversed());

    expect(getExternalIds(await runSync())).toEqual(getExternalIds([{ weighIns }]));
  });

  it('moves outwards from the sign-up date', async () => {
    const { runSync } = createFixture([1, 300, 500, 900].map((daysAgo) => buildWeighIn(daysAgo)));

    const batches = await runSync({ signedUpAt: subDays(NOW, 400) });

    expect(getExternalIds(batches)).toEqual(['day-300', 'day-1', 'day-500', 'day-900']);
  });

  it('sends at most 500 records a batch', async () => {
    const { runSync } = createFixture(
      Array.from({ length: 1200 }, (_, index) => buildWeighIn(1, `id-${index}`)),
    );

    expect((await runSync()).map(({ weighIns }) => weighIns.length)).toEqual([500, 500, 200]);
  });

  it('resumes at the batch that failed', async () => {
    const { runSync } = createFixture([1, 400, 800].map((daysAgo) => buildWeighIn(daysAgo)));
    const sendBatch = jest
      .fn()
      .mockResolvedValueOnce()
      .mockRejectedValue(new Error('Network Error'));
    await expect(runSync({ sendBatch })).rejects.toThrow('Network Error');

    expect(getExternalIds(await runSync())).toEqual(['day-400', 'day-800']);
  });

  it('reports increasing progress', async () => {
    const progressValues = [];

    await createFixture([]).runSync({ onProgress: (progress) => progressValues.push(progress) });

    expect(progressValues).toEqual(progressValues.toSorted((first, second) => first - second));
    expect(progressValues.at(-1)).toBeGreaterThan(0.9);
  });

  it('stores no cursor after an abort', async () => {
    const { store, runSync } = createFixture([]);
    const controller = new AbortController();
    controller.abort();

    await expect(runSync({ signal: controller.signal })).rejects.toThrow('aborted');

    expect(store.getState().cursors).toEqual({});
  });
});

describe('a later sync', () => {
  it('uploads only the new records and deletions of the change feed', async () => {
    const { health, runSync } = createFixture(buildDailyWeighIns(10));
    await runSync();
    const changes = [{ weighIns: [buildWeighIn(700)] }, { deletedExternalIds: ['day-3'] }];
    changes.forEach((change) => health.writeRecords(change));

    expect(await runSync()).toEqual(changes);
  });

  it('repeats changes whose upload failed', async () => {
    const { health, runSync } = createFixture([]);
    await runSync();
    health.writeRecords({ weighIns: [buildWeighIn(0)] });
    const sendBatch = jest.fn().mockRejectedValue(new Error('Network Error'));
    await expect(runSync({ sendBatch })).rejects.toThrow('Network Error');

    expect(getExternalIds(await runSync())).toEqual(['day-0']);
  });

  it('imports the history again when the change token has expired', async () => {
    const { health, runSync } = createFixture([buildWeighIn(400)]);
    await runSync();
    health.changeFeed.readChanges = async () => null;

    expect(getExternalIds(await runSync())).toEqual(['day-400']);
  });

  it('reads from 30 days before the last sync when there is no change feed', async () => {
    const { health, runSync } = createFixture([0, 85, 95].map((daysAgo) => buildWeighIn(daysAgo)));
    health.changeFeed = undefined;
    await runSync({ now: subDays(NOW, 60) });

    expect(getExternalIds(await runSync())).toEqual(['day-0', 'day-85']);
  });
});
