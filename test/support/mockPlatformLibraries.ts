/** The capability of each call that would show a system permission dialog. */
export const permissionRequests = [];

const mockGetPermission = async () => ({
  status: 'undetermined',
  granted: false,
  canAskAgain: true,
});

function mockRequestPermission(capability) {
  return () => {
    permissionRequests.push(capability);
    return mockGetPermission();
  };
}

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: mockGetPermission,
    requestCameraPermissionsAsync: mockRequestPermission('camera'),
  },
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: mockGetPermission,
  getBackgroundPermissionsAsync: mockGetPermission,
  requestForegroundPermissionsAsync: mockRequestPermission('location'),
  requestBackgroundPermissionsAsync: mockRequestPermission('location'),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => null,
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: mockGetPermission,
  requestPermissionsAsync: mockRequestPermission('notifications'),
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    getPermissionsAsync: mockGetPermission,
    requestPermissionsAsync: mockRequestPermission('speech'),
    start: mockRequestPermission('speech'),
  },
}));
jest.mock('react-native-health', () => ({
  Constants: jest.requireActual('react-native-health/src/constants'),
  isAvailable: (callback) => callback(null, true),
  initHealthKit: mockRequestPermission('health'),
}));
jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect/src/constants'),
  getSdkStatus: async () => 3,
  initialize: async () => true,
  getGrantedPermissions: async () => [],
  requestPermission: mockRequestPermission('health'),
}));

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove: jest.fn() }),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItem: (key) => secrets.get(key) ?? null,
    setItem: (key, value) => secrets.set(key, value),
  };
});
// MMKV's own mock shares no data between two instances with one id.
jest.mock('react-native-mmkv', () => {
  const storage = require('./memoryStorage').createMemoryStorage();
  return { createMMKV: ({ id }) => storage.openStore(id) };
});
