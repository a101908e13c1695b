import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { millisecondsInMinute } from 'date-fns/constants';
import { Platform } from 'react-native';
import type {
  Geofence,
  LocationEventHandler,
  LocationFix,
  LocationTracker,
} from './location.types';
import { backgroundPermission, permission } from './locationPermissions.adapter';

const GEOFENCE_TASK = 'trendward.geofences';
const UPDATE_TASK = 'trendward.location-updates';

const FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // With a distance filter, a stationary phone reports nothing.
  distanceInterval: 0,
  timeInterval: 30_000,
  mayShowUserSettingsDialog: false,
};

interface GeofenceTaskData {
  eventType: Location.GeofencingEventType;
  region: Required<Location.LocationRegion>;
}

interface UpdateTaskData {
  locations: Location.LocationObject[];
}

let handleEvent: LocationEventHandler | undefined;
let foregroundWatch: Promise<Location.LocationSubscription | null> | undefined;

// An event for a task that is not defined at module scope unregisters that task.
TaskManager.defineTask<GeofenceTaskData>(GEOFENCE_TASK, async ({ data, error }) => {
  if (error) return;
  const type = data.eventType === Location.GeofencingEventType.Enter ? 'enter' : 'exit';
  await handleEvent?.({ type, geofenceId: data.region.identifier });
});

TaskManager.defineTask<UpdateTaskData>(UPDATE_TASK, async ({ data, error }) => {
  if (error) return;
  for (const location of data.locations) await emitFix(location);
});

function toFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    latitude: coords.latitude,
    longitude: coords.longitude,
    timestampMs: timestamp,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
  };
}

async function emitFix(location: Location.LocationObject): Promise<void> {
  await handleEvent?.({ type: 'fix', fix: toFix(location) });
}

async function hasBackgroundAccess(): Promise<boolean> {
  return (await backgroundPermission?.getStatus()) === 'granted';
}

/** expo-location's own stop functions throw on Android once background permission is revoked. */
async function stopTask(taskName: string): Promise<void> {
  try {
    await TaskManager.unregisterTaskAsync(taskName);
  } catch (error) {
    // Unregistering an unknown task throws. Checking first would race with a concurrent stop.
    if (await TaskManager.isTaskRegisteredAsync(taskName)) throw error;
  }
}

async function setGeofences(geofences: Geofence[]): Promise<void> {
  if (geofences.length === 0 || !(await hasBackgroundAccess())) return stopTask(GEOFENCE_TASK);
  const regions = geofences.map(({ id, latitude, longitude, radiusM }) => ({
    identifier: id,
    latitude,
    longitude,
    radius: radiusM,
  }));
  await Location.startGeofencingAsync(GEOFENCE_TASK, regions);
}

async function startUpdates(): Promise<void> {
  if (!(await hasBackgroundAccess())) {
    // The watch is refused while location services are off; the next call tries again.
    foregroundWatch ??= Location.watchPositionAsync(FIX_OPTIONS, emitFix).catch(() => null);
    if (!(await foregroundWatch)) foregroundWatch = undefined;
  } else if (!(await TaskManager.isTaskRegisteredAsync(UPDATE_TASK))) {
    await Location.startLocationUpdatesAsync(UPDATE_TASK, {
      ...FIX_OPTIONS,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    });
  }
}

async function stopUpdates(): Promise<void> {
  const watch = foregroundWatch;
  foregroundWatch = undefined;
  (await watch)?.remove();
  await stopTask(UPDATE_TASK);
}

export function createLocationAdapter(): LocationTracker {
  return {
    permission,
    backgroundPermission,
    // Android delivers only a few background fixes an hour.
    updateTimeoutMs: (Platform.OS === 'android' ? 45 : 10) * millisecondsInMinute,
    getCurrentFix: () => Location.getCurrentPositionAsync(FIX_OPTIONS).then(toFix, () => null),
    setEventHandler(handler) {
      handleEvent = handler;
    },
    setGeofences,
    startUpdates,
    stopUpdates,
  };
}
