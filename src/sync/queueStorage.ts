import type { PhotoStorage } from '@/services/photoStorage/photoStorage.types';
import type { KeyValueStore } from '@/services/storage/storage.types';
import type { QueueEntry } from './writeQueue.types';

const STORAGE_KEY = 'writeQueue';

/** A change to QueueEntry needs a new version, and a migration in loadEntries. */
const FORMAT_VERSION = 1;

interface StoredQueue {
  formatVersion: number;
  entries: QueueEntry[];
}

export function loadEntries(store: KeyValueStore): QueueEntry[] {
  const json = store.getString(STORAGE_KEY);
  if (json === undefined) return [];
  const { formatVersion, entries } = JSON.parse(json) as StoredQueue;
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`Write queue has formatVersion ${formatVersion}; expected ${FORMAT_VERSION}`);
  }
  // Undo is not offered after a restart, so no delay remains.
  return entries.map((entry) =>
    entry.status === 'delayed' ? { ...entry, status: 'pending' } : entry,
  );
}

export function saveEntries(store: KeyValueStore, entries: QueueEntry[]): void {
  const storedQueue: StoredQueue = { formatVersion: FORMAT_VERSION, entries };
  store.set(STORAGE_KEY, JSON.stringify(storedQueue));
}

/** Deletes the photos of the queue in store. photoStorage can also hold another member's. */
export function deleteQueuedPhotos(store: KeyValueStore, photoStorage: PhotoStorage): void {
  for (const { write } of loadEntries(store)) {
    if (write.photoId) photoStorage.deletePhoto(write.photoId);
  }
}
