import { randomUUID } from 'node:crypto';
import { getAdapter } from 'axios';
import { configureHttpClient, httpClient } from '@/api/httpClient';
import { createLogActions } from '@/sync/createLogActions';
import { createWriteSender } from '@/sync/createWriteSender';
import { WriteQueue } from '@/sync/WriteQueue';
import { createFakePhotoStorage } from '../../dev/standIns/fakePhotoStorage';
import { createMemoryStore } from '../../test/support/memoryStorage';
import { buildHttpError, buildNetworkError } from '../../test/support/writeQueue';
import { API_URL } from './addresses';

const sendOverHttp = getAdapter('http');

/** Each fault replaces one request. Those that call send reach the server. */
const FAULTS = {
  droppedRequest: () => Promise.reject(buildNetworkError()),
  droppedResponse: (send) => send().then(() => Promise.reject(buildNetworkError())),
  errorBeforeCommit: () => Promise.reject(buildHttpError(503)),
  errorAfterCommit: (send) => send().then(() => Promise.reject(buildHttpError(502))),
  restartInFlight: (send, restartApp) => send().finally(restartApp),
};
export const FAULT_NAMES = Object.keys(FAULTS);

/** Runs the app's write queue against the server. chooseFault names each request's fault, if any. */
export function startFaultyPhone(member, chooseFault) {
  const store = createMemoryStore();
  const photoStorage = createFakePhotoStorage(createMemoryStore());
  const phone = {
    queue: null,
    actions: null,
    quota: undefined,
    isOnline: false,
    restartApp,
    refreshQueries,
    connectOnce,
  };

  async function refreshQueries() {
    phone.quota = (await member.get('/quota')).body;
    return true;
  }

  function restartApp() {
    phone.queue?.stop();
    phone.isOnline = false;
    phone.queue = new WriteQueue({
      store,
      photoStorage,
      sendWrite: createWriteSender(photoStorage),
      createId: randomUUID,
      isOnline: () => phone.isOnline,
      refreshQueries,
    });
    phone.actions = createLogActions({
      queue: phone.queue,
      photoStorage,
      clock: { now: () => new Date(), getTimeZone: () => 'UTC' },
      createId: randomUUID,
      getQuota: () => phone.quota,
    });
    phone.queue.start();
  }

  /** Sends until the first fault. The phone is otherwise offline, so no timer affects the order. */
  function connectOnce() {
    phone.isOnline = true;
    const flush = phone.queue.flush();
    phone.isOnline = false;
    return flush;
  }

  configureHttpClient(API_URL, (sendWithToken) => sendWithToken(member.tokens.accessToken));
  httpClient.defaults.proxy = false;
  httpClient.defaults.adapter = (config) => {
    const injectFault = FAULTS[chooseFault()];
    return injectFault ? injectFault(() => sendOverHttp(config), restartApp) : sendOverHttp(config);
  };
  restartApp();
  return phone;
}
