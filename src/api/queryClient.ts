import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { HttpStatusCode } from 'axios';
import Constants from 'expo-constants';
import type { KeyValueStore } from '@/services/storage/storage.types';
import { getErrorStatus } from './errors';

/** Spread into a query's options to keep its last result on the phone, for offline starts. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: Infinity };

function shouldRetry(failureCount: number, error: unknown): boolean {
  const status = getErrorStatus(error);
  const isTransient = status === undefined || status >= HttpStatusCode.InternalServerError;
  return isTransient && failureCount === 0;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: shouldRetry },
      // Logs wait in the write queue. Any other mutation fails at once with "Needs connection".
      mutations: { networkMode: 'always', gcTime: 0 },
      hydrate: { queries: { gcTime: PERSISTED_QUERY.gcTime } },
    },
  });
}

/** With no memberStore, nothing is persisted. */
export function createPersistOptions(
  memberStore: KeyValueStore | undefined,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      key: 'queryCache',
      storage: memberStore && {
        getItem: (key) => memberStore.getString(key),
        setItem: (key, value) => memberStore.set(key, value),
        removeItem: (key) => memberStore.remove(key),
      },
    }),
    maxAge: Infinity,
    // Cached responses are copies of server data, and another release may expect other fields.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
    },
  };
}
