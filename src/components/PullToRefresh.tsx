import { useThemeColor } from 'heroui-native/hooks';
import { type ReactNode, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useIsOnline } from '@/hooks/useIsOnline';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: () => Promise<unknown>;
}

/** A scroll view's refreshControl. It spins only for a refresh that the member started. */
export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps): ReactNode {
  const [accent, surface] = useThemeColor(['accent', 'surface']);
  const [isRefreshing, setIsRefreshing] = useState(false);
  // An offline refetch is paused until the connection returns.
  const isOnline = useIsOnline();

  function startRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing && isOnline}
      onRefresh={startRefresh}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={surface}
    />
  );
}
