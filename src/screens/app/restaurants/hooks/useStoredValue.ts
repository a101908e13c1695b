import { useSyncExternalStore } from 'react';
import { useMemberStore } from '@/contexts/SessionContext';
import type { StoredValue } from '@/lib/restaurants/storedValue';

type UpdateValue<Value> = (computeValue: (current: Value) => Value) => void;

export function useStoredValue<Value>(
  storedValue: StoredValue<Value>,
): [Value, UpdateValue<Value>] {
  const store = useMemberStore();
  const value = useSyncExternalStore(storedValue.subscribe, () => storedValue.readValue(store));
  return [value, (computeValue) => storedValue.updateValue(store, computeValue)];
}
