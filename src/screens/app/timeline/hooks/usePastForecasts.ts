import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getListForecastSnapshotsQueryKey, listForecastSnapshots } from '@/api/generated/client';
import type { SnapshotPoint } from '@/api/generated/client.schemas';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { CURSOR_PAGING } from '@/sync/timelineQuery';
import type { PagedQuery } from '../components/PagedList';

/** The number of checked forecasts that the chart and its statistics cover. */
export const SUMMARY_POINT_COUNT = 30;

export type CheckedPoint = SnapshotPoint & { actualKg: number; missKg: number };

interface PastForecasts {
  /** Predictions whose actual weight is known, newest first. */
  checkedPoints: CheckedPoint[];
  /** Predictions for dates after the last checked one, newest first. */
  upcomingPoints: SnapshotPoint[];
  query: PagedQuery;
}

export function isChecked(point: SnapshotPoint): point is CheckedPoint {
  return point.actualKg !== null;
}

/** Returns what each snapshot predicted for horizonDays after it was made. */
export function usePastForecasts(horizonDays: number): PastForecasts {
  const query = useInfiniteQuery({
    queryKey: getListForecastSnapshotsQueryKey(),
    queryFn: ({ pageParam, signal }) =>
      listForecastSnapshots({ cursor: pageParam, limit: SUMMARY_POINT_COUNT }, { signal }),
    ...CURSOR_PAGING,
    ...PERSISTED_QUERY,
  });
  const points = (query.data?.pages ?? [])
    .flatMap(({ items }) => items)
    .flatMap((snapshot) => snapshot.points)
    .filter((point) => point.horizonDays === horizonDays);
  const checkedPoints = points.filter(isChecked);
  const lastCheckedDate = checkedPoints[0]?.date ?? '';

  // The newest snapshots are not yet due, so the first pages can hold no checked prediction.
  const { hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  const needsNextPage =
    hasNextPage && fetchStatus === 'idle' && !isError && checkedPoints.length < SUMMARY_POINT_COUNT;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage, points.length]);

  return {
    checkedPoints,
    upcomingPoints: points.filter(({ date }) => date > lastCheckedDate),
    query,
  };
}
