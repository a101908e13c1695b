import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useUpdateUser } from '@/api/generated/client';
import { useServices } from '@/contexts/ServicesContext';
import { useUser } from './useHome';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';

/** Keeps the member's time zone on the server equal to the phone's. */
export function useTimeZoneSync(): void {
  const { clock } = useServices();
  const { timeZone } = useUser();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const { mutate: updateUser } = useUpdateUser({
    mutation: { onSuccess: () => queryClient.invalidateQueries() },
  });

  useEffect(() => {
    const phoneTimeZone = clock.getTimeZone();
    if (isForeground && isOnline && phoneTimeZone !== timeZone)
      updateUser({ data: { timeZone: phoneTimeZone } });
  }, [clock, isForeground, isOnline, timeZone, updateUser]);
}
