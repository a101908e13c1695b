import { useSyncExternalStore } from 'react';
import { getRecordId, isUnsynced } from './queueEntries';
import type { QueueEntry } from './writeQueue.types';
import { useWriteQueue } from './WriteQueueContext';

interface PendingWrites {
  entries: QueueEntry[];
  /** The number of records with a write that the server has not stored, failed ones included. */
  unsyncedCount: number;
  failedCount: number;
}

function countRecords(entries: QueueEntry[]): number {
  return new Set(entries.map(getRecordId)).size;
}

export function usePendingWrites(): PendingWrites {
  const queue = useWriteQueue();
  const entries = useSyncExternalStore(queue.subscribe, queue.getEntries);
  return {
    entries,
    unsyncedCount: countRecords(entries.filter(isUnsynced)),
    failedCount: countRecords(entries.filter(({ status }) => status === 'failed')),
  };
}
