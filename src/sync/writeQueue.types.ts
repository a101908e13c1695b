import type { Meal, UpdateMeal, UpdateWeighIn, WeighIn } from '@/api/generated/client.schemas';

export type Log = { type: 'weighIn'; record: WeighIn } | { type: 'meal'; record: Meal };

interface RecordWrite<LogRecord, Changes> {
  operation: 'create' | 'update' | 'delete';
  /** The record with this write applied, which lists show until the server's copy is loaded. */
  record: LogRecord;
  /** The fields that an update sends. Empty for other operations. */
  changes: Changes;
  /** A photo in PhotoStorage that is uploaded first. */
  photoId?: string;
}

export type WeighInWrite = RecordWrite<WeighIn, UpdateWeighIn> & { type: 'weighIn' };
export type MealWrite = RecordWrite<Meal, UpdateMeal> & { type: 'meal' };
export type Write = WeighInWrite | MealWrite;

/**
 * - delayed: can still be cancelled.
 * - pending: waits for its turn, or is in flight.
 * - failed: refused by the server; waits for the member.
 * - acknowledged: stored by the server; stays until the cached queries contain it.
 */
type EntryStatus = 'delayed' | 'pending' | 'failed' | 'acknowledged';

/** This is a stored format: see queueStorage.ts before changing it. */
export interface QueueEntry {
  id: string;
  status: EntryStatus;
  write: Write;
  /** The server's reason code while status is failed. */
  failureCode?: string;
}

/** Resolves to write with the record that the server stored. */
export type SendWrite = (write: Write, signal: AbortSignal) => Promise<Write>;
