import { parseISO } from 'date-fns/parseISO';
import type { HealthBatch } from '@/api/generated/client.schemas';
import type { Health, HealthRecordType } from '@/services/health/health.types';
import { planHistoryRanges, planRecentRanges, type DateRange } from './planRanges';
import { splitIntoBatches } from './splitIntoBatches';
import type { SyncCursor, SyncStore } from './syncStore';

interface SyncContext {
  health: Health;
  store: SyncStore;
  now: Date;
  signedUpAt: Date;
  signal: AbortSignal;
  sendBatch: (batch: HealthBatch) => Promise<void>;
  /** Receives the completed share of the history import, from 0 to 1. */
  onProgress: (progress: number) => void;
}

function saveCursor(
  { store, signal }: SyncContext,
  recordType: HealthRecordType,
  cursor: SyncCursor,
): SyncCursor {
  if (signal.aborted) throw new Error('Health sync aborted');
  store.updateState({ cursors: { ...store.getState().cursors, [recordType]: cursor } });
  return cursor;
}

async function uploadRecords(context: SyncContext, records: HealthBatch): Promise<void> {
  for (const batch of splitIntoBatches(records, context.signedUpAt)) await context.sendBatch(batch);
}

async function uploadRange(
  context: SyncContext,
  recordType: HealthRecordType,
  range: DateRange,
): Promise<void> {
  const timeRange = { start: parseISO(range.startDate), end: parseISO(range.endDate) };
  await uploadRecords(context, await context.health.readRecords(recordType, timeRange));
}

/** The token is taken before the history is read, so that no change falls between the two. */
async function createCursor(
  context: SyncContext,
  recordType: HealthRecordType,
): Promise<SyncCursor> {
  const { health, signedUpAt, now } = context;
  return saveCursor(context, recordType, {
    changeToken:
      recordType === 'steps' ? undefined : await health.changeFeed?.createToken(recordType),
    pendingRanges: planHistoryRanges(recordType, signedUpAt, now),
    readAtMs: now.getTime(),
  });
}

/** Uploads what changed since the last sync. An expired token restarts the history import. */
async function uploadChanges(
  context: SyncContext,
  recordType: HealthRecordType,
  cursor: SyncCursor,
): Promise<SyncCursor> {
  const { health, now } = context;
  if (!health.changeFeed || !cursor.changeToken) {
    for (const range of planRecentRanges(new Date(cursor.readAtMs), now)) {
      await uploadRange(context, recordType, range);
    }
    return saveCursor(context, recordType, { ...cursor, readAtMs: now.getTime() });
  }

  const page = await health.changeFeed.readChanges(cursor.changeToken);
  if (!page) return createCursor(context, recordType);
  await uploadRecords(context, page.records);
  const nextCursor = saveCursor(context, recordType, { ...cursor, changeToken: page.nextToken });
  return page.hasMore ? uploadChanges(context, recordType, nextCursor) : nextCursor;
}

/** Uploads recent changes, then the remaining history. After a failure, the next call resumes. */
export async function syncRecords(
  context: SyncContext,
  recordTypes: HealthRecordType[],
): Promise<void> {
  const cursors = new Map<HealthRecordType, SyncCursor>();
  for (const recordType of recordTypes) {
    const stored = context.store.getState().cursors[recordType];
    const cursor = stored
      ? await uploadChanges(context, recordType, stored)
      : await createCursor(context, recordType);
    cursors.set(recordType, cursor);
  }

  const rangeCount = [...cursors.values()].flatMap((cursor) => cursor.pendingRanges).length;
  let completedCount = 0;
  for (const [recordType, cursor] of cursors) {
    for (const [index, range] of cursor.pendingRanges.entries()) {
      context.onProgress(completedCount++ / rangeCount);
      await uploadRange(context, recordType, range);
      saveCursor(context, recordType, {
        ...cursor,
        pendingRanges: cursor.pendingRanges.slice(index + 1),
      });
    }
  }
}
