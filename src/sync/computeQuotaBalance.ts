import { addWeeks } from 'date-fns/addWeeks';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { isBefore } from 'date-fns/isBefore';
import type { Quota } from '@/api/generated/client.schemas';
import { getRecordId } from './queueEntries';
import type { QueueEntry, Write } from './writeQueue.types';

export interface QuotaBalance {
  limit: number;
  remainingCount: number;
  resetsAt: string;
}

export function usesQuota(write: Write): boolean {
  if (write.type === 'weighIn') return write.operation === 'create';
  const { status } = write.operation === 'create' ? write.record : write.changes;
  return status === 'saved';
}

/** Subtracts cached and queued logs from the weekly limit. Returns null when there is no limit. */
export function computeQuotaBalance(
  quota: Quota | undefined,
  entries: QueueEntry[],
  now: Date,
): QuotaBalance | null {
  if (!quota || quota.limit === null) return null;
  const queuedLogIds = entries
    .filter((entry) => entry.status !== 'failed' && usesQuota(entry.write))
    .map(getRecordId)
    .filter((id) => !quota.chargedLogIds.includes(id));

  // Offline, the cached week can have ended one or more resets ago.
  const hasReset = !isBefore(now, quota.resetsAt);
  const resetCount = hasReset ? differenceInWeeks(now, quota.resetsAt) + 1 : 0;
  const usedCount = (hasReset ? 0 : quota.used) + new Set(queuedLogIds).size;
  return {
    limit: quota.limit,
    remainingCount: Math.max(0, quota.limit - usedCount),
    resetsAt: addWeeks(quota.resetsAt, resetCount).toISOString(),
  };
}
