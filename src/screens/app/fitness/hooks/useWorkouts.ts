import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { getListWorkoutsQueryKey, listWorkouts } from '@/api/generated/client';
import type { Workout, WorkoutPage } from '@/api/generated/client.schemas';
import { PERSISTED_QUERY } from '@/api/queryClient';
import type { LocalDate } from '@/lib/dates';

export interface WorkoutDay {
  date: LocalDate;
  workouts: Workout[];
}

function groupByDay({ pages }: { pages: WorkoutPage[] }): WorkoutDay[] {
  const workoutsByDate = new Map<LocalDate, Workout[]>();
  for (const workout of pages.flatMap((page) => page.items)) {
    workoutsByDate.set(workout.localDate, [
      ...(workoutsByDate.get(workout.localDate) ?? []),
      workout,
    ]);
  }
  return Array.from(workoutsByDate, ([date, workouts]) => ({ date, workouts }));
}

export function useWorkouts(): UseInfiniteQueryResult<WorkoutDay[]> {
  return useInfiniteQuery({
    ...PERSISTED_QUERY,
    queryKey: getListWorkoutsQueryKey(),
    queryFn: ({ pageParam, signal }) =>
      listWorkouts({ cursor: pageParam ?? undefined }, { signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: groupByDay,
  });
}
