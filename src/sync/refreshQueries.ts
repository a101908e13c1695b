import type { QueryClient } from '@tanstack/react-query';
import { getGetHomeQueryKey, getListTimelineDaysQueryKey } from '@/api/generated/client';

/** Refetches every active query. Resolves to whether those that show logs are now up to date. */
export async function refreshQueries(queryClient: QueryClient): Promise<boolean> {
  const logQueryKeys = [getGetHomeQueryKey(), getListTimelineDaysQueryKey()];
  // Invalidation would reuse a first fetch in flight, whose response can predate the write.
  await Promise.all(logQueryKeys.map((queryKey) => queryClient.cancelQueries({ queryKey })));
  await queryClient.invalidateQueries();
  return logQueryKeys.every((queryKey) => !queryClient.getQueryState(queryKey)?.isInvalidated);
}
