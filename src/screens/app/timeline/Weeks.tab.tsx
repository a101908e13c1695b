import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getListTimelineWeeksQueryKey, listTimelineWeeks } from '@/api/generated/client';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { EmptyState } from '@/components/EmptyState';
import { CURSOR_PAGING } from '@/sync/timelineQuery';
import { PagedList } from './components/PagedList';
import { WeekCard } from './components/WeekCard';

export function WeeksTab(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useInfiniteQuery({
    queryKey: getListTimelineWeeksQueryKey(),
    queryFn: ({ pageParam, signal }) => listTimelineWeeks({ cursor: pageParam }, { signal }),
    ...CURSOR_PAGING,
    ...PERSISTED_QUERY,
  });

  return (
    <PagedList
      query={query}
      data={query.data?.pages.flatMap(({ items }) => items)}
      renderItem={({ item }) => <WeekCard week={item} />}
      keyExtractor={({ weekStart }) => weekStart}
      emptyState={
        <EmptyState
          icon={ChartColumn}
          title={t('timeline.weeks.emptyTitle')}
          message={t('timeline.weeks.emptyMessage')}
          action={{
            label: t('timeline.weeks.logWeight'),
            onPress: () => navigation.navigate('LogWeight'),
          }}
          className="pt-24"
        />
      }
    />
  );
}
