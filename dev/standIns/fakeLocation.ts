import { computeDistanceM } from '@/lib/restaurants/distance';
import type { Clock } from '@/services/clock/clock.types';
import type {
  Coordinates,
  Geofence,
  LocationEventHandler,
  LocationFix,
  LocationTracker,
} from '@/services/location/location.types';
import type { Permission } from '@/services/permission/permission.types';

/** Over a kilometre from every fictional place. */
export const START_POSITION: Coordinates = { latitude: 42.5, longitude: -87 };
const FIX_INTERVAL_MS = 30_000;

export interface FakeLocation extends LocationTracker {
  /** Replays a stay at position that began durationMs ago and lasts until now. */
  simulateStay(position: Coordinates, durationMs: number): Promise<void>;
  isUpdating(): boolean;
  /** The phone's location switch. */
  setServicesEnabled(isEnabled: boolean): void;
  areServicesEnabled(): boolean;
}

function isInside(position: Coordinates, geofence: Geofence): boolean {
  return computeDistanceM(position, geofence) <= geofence.radiusM;
}

/** Like a phone, it reports geofence crossings, and fixes only while updates are running. */
export function createFakeLocation(permission: Permission, clock: Clock): FakeLocation {
  let position = START_POSITION;
  let geofences: Geofence[] = [];
  let handleEvent: LocationEventHandler | undefined;
  let isUpdating = false;
  let areServicesEnabled = true;
  let fixAgeMs = 0;

  function createFix(): LocationFix {
    const { latitude, longitude } = position;
    const timestampMs = clock.now().getTime() - fixAgeMs;
    return { latitude, longitude, timestampMs, accuracyM: 10, speedMps: 0 };
  }

  async function emitGeofenceStates(reportedGeofences: Geofence[]): Promise<void> {
    if (!areServicesEnabled) return;
    for (const geofence of reportedGeofences) {
      const type = isInside(position, geofence) ? 'enter' : 'exit';
      await handleEvent?.({ type, geofenceId: geofence.id });
    }
  }

  async function changePosition(destination: Coordinates): Promise<void> {
    const origin = position;
    position = destination;
    await emitGeofenceStates(
      geofences.filter(
        (geofence) => isInside(origin, geofence) !== isInside(destination, geofence),
      ),
    );
  }

  return {
    permission,
    backgroundPermission: permission,
    updateTimeoutMs: 20 * FIX_INTERVAL_MS,
    getCurrentFix: async () => (areServicesEnabled ? createFix() : null),
    setEventHandler(handler) {
      handleEvent = handler;
    },
    async setGeofences(replacements) {
      geofences = replacements;
      await emitGeofenceStates(geofences);
    },
    async startUpdates() {
      isUpdating = true;
    },
    async stopUpdates() {
      isUpdating = false;
    },
    isUpdating: () => isUpdating,
    async simulateStay(destination, durationMs) {
      fixAgeMs = durationMs;
      await changePosition(destination);
      for (; fixAgeMs >= 0; fixAgeMs -= FIX_INTERVAL_MS) {
        if (isUpdating && areServicesEnabled)
          await handleEvent?.({ type: 'fix', fix: createFix() });
      }
      fixAgeMs = 0;
    },
    setServicesEnabled(isEnabled) {
      areServicesEnabled = isEnabled;
    },
    areServicesEnabled: () => areServicesEnabled,
  };
}
