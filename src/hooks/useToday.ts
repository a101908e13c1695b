import { useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { type LocalDate, toLocalDate } from '@/lib/dates';
import { subscribeToFocus } from './useIsForeground';

/** The phone's date, read again whenever the app returns to the foreground. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToFocus, () =>
    toLocalDate(clock.now(), clock.getTimeZone()),
  );
}
