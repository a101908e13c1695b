import type { PropsWithChildren, ReactNode } from 'react';
import { useMemberStore } from '@/contexts/SessionContext';
import { useTimeZoneSync } from '@/hooks/useTimeZoneSync';
import { HealthSyncProvider } from '@/screens/app/fitness/HealthSyncProvider';
import { useMealSuggestions } from '@/screens/app/meal/hooks/useMealSuggestions';
import { RestaurantAlertListener } from '@/screens/app/restaurants/RestaurantAlertListener';
import { WriteQueueProvider } from '@/sync/WriteQueueProvider';

/** What runs for as long as an onboarded member is signed in. */
export function MemberProviders({ children }: PropsWithChildren): ReactNode {
  const memberStore = useMemberStore();
  useTimeZoneSync();
  // Caches recent meals before the sheet first opens, so that one can be repeated offline.
  useMealSuggestions();
  return (
    <WriteQueueProvider store={memberStore}>
      <HealthSyncProvider>
        {children}
        <RestaurantAlertListener />
      </HealthSyncProvider>
    </WriteQueueProvider>
  );
}
