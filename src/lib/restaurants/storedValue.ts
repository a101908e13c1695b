import type { KeyValueStore } from '@/services/storage/storage.types';

/** A JSON value that the alert engine and the screens share through the member's store. */
export interface StoredValue<Value> {
  /** Returns the same object for as long as the stored JSON is unchanged. */
  readValue: (store: KeyValueStore) => Value;
  updateValue: (store: KeyValueStore, computeValue: (current: Value) => Value) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createStoredValue<Value>(key: string, defaultValue: Value): StoredValue<Value> {
  const listeners = new Set<() => void>();
  let cache: { json: string; value: Value } | undefined;

  function readValue(store: KeyValueStore): Value {
    const json = store.getString(key);
    if (json === undefined) return defaultValue;
    if (cache?.json !== json) cache = { json, value: JSON.parse(json) as Value };
    return cache.value;
  }

  return {
    readValue,
    updateValue(store, computeValue) {
      store.set(key, JSON.stringify(computeValue(readValue(store))));
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
