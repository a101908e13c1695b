import type { KeyValueStore, Storage } from '@/services/storage/storage.types';

const ACTIVE_ACCOUNT_KEY = 'activeAccountId';

export interface MemberStore extends KeyValueStore {
  /** Deletes the contents and ignores later writes, such as those of a request still in flight. */
  erase(): void;
}

/** Holds what belongs to the phone and not to a member, such as the theme. */
export function openDeviceStore(storage: Storage): KeyValueStore {
  return storage.openStore('device');
}

export function getActiveAccountId(storage: Storage): string | undefined {
  return openDeviceStore(storage).getString(ACTIVE_ACCOUNT_KEY);
}

export function setActiveAccountId(storage: Storage, accountId: string | null): void {
  if (accountId) openDeviceStore(storage).set(ACTIVE_ACCOUNT_KEY, accountId);
  else openDeviceStore(storage).remove(ACTIVE_ACCOUNT_KEY);
}

export function openMemberStore(storage: Storage, accountId: string): MemberStore {
  const store = storage.openStore(`member-${accountId}`);
  let isErased = false;
  return {
    ...store,
    set(key, value): void {
      if (!isErased) store.set(key, value);
    },
    erase(): void {
      isErased = true;
      store.clearAll();
    },
  };
}

/** For code that runs without the React tree. Returns null when nobody is signed in. */
export function openActiveMemberStore(storage: Storage): KeyValueStore | null {
  const accountId = getActiveAccountId(storage);
  return accountId ? openMemberStore(storage, accountId) : null;
}
