import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PullToRefresh } from '@/components/PullToRefresh';
import { QueryFallback } from '@/components/QueryFallback';
import { TabScreenLayout } from '@/layouts/Screen.layout';
import { ConnectionNotice } from './components/ConnectionNotice';
import { FitnessEmptyState } from './components/FitnessEmptyState';
import { SyncStatus } from './components/SyncStatus';
import { WeekCard } from './components/WeekCard';
import { WorkoutDaySection } from './components/WorkoutDaySection';
import { WorkoutListFooter } from './components/WorkoutListFooter';
import { useFitnessWeek } from './hooks/useFitnessWeek';
import { useHealthConnection } from './hooks/useHealthConnection';
import { useWorkouts } from './hooks/useWorkouts';

const LIST_PADDING = { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 16 };

export function FitnessScreen(): ReactNode {
  const { t } = useTranslation();
  const connection = useHealthConnection();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const weekQuery = useFitnessWeek(weeksAgo);
  const workoutsQuery = useWorkouts();
  const title = t('common.tabs.Fitness');

  async function refreshData(): Promise<void> {
    await Promise.all([connection.requestSync(), weekQuery.refetch(), workoutsQuery.refetch()]);
  }

  function loadNextPage(): void {
    if (workoutsQuery.hasNextPage && !workoutsQuery.isFetching) void workoutsQuery.fetchNextPage();
  }

  const hasActivity =
    weeksAgo > 0 || Boolean(weekQuery.data?.stepSource) || Boolean(workoutsQuery.data?.length);
  if (!hasActivity) {
    const pendingQuery = [weekQuery, workoutsQuery].find((query) => !query.data);
    return (
      <TabScreenLayout title={title} onRefresh={refreshData}>
        {pendingQuery ? (
          <QueryFallback query={pendingQuery} skeletonHeights={[360, 120]} />
        ) : (
          <FitnessEmptyState />
        )}
      </TabScreenLayout>
    );
  }

  return (
    <TabScreenLayout title={title} isScrollable={false}>
      <FlashList
        data={workoutsQuery.data}
        keyExtractor={(day) => day.date}
        renderItem={({ item }) => <WorkoutDaySection day={item} />}
        ListHeaderComponent={
          <View className="gap-3">
            <SyncStatus />
            <ConnectionNotice />
            <WeekCard query={weekQuery} weeksAgo={weeksAgo} onChangeWeek={setWeeksAgo} />
          </View>
        }
        ListFooterComponent={<WorkoutListFooter query={workoutsQuery} />}
        onEndReached={loadNextPage}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={refreshData} />}
        contentContainerStyle={LIST_PADDING}
      />
    </TabScreenLayout>
  );
}
