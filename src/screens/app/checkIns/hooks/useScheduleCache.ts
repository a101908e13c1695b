import { useQueryClient } from '@tanstack/react-query';
import { getListCheckInSchedulesQueryKey } from '@/api/generated/client';
import type { CheckInSchedule, CheckInSchedulePage } from '@/api/generated/client.schemas';

/** Returns a function that replaces the cached schedule, or removes it when given none. */
export function useScheduleCache(): (schedule?: CheckInSchedule) => void {
  const queryClient = useQueryClient();
  return (schedule) => {
    queryClient.setQueryData<CheckInSchedulePage>(getListCheckInSchedulesQueryKey(), {
      items: schedule ? [schedule] : [],
      nextCursor: null,
    });
  };
}
