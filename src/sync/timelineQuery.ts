import { type InfiniteData, infiniteQueryOptions, type QueryClient } from '@tanstack/react-query';
import { getListTimelineDaysQueryKey, listTimelineDays } from '@/api/generated/client';
import { PERSISTED_QUERY } from '@/api/queryClient';

const RETAINED_PAGE_COUNT = 3;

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

/** A refresh fetches every cached page, so the pages of a long scroll are dropped afterwards. */
export function trimTimelinePages(queryClient: QueryClient): void {
  const data = queryClient.getQueryData<InfiniteData<unknown>>(getListTimelineDaysQueryKey());
  if (!data || data.pages.length <= RETAINED_PAGE_COUNT) return;
  queryClient.setQueryData<InfiniteData<unknown>>(getListTimelineDaysQueryKey(), {
    pages: data.pages.slice(0, RETAINED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, RETAINED_PAGE_COUNT),
  });
}
