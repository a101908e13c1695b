import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { PullToRefresh } from '@/components/PullToRefresh';
import { QueryFallback } from '@/components/QueryFallback';
import { SkeletonCards } from '@/components/SkeletonCards';
import { Text } from '@/components/Text';

export type PagedQuery = UseInfiniteQueryResult<unknown>;

interface PagedListProps<Item> extends FlashListProps<Item> {
  query: PagedQuery;
  /** Shown when query has loaded and there are no items. */
  emptyState: ReactElement | null;
}

const CONTENT_STYLE = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 };

function NextPageStatus({ query }: { query: PagedQuery }): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  if (!query.isPaused && !query.isError) {
    return (
      <View className="pt-3">
        <SkeletonCards heights={[120]} />
      </View>
    );
  }
  return (
    <View className="items-center pt-5">
      <Text variant="caption" tone="muted">
        {t(query.isPaused ? 'timeline.earlierNeedsConnection' : 'timeline.earlierFailed')}
      </Text>
      {!query.isPaused && (
        <Button
          label={t('common.retry')}
          variant="link"
          size="small"
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </View>
  );
}

/** A virtualised list that loads the next page of query near its end. */
export function PagedList<Item>({
  query,
  emptyState,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  async function loadNextPage(): Promise<void> {
    // fetchNextPage would cancel a refresh in flight, so that is awaited first.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={CONTENT_STYLE}
      // By default, an item added at the top would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={1}
      ListEmptyComponent={query.data ? emptyState : null}
      ListFooterComponent={
        query.data ? (
          <NextPageStatus query={query} />
        ) : (
          <QueryFallback query={query} skeletonHeights={[200, 260]} />
        )
      }
      {...listProps}
    />
  );
}
