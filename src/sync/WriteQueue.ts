import { getErrorCode } from '@/api/errors';
import type { PhotoStorage } from '@/services/photoStorage/photoStorage.types';
import type { KeyValueStore } from '@/services/storage/storage.types';
import { getFailureCode } from './getFailureCode';
import { addEntry, findNextEntry, isUnsynced, removeUnsyncedEntries } from './queueEntries';
import { loadEntries, saveEntries } from './queueStorage';
import type { QueueEntry, SendWrite, Write } from './writeQueue.types';

const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 60_000;
/** After this many, a write fails, so that it cannot block the queue for ever. */
const MAX_INTERNAL_ERROR_COUNT = 10;

interface WriteQueueDependencies {
  store: KeyValueStore;
  photoStorage: PhotoStorage;
  sendWrite: SendWrite;
  createId(): string;
  isOnline(): boolean;
  /** Reloads cached server data. Resolves to whether it is now up to date. */
  refreshQueries(): Promise<boolean>;
}

/** Persists one member's writes and sends them one at a time, oldest first. */
export class WriteQueue {
  private entries: QueueEntry[];
  private readonly listeners = new Set<() => void>();
  /** Null while the queue is stopped. */
  private abortController: AbortController | null = null;
  private isFlushing = false;
  private backoffMs = INITIAL_BACKOFF_MS;
  private internalErrorCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly dependencies: WriteQueueDependencies) {
    this.entries = loadEntries(dependencies.store);
  }

  readonly getEntries = (): QueueEntry[] => this.entries;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  start(): void {
    this.abortController = new AbortController();
    void this.flush();
  }

  /** Aborts the request in flight, so that none is sent with another member's session. */
  stop(): void {
    this.abortController?.abort();
    this.abortController = null;
    clearTimeout(this.retryTimer);
  }

  /** Persists write before it returns the new entry's id. */
  enqueue(write: Write, delayMs = 0): string {
    const id = this.dependencies.createId();
    const status = delayMs > 0 ? 'delayed' : 'pending';
    this.setEntries(addEntry(this.entries, { id, status, write }));
    if (delayMs > 0) setTimeout(() => this.releaseEntry(id), delayMs);
    else void this.flush();
    return id;
  }

  /** Removes a delayed entry. Returns false when its delay has ended. */
  cancelEntry(entryId: string): boolean {
    const isDelayed = this.entries.some(({ id, status }) => id === entryId && status === 'delayed');
    if (isDelayed) this.setEntries(this.entries.filter(({ id }) => id !== entryId));
    return isDelayed;
  }

  /** Makes a delayed or failed entry pending. */
  releaseEntry(entryId: string): void {
    if (!this.abortController) return;
    this.updateEntry(entryId, { status: 'pending', failureCode: undefined });
    void this.flush();
  }

  /** Removes a record's failed write and the writes that it blocks. */
  discardWrites(recordId: string): void {
    this.setEntries(removeUnsyncedEntries(this.entries, recordId));
  }

  /** Sends pending entries now, without waiting for the backoff. */
  async flush(): Promise<void> {
    const signal = this.abortController?.signal;
    if (!signal || this.isFlushing || !this.dependencies.isOnline()) return;
    this.isFlushing = true;
    let hasSentEntry = false;
    try {
      let entry = findNextEntry(this.entries);
      while (entry && (await this.sendEntry(entry, signal))) {
        hasSentEntry = true;
        entry = findNextEntry(this.entries);
      }
    } finally {
      this.isFlushing = false;
      this.scheduleRetry();
    }
    // A refusal also shows that the cache is stale, for example in the quota.
    const isCacheStale = hasSentEntry || !this.entries.every(isUnsynced);
    if (isCacheStale && !signal.aborted) await this.refreshAndPruneEntries(signal);
  }

  /** Resolves to whether the server acknowledged or refused the entry. */
  private async sendEntry({ id, write }: QueueEntry, signal: AbortSignal): Promise<boolean> {
    try {
      const storedWrite = await this.dependencies.sendWrite(write, signal);
      if (signal.aborted) return false;
      this.updateEntry(id, { status: 'acknowledged', write: storedWrite });
      if (write.operation === 'delete') this.discardWrites(write.record.id);
    } catch (error) {
      if (getErrorCode(error) === 'internal_error') this.internalErrorCount++;
      const failureCode =
        this.internalErrorCount < MAX_INTERNAL_ERROR_COUNT
          ? getFailureCode(error)
          : 'internal_error';
      if (signal.aborted || failureCode === null) return false;
      this.updateEntry(id, { status: 'failed', failureCode });
    }
    this.backoffMs = INITIAL_BACKOFF_MS;
    this.internalErrorCount = 0;
    return true;
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    if (!this.abortController || !findNextEntry(this.entries)) return;
    this.retryTimer = setTimeout(() => void this.flush(), this.backoffMs);
    this.backoffMs = Math.min(this.backoffMs * 2, MAX_BACKOFF_MS);
  }

  private async refreshAndPruneEntries(signal: AbortSignal): Promise<void> {
    const acknowledgedEntries = new Set(this.entries.filter((entry) => !isUnsynced(entry)));
    const isRefreshed = await this.dependencies.refreshQueries();
    if (!isRefreshed || signal.aborted) return;
    this.setEntries(this.entries.filter((entry) => !acknowledgedEntries.has(entry)));
  }

  private updateEntry(entryId: string, changes: Partial<QueueEntry>): void {
    this.setEntries(
      this.entries.map((entry) => (entry.id === entryId ? { ...entry, ...changes } : entry)),
    );
  }

  /** Persists entries, then deletes the photos that none of them refers to any more. */
  private setEntries(entries: QueueEntry[]): void {
    saveEntries(this.dependencies.store, entries);
    const previousEntries = this.entries;
    this.entries = entries;
    for (const listener of this.listeners) listener();

    const photoIds = new Set(entries.map(({ write }) => write.photoId));
    for (const { write } of previousEntries) {
      if (write.photoId && !photoIds.has(write.photoId)) {
        this.dependencies.photoStorage.deletePhoto(write.photoId);
      }
    }
  }
}
