import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { getListCoachMessagesQueryKey, listCoachMessages } from '@/api/generated/client';
import type { CoachMessage, CoachMessagePage } from '@/api/generated/client.schemas';
import { PERSISTED_QUERY } from '@/api/queryClient';

const PAGE_SIZE = 30;
const QUERY_KEY = getListCoachMessagesQueryKey();

export type CoachHistory = UseInfiniteQueryResult<CoachMessage[]>;

function selectMessages({ pages }: InfiniteData<CoachMessagePage>): CoachMessage[] {
  return pages.flatMap(({ items }) => items);
}

/** The stored messages, newest first. */
export function useCoachHistory(): CoachHistory {
  return useInfiniteQuery({
    ...PERSISTED_QUERY,
    queryKey: QUERY_KEY,
    queryFn: ({ pageParam }) => listCoachMessages({ cursor: pageParam, limit: PAGE_SIZE }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: selectMessages,
  });
}

export async function addToHistory(
  queryClient: QueryClient,
  messages: CoachMessage[],
): Promise<void> {
  // The response of a fetch in flight can predate messages.
  await queryClient.cancelQueries({ queryKey: QUERY_KEY });
  const isOlder = (item: CoachMessage): boolean => !messages.some(({ id }) => id === item.id);
  queryClient.setQueryData<InfiniteData<CoachMessagePage>>(
    QUERY_KEY,
    (history) =>
      history && {
        ...history,
        pages: history.pages.map((page, index) => ({
          ...page,
          items: [...(index === 0 ? messages : []), ...page.items.filter(isOlder)],
        })),
      },
  );
}
