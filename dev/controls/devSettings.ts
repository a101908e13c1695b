import { useSyncExternalStore } from 'react';
import { createMMKV } from 'react-native-mmkv';

/** A value that scripts a stand-in. It survives reloads, and tests can set it by its key. */
export interface DevSetting<Value> {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: (listener: () => void) => () => void;
}

const store = createMMKV({ id: 'dev' });
const parsedValues = new Map<string, unknown>();
const subscriptions = new Set<{ key: string; listener: () => void }>();

export function setDevSetting(key: string, value: unknown): void {
  store.set(key, JSON.stringify(value));
  parsedValues.set(key, value);
  for (const subscription of subscriptions) {
    if (subscription.key === key) subscription.listener();
  }
}

export function resetDevSettings(): void {
  store.clearAll();
  parsedValues.clear();
  subscriptions.clear();
}

export function createDevSetting<Value>(key: string, defaultValue: Value): DevSetting<Value> {
  return {
    get(): Value {
      if (!parsedValues.has(key)) {
        const json = store.getString(key);
        parsedValues.set(key, json === undefined ? defaultValue : JSON.parse(json));
      }
      return parsedValues.get(key) as Value;
    },
    set: (value) => setDevSetting(key, value),
    subscribe(listener): () => void {
      const subscription = { key, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
  };
}

export function useDevSetting<Value>(setting: DevSetting<Value>): Value {
  return useSyncExternalStore(setting.subscribe, setting.get);
}
