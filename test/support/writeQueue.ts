import { randomUUID } from 'node:crypto';
import { AxiosError } from 'axios';
import { createLogActions } from '@/sync/createLogActions';
import { WriteQueue } from '@/sync/WriteQueue';
import { createFakePhotoStorage } from '../../dev/standIns/fakePhotoStorage';
import { createMemoryStore } from './memoryStorage';

export const NOW = '2027-01-06T12:00:00.000Z';
export const OATMEAL = { name: 'Oatmeal', portion: 'cup', kcal: 166 };

export function buildNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export function buildHttpError(status, data = {}) {
  return new AxiosError('Request failed', undefined, undefined, undefined, { status, data });
}

/** Starts a queue whose sender records writes. Tests script it through the returned environment. */
export function startTestQueue({ store = createMemoryStore(), ...overrides } = {}) {
  const environment = {
    isOnline: true,
    /** The next requests fail with these, one each. */
    errors: [],
    sentWrites: [],
    quota: undefined,
    refreshQueries: async () => true,
    ...overrides,
  };
  const photoStorage = createFakePhotoStorage(createMemoryStore());
  const queue = new WriteQueue({
    store,
    photoStorage,
    createId: randomUUID,
    isOnline: () => environment.isOnline,
    refreshQueries: () => environment.refreshQueries(),
    async sendWrite(write) {
      if (environment.errors.length > 0) throw environment.errors.shift();
      environment.sentWrites.push(write);
      return write;
    },
  });
  const actions = createLogActions({
    queue,
    photoStorage,
    clock: { now: () => new Date(NOW), getTimeZone: () => 'UTC' },
    createId: randomUUID,
    getQuota: () => environment.quota,
  });
  queue.start();

  return {
    queue,
    actions,
    store,
    photoStorage,
    environment,
    /** Queues a new weigh-in and returns its record. */
    logWeight: (weightKg, options?) => {
      actions.createWeighIn({ weightKg, takenAt: NOW }, options);
      return queue.getEntries().at(-1).write.record;
    },
    getSentWeights: () => environment.sentWrites.map(({ record }) => record.weightKg),
    getStatuses: () => queue.getEntries().map(({ status }) => status),
  };
}
