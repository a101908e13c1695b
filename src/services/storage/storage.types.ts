/** Synchronous, durable string storage. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  clearAll(): void;
}

export interface Storage {
  /** Stores with different ids share no keys. */
  openStore(id: string): KeyValueStore;
}
