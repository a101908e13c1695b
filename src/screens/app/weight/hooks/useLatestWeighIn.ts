import type { WeighIn } from '@/api/generated/client.schemas';
import { useHome } from '@/hooks/useHome';
import { usePendingWrites } from '@/sync/usePendingWrites';

/** The most recent weigh-in, including those that are still queued. */
export function useLatestWeighIn(): WeighIn | null {
  let latest = useHome().latestWeighIn;
  for (const { write } of usePendingWrites().entries) {
    if (write.type !== 'weighIn' || write.operation === 'delete') continue;
    if (!latest || write.record.takenAt >= latest.takenAt) latest = write.record;
  }
  return latest;
}
