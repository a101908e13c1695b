import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useHome } from '@/hooks/useHome';
import { timelineQueryOptions } from './timelineQuery';
import { usePendingWrites } from './usePendingWrites';
import { type MergedDay, mergeQueuedLogs } from './mergeQueuedLogs';

/** Returns the loaded days with queued writes applied. */
export function useTimelineDays(): { days: MergedDay[]; query: UseInfiniteQueryResult } {
  const query = useInfiniteQuery({ ...timelineQueryOptions, refetchOnMount: false });
  const { entries } = usePendingWrites();
  const { today } = useHome();
  const pages = query.data?.pages;

  const days = useMemo(() => {
    const serverDays = pages?.flatMap(({ items }) => items) ?? [];
    // Home supplies today's target while today's only logs are queued ones.
    return mergeQueuedLogs([{ ...today, weighIns: [], meals: [] }, ...serverDays], entries);
  }, [pages, entries, today]);
  return { days, query };
}
