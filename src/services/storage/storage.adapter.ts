import { getRandomBytes } from 'expo-crypto';
import { createMMKV } from 'react-native-mmkv';
import { readSecret, writeSecret } from './keychain';
import type { Storage } from './storage.types';
import { toKeyValueStore } from './toKeyValueStore';

const ENCRYPTION_KEY_NAME = 'storageEncryptionKey';
/** 24 bytes are 32 Base64 characters, the longest key that MMKV accepts. */
const ENCRYPTION_KEY_BYTES = 24;

function createEncryptionKey(): string {
  const encryptionKey = btoa(String.fromCharCode(...getRandomBytes(ENCRYPTION_KEY_BYTES)));
  writeSecret(ENCRYPTION_KEY_NAME, encryptionKey);
  return encryptionKey;
}

export function createStorageAdapter(): Storage {
  const encryptionKey = readSecret(ENCRYPTION_KEY_NAME) ?? createEncryptionKey();
  return {
    openStore: (id) =>
      toKeyValueStore(createMMKV({ id, encryptionKey, encryptionType: 'AES-256' })),
  };
}
