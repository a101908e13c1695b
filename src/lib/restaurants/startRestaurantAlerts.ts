import { openActiveMemberStore } from '@/lib/memberStore';
import type { LocationEvent } from '@/services/location/location.types';
import type { AlertContext, AlertServices } from './alertServices.types';
import { storedBoundary, storedDwellState, storedIsEnabled } from './alertStorage';
import { requestUpdates } from './locationUpdates';
import { BOUNDARY_GEOFENCE_ID } from './planGeofences';
import { processFix } from './processFix';

/** Runs action if alerts can fire. Otherwise stops all use of location. */
async function runIfActive(
  services: AlertServices,
  action: (context: AlertContext) => Promise<void>,
): Promise<void> {
  const { location, notifications, storage } = services;
  const statuses = await Promise.all([
    location.permission.getStatus(),
    notifications.permission.getStatus(),
  ]);
  const store = openActiveMemberStore(storage);
  if (
    store &&
    storedIsEnabled.readValue(store) &&
    statuses.every((status) => status === 'granted')
  ) {
    await action({ ...services, store });
  } else {
    await Promise.all([location.stopUpdates(), location.setGeofences([])]);
  }
}

async function processCurrentFix(services: AlertServices): Promise<void> {
  const fix = await services.location.getCurrentFix();
  // A fix takes seconds, in which the member may have signed out or turned alerts off.
  if (fix) await runIfActive(services, (context) => processFix(context, fix));
}

async function replanGeofences(context: AlertContext): Promise<void> {
  storedBoundary.updateValue(context.store, () => null);
  await processCurrentFix(context);
}

function isStayInProgress({ store }: AlertContext, placeId: string): boolean {
  const { candidates, visitedPlace } = storedDwellState.readValue(store);
  return visitedPlace?.id === placeId || candidates.some(({ place }) => place.id === placeId);
}

async function handleEvent(context: AlertContext, event: LocationEvent): Promise<void> {
  if (event.type === 'fix') {
    await processFix(context, event.fix);
  } else if (event.geofenceId === BOUNDARY_GEOFENCE_ID) {
    if (event.type === 'exit') await replanGeofences(context);
  } else if (event.type === 'enter') {
    // Updates start first, because the platform may suspend the app before a fix arrives.
    if ((await requestUpdates(context)) === 'started') await processCurrentFix(context);
  } else if (isStayInProgress(context, event.geofenceId)) {
    await processCurrentFix(context);
  }
}

/** Applies the current position, permissions, settings and signed-in member. Never prompts. */
export function refreshRestaurantAlerts(services: AlertServices): Promise<void> {
  return runIfActive(services, replanGeofences);
}

/** Each entry point calls this once, outside React: a background task mounts no component. */
export function startRestaurantAlerts(services: AlertServices): void {
  services.location.setEventHandler((event) =>
    runIfActive(services, (context) => handleEvent(context, event)),
  );
}
