import * as Location from 'expo-location';
import { createLocationAdapter } from './location.adapter';

jest.mock('expo-task-manager', () => {
  const executors = new Map();
  const registeredNames = new Set();
  return {
    registeredNames,
    defineTask: (name, executor) => executors.set(name, executor),
    isTaskRegisteredAsync: async (name) => registeredNames.has(name),
    unregisterTaskAsync: async (name) => registeredNames.delete(name),
    runRegisteredTasks: (data) =>
      Promise.all([...registeredNames].map((name) => executors.get(name)({ data, error: null }))),
  };
});

jest.mock('expo-location', () => {
  const registerTask = async (name) => require('expo-task-manager').registeredNames.add(name);
  return {
    Accuracy: { High: 4 },
    GeofencingEventType: { Enter: 1, Exit: 2 },
    getForegroundPermissionsAsync: jest.fn(),
    getBackgroundPermissionsAsync: jest.fn(),
    getCurrentPositionAsync: jest.fn(),
    watchPositionAsync: jest.fn(),
    startGeofencingAsync: registerTask,
    startLocationUpdatesAsync: registerTask,
  };
});

const { registeredNames, runRegisteredTasks } = jest.requireMock('expo-task-manager');

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: true };
const GEOFENCE = { id: 'diner', latitude: 40, longitude: -100, radiusM: 150 };
const NATIVE_FIX = {
  coords: { latitude: 40, longitude: -100, accuracy: 8, speed: 0 },
  timestamp: 1000,
};
const FIX_EVENT = {
  type: 'fix',
  fix: { latitude: 40, longitude: -100, accuracyM: 8, speedMps: 0, timestampMs: 1000 },
};

const tracker = createLocationAdapter();
let events;

beforeEach(async () => {
  await tracker.stopUpdates();
  registeredNames.clear();
  Location.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED);
  events = [];
  tracker.setEventHandler(async (event) => void events.push(event));
});

it.each([
  [{ ios: { accuracy: 'full' } }, 'granted'],
  [{ android: { accuracy: 'fine' } }, 'granted'],
  [{ ios: { accuracy: 'reduced' } }, 'blocked'],
  [{ android: { accuracy: 'coarse' } }, 'blocked'],
])('reports a permission with %j as %s', async (details, expectedStatus) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...details });

  expect(await tracker.permission.getStatus()).toBe(expectedStatus);
});

it('emits a geofence event from its background task', async () => {
  await tracker.setGeofences([GEOFENCE]);

  await runRegisteredTasks({ eventType: 2, region: { identifier: 'diner' } });

  expect(events).toEqual([{ type: 'exit', geofenceId: 'diner' }]);
});

it('emits each fix of a background batch', async () => {
  await tracker.startUpdates();

  await runRegisteredTasks({ locations: [NATIVE_FIX, NATIVE_FIX] });

  expect(events).toEqual([FIX_EVENT, FIX_EVENT]);
});

it('starts one foreground watch without background permission', async () => {
  Location.getBackgroundPermissionsAsync.mockResolvedValue(DENIED);
  Location.watchPositionAsync.mockImplementation(async (_options, emitLocation) => {
    await emitLocation(NATIVE_FIX);
    return { remove: jest.fn() };
  });

  await Promise.all([tracker.startUpdates(), tracker.startUpdates()]);

  expect(events).toEqual([FIX_EVENT]);
});

it('unregisters its geofences after background permission is revoked', async () => {
  await tracker.setGeofences([GEOFENCE]);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(DENIED);

  await tracker.setGeofences([GEOFENCE]);

  expect(registeredNames.size).toBe(0);
});

it('has no current fix while location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await tracker.getCurrentFix()).toBeNull();
});
