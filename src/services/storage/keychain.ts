import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItem, setItem } from 'expo-secure-store';

/** Readable by background tasks while the phone is locked, and never restored to another phone. */
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readSecret(key: string): string | null {
  return getItem(key, KEYCHAIN_OPTIONS);
}

export function writeSecret(key: string, value: string): void {
  setItem(key, value, KEYCHAIN_OPTIONS);
}
