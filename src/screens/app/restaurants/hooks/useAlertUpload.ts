import { useEffect } from 'react';
import { createRestaurantAlert } from '@/api/generated/client';
import type { CreateRestaurantAlert } from '@/api/generated/client.schemas';
import { useMemberStore } from '@/contexts/SessionContext';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { storedUnsentAlerts } from '@/lib/restaurants/alertStorage';
import type { KeyValueStore } from '@/services/storage/storage.types';
import { getFailureCode } from '@/sync/getFailureCode';
import { useStoredValue } from './useStoredValue';

async function uploadAlert(store: KeyValueStore, alert: CreateRestaurantAlert): Promise<void> {
  try {
    await createRestaurantAlert(alert);
  } catch (error) {
    const isRetryable = getFailureCode(error) === null;
    if (isRetryable) return;
  }
  storedUnsentAlerts.updateValue(store, (alerts) => alerts.filter(({ id }) => id !== alert.id));
}

/**
 * Sends alert records one at a time, and retries on reconnecting or returning to the foreground.
 * They bypass the write queue, which holds the member's logs and does not run in background tasks.
 */
export function useAlertUpload(): void {
  const store = useMemberStore();
  const [[oldestAlert]] = useStoredValue(storedUnsentAlerts);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (oldestAlert && isOnline && isForeground) void uploadAlert(store, oldestAlert);
  }, [oldestAlert, isOnline, isForeground, store]);
}
