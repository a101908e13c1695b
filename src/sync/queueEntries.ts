import type { QueueEntry, Write } from './writeQueue.types';

export function getRecordId(entry: QueueEntry): string {
  return entry.write.record.id;
}

export function isUnsynced(entry: QueueEntry): boolean {
  return entry.status !== 'acknowledged';
}

/**
 * Returns the oldest entry that can be sent. A delayed or failed entry blocks later writes to its
 * record, except a delete, which makes it obsolete.
 */
export function findNextEntry(entries: QueueEntry[]): QueueEntry | undefined {
  const blockedRecordIds = new Set<string>();
  for (const entry of entries) {
    const isBlocked =
      blockedRecordIds.has(getRecordId(entry)) && entry.write.operation !== 'delete';
    if (entry.status === 'pending' && !isBlocked) return entry;
    if (isUnsynced(entry)) blockedRecordIds.add(getRecordId(entry));
  }
  return undefined;
}

/** Returns one write with the effect of write followed by update, both to the same record. */
function mergeWrites(write: Write, update: Write): Write {
  const newChanges = Object.fromEntries(
    Object.entries(update.changes).filter(([, value]) => value !== undefined),
  );
  const isPhotoReplaced = 'photoUrl' in newChanges;
  return {
    ...update,
    operation: write.operation === 'create' ? 'create' : update.operation,
    changes: { ...write.changes, ...newChanges },
    photoId: update.photoId ?? (isPhotoReplaced ? undefined : write.photoId),
  } as Write;
}

/** Appends newEntry. An update to a record with a failed write corrects that write instead. */
export function addEntry(entries: QueueEntry[], newEntry: QueueEntry): QueueEntry[] {
  const recordEntries = entries.filter(
    (entry) => isUnsynced(entry) && getRecordId(entry) === getRecordId(newEntry),
  );
  const isCorrection =
    newEntry.write.operation === 'update' && recordEntries[0]?.status === 'failed';
  if (!isCorrection) return [...entries, newEntry];

  const write = [...recordEntries, newEntry].map((entry) => entry.write).reduce(mergeWrites);
  return [...entries.filter((entry) => !recordEntries.includes(entry)), { ...newEntry, write }];
}

export function removeUnsyncedEntries(entries: QueueEntry[], recordId: string): QueueEntry[] {
  return entries.filter((entry) => !isUnsynced(entry) || getRecordId(entry) !== recordId);
}
