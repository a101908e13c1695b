import {
  buildHttpError,
  buildNetworkError,
  NOW,
  OATMEAL,
  startTestQueue,
} from '../../test/support/writeQueue';

const REFUSAL = buildHttpError(400, {
  code: 'validation_failed',
  issues: [{ code: 'future_date' }],
});

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('replay', () => {
  it('sends offline writes in order after a restart', async () => {
    const { store, logWeight } = startTestQueue({ isOnline: false });
    [80, 81, 82].forEach((weightKg) => logWeight(weightKg));

    const { getSentWeights } = startTestQueue({ store });
    await advanceTime();

    expect(getSentWeights()).toEqual([80, 81, 82]);
  });

  it.each([
    ['a network error', buildNetworkError()],
    ['status 401', buildHttpError(401)],
    ['status 429', buildHttpError(429)],
    ['status 503', buildHttpError(503)],
  ])('keeps a write, and those behind it, after %s', async (_description, error) => {
    const { logWeight, getStatuses } = startTestQueue({ errors: [error] });

    logWeight(80);
    logWeight(81);
    await advanceTime();

    expect(getStatuses()).toEqual(['pending', 'pending']);
  });

  it('doubles the backoff after each failure', async () => {
    const { logWeight, getSentWeights } = startTestQueue({
      errors: Array.from({ length: 3 }, buildNetworkError),
    });
    logWeight(80);

    await advanceTime(1000 + 2000 + 3999);
    expect(getSentWeights()).toEqual([]);
    await advanceTime(1);
    expect(getSentWeights()).toEqual([80]);
  });

  it('moves past a write that causes ten internal errors', async () => {
    const errors = Array.from({ length: 10 }, () =>
      buildHttpError(500, { code: 'internal_error' }),
    );
    const { logWeight, getSentWeights, getStatuses } = startTestQueue({ errors });
    logWeight(80);
    logWeight(81);

    await advanceTime(600_000);

    expect(getSentWeights()).toEqual([81]);
    expect(getStatuses()).toEqual(['failed']);
  });

  it('sends nothing after it is stopped', async () => {
    const { queue, logWeight, getSentWeights } = startTestQueue({ errors: [buildNetworkError()] });
    logWeight(80);

    queue.stop();
    await advanceTime(60_000);

    expect(getSentWeights()).toEqual([]);
  });
});

describe('an acknowledged write', () => {
  it('triggers one refresh for a whole burst', async () => {
    const refreshQueries = jest.fn(async () => true);
    const { logWeight, getStatuses } = startTestQueue({ refreshQueries });

    [80, 81, 82].forEach((weightKg) => logWeight(weightKg));
    await advanceTime();

    expect(getStatuses()).toEqual([]);
    expect(refreshQueries).toHaveBeenCalledTimes(1);
  });

  it('stays while the cached queries lack it', async () => {
    const { logWeight, getStatuses } = startTestQueue({ refreshQueries: async () => false });

    logWeight(80);
    await advanceTime();

    expect(getStatuses()).toEqual(['acknowledged']);
  });
});

describe('a refused write', () => {
  it('stays with its reason', async () => {
    const { queue, logWeight } = startTestQueue({ errors: [REFUSAL] });

    logWeight(80);
    await advanceTime(60_000);

    expect(queue.getEntries()).toMatchObject([{ status: 'failed', failureCode: 'future_date' }]);
  });

  it('triggers a refresh', async () => {
    const refreshQueries = jest.fn(async () => true);
    const { logWeight } = startTestQueue({ errors: [REFUSAL], refreshQueries });

    logWeight(80);
    await advanceTime();

    expect(refreshQueries).toHaveBeenCalledTimes(1);
  });

  it('blocks later writes to its own record only', async () => {
    const { actions, logWeight, getSentWeights } = startTestQueue({ errors: [REFUSAL] });

    actions.updateWeighIn(logWeight(80), { weightKg: 81 });
    logWeight(90);
    await advanceTime();

    expect(getSentWeights()).toEqual([90]);
  });

  it('is followed by the blocked writes when it is retried', async () => {
    const { queue, actions, logWeight, getSentWeights } = startTestQueue({ errors: [REFUSAL] });
    actions.updateWeighIn(logWeight(80), { weightKg: 81 });
    await advanceTime();

    queue.releaseEntry(queue.getEntries()[0].id);
    await advanceTime();

    expect(getSentWeights()).toEqual([80, 81]);
  });

  it('is corrected by an edit', async () => {
    const { actions, logWeight, environment } = startTestQueue({ errors: [REFUSAL] });
    const weighIn = logWeight(80);
    await advanceTime();

    actions.updateWeighIn(weighIn, { weightKg: 81 });
    await advanceTime();

    expect(environment.sentWrites).toMatchObject([
      { operation: 'create', record: { id: weighIn.id, weightKg: 81 } },
    ]);
  });

  it('still confirms its draft after an edit', async () => {
    const { queue, actions, environment } = startTestQueue();
    actions.createMeal({ eatenAt: NOW, method: 'chat', status: 'draft', items: [OATMEAL] });
    await advanceTime();
    environment.errors.push(REFUSAL);
    actions.updateMeal(environment.sentWrites[0].record, { status: 'saved' });
    await advanceTime();

    actions.updateMeal(queue.getEntries()[0].write.record, { eatenAt: NOW });
    await advanceTime();

    expect(environment.sentWrites[1].changes).toEqual({ status: 'saved', eatenAt: NOW });
  });

  it('is discarded together with the writes that it blocks', async () => {
    const { queue, actions, logWeight } = startTestQueue({ errors: [REFUSAL] });
    const weighIn = logWeight(80);
    actions.updateWeighIn(weighIn, { weightKg: 81 });
    await advanceTime();

    queue.discardWrites(weighIn.id);

    expect(queue.getEntries()).toEqual([]);
  });

  it('is removed by a queued delete of its record', async () => {
    const { queue, actions, logWeight } = startTestQueue({ errors: [REFUSAL] });

    actions.deleteWeighIn(logWeight(80));
    await advanceTime();

    expect(queue.getEntries()).toEqual([]);
  });
});

describe('a delayed write', () => {
  it('is sent after its delay, and blocks no other record', async () => {
    const { logWeight, getSentWeights } = startTestQueue();

    logWeight(80, { delayMs: 5000 });
    logWeight(81);
    await advanceTime(5000);

    expect(getSentWeights()).toEqual([81, 80]);
  });

  it('is never sent once it is cancelled', async () => {
    const { actions, getSentWeights } = startTestQueue();
    const { entryId } = actions.createWeighIn({ weightKg: 80, takenAt: NOW }, { delayMs: 5000 });

    actions.cancelWrite(entryId);
    await advanceTime(5000);

    expect(getSentWeights()).toEqual([]);
  });

  it('survives a restart during its delay', async () => {
    const { queue, store, logWeight } = startTestQueue();
    logWeight(80, { delayMs: 5000 });
    queue.stop();

    const { getSentWeights } = startTestQueue({ store });
    await advanceTime();

    expect(getSentWeights()).toEqual([80]);
  });
});

describe('a queued photo', () => {
  it('is kept until its meal is stored', async () => {
    const { queue, actions, photoStorage } = startTestQueue({ errors: [buildNetworkError()] });
    actions.createMeal({
      eatenAt: NOW,
      method: 'photo',
      items: [OATMEAL],
      localPhotoUri: 'file:///meal.jpg',
    });
    const { photoId } = queue.getEntries()[0].write;

    await advanceTime();
    expect(photoStorage.findPhotoUri(photoId)).toBe('file:///meal.jpg');
    await advanceTime(1000);
    expect(photoStorage.findPhotoUri(photoId)).toBeNull();
  });
});
