import { infiniteQueryOptions } from '@tanstack/react-query';
import { getListTimelineDaysQueryKey, listTimelineDays } from '@/api/generated/client';
import { PERSISTED_QUERY } from '@/api/queryClient';

/** The options of an infinite query over a list that the API pages by nextCursor. */
export const CURSOR_PAGING = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};

export const timelineQueryOptions = infiniteQueryOptions({
  queryKey: getListTimelineDaysQueryKey(),
  queryFn: ({ pageParam, signal }) => listTimelineDays({ cursor: pageParam }, { signal }),
  ...CURSOR_PAGING,
  ...PERSISTED_QUERY,
});
