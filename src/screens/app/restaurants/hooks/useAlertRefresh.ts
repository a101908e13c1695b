import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { subscribeToFocus } from '@/hooks/useIsForeground';
import {
  storedIsEnabled,
  storedMutedPlaces,
  storedSavedPlaces,
} from '@/lib/restaurants/alertStorage';
import { refreshRestaurantAlerts } from '@/lib/restaurants/startRestaurantAlerts';
import { navigationRef } from '@/navigation/navigationRef';

/** Calls listener on leaving the Permissions screen, where location may have been granted. */
function subscribeToPermissionsExit(listener: () => void): () => void {
  let routeName = navigationRef.getCurrentRoute()?.name;
  return navigationRef.addListener('state', () => {
    if (routeName === 'Permissions') listener();
    routeName = navigationRef.getCurrentRoute()?.name;
  });
}

/** Refreshes the alert engine whenever something that it depends on may have changed. */
export function useAlertRefresh(): void {
  const services = useServices();

  useEffect(() => {
    function refreshAlerts(): void {
      refreshRestaurantAlerts(services).catch((error) => services.crashReporter.recordError(error));
    }

    refreshAlerts();
    const unsubscribeFunctions = [
      subscribeToFocus,
      subscribeToPermissionsExit,
      storedIsEnabled.subscribe,
      storedSavedPlaces.subscribe,
      storedMutedPlaces.subscribe,
    ].map((subscribe) => subscribe(refreshAlerts));
    return () => {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      // After sign-out, this stops geofences and updates.
      refreshAlerts();
    };
  }, [services]);
}
