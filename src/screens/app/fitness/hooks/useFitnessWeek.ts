import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { daysInWeek } from 'date-fns/constants';
import { useGetFitnessWeek } from '@/api/generated/client';
import type { FitnessWeek } from '@/api/generated/client.schemas';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { useToday } from '@/hooks/useToday';
import { addDays } from '@/lib/dates';

/** The current week's query has no date in its key, so that it is still cached tomorrow. */
export function useFitnessWeek(weeksAgo: number): UseQueryResult<FitnessWeek, unknown> {
  const endDate = addDays(useToday(), -weeksAgo * daysInWeek);
  const isCurrentWeek = weeksAgo === 0;
  return useGetFitnessWeek<FitnessWeek>(isCurrentWeek ? undefined : { endDate }, {
    query: isCurrentWeek ? PERSISTED_QUERY : { placeholderData: keepPreviousData },
  });
}
