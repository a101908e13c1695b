import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import type { MergedDay, TimelineLog } from '@/sync/mergeQueuedLogs';
import { trimTimelinePages } from '@/sync/timelineQuery';
import { useTimelineDays } from '@/sync/useTimelineDays';
import { CardSegment } from './components/CardSegment';
import { DayHeader } from './components/DayHeader';
import { DayLogRow } from './components/DayLogRow';
import { FailedLogs } from './components/FailedLogs';
import { PagedList } from './components/PagedList';

/** A day's header when log is absent. */
interface Row {
  day: MergedDay;
  log?: TimelineLog;
}

function renderRow({ item: { day, log } }: { item: Row }): ReactElement {
  if (!log) return <DayHeader day={day} />;
  return (
    <CardSegment isFirst={log === day.logs[0]} isLast={log === day.logs.at(-1)}>
      <DayLogRow log={log} />
    </CardSegment>
  );
}

export function DaysTab(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { days, query } = useTimelineDays();
  const rows = useMemo(
    () => days.flatMap((day): Row[] => [{ day }, ...day.logs.map((log) => ({ day, log }))]),
    [days],
  );

  return (
    <PagedList
      query={query}
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ day, log }) => log?.record.id ?? day.date}
      getItemType={({ log }) => log?.type ?? 'header'}
      onStartReached={() => trimTimelinePages(queryClient)}
      ListHeaderComponent={FailedLogs}
      emptyState={
        <EmptyState
          icon={CalendarDays}
          title={t('timeline.days.emptyTitle')}
          message={t('timeline.days.emptyMessage')}
          action={{
            label: t('timeline.days.logMeal'),
            onPress: () => navigation.navigate('LogMeal'),
          }}
          className="pt-24"
        />
      }
    />
  );
}
