import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';

const ANDROID_FIREBASE_FILE = './google-services.json';
const IOS_FIREBASE_FILE = './GoogleService-Info.plist';
const hasFirebase = [ANDROID_FIREBASE_FILE, IOS_FIREBASE_FILE].every((file) =>
  existsSync(join(__dirname, file)),
);
const hasBackgroundLocation = process.env.EXPO_PUBLIC_BACKGROUND_LOCATION !== 'false';

const IMAGES_DIRECTORY = './src/assets/images';
const CAMERA_USAGE = 'Trendward uses the camera to photograph meals and scan menus.';
const MICROPHONE_USAGE =
  'Trendward uses the microphone when you speak a meal or talk to the coach.';
const LOCATION_USAGE =
  'Trendward uses your location, also while the app is closed if you allow it, to offer the menu of the restaurant you are in. Your location never leaves this phone.';

const firebasePlugins: NonNullable<ExpoConfig['plugins']> = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const config: ExpoConfig = {
  name: 'Trendward',
  slug: 'trendward',
  scheme: 'trendward',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${IMAGES_DIRECTORY}/icon.png`,
  extra: { hasFirebase },
  ios: {
    bundleIdentifier: 'app.trendward',
    googleServicesFile: hasFirebase ? IOS_FIREBASE_FILE : undefined,
  },
  android: {
    package: 'app.trendward',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${IMAGES_DIRECTORY}/adaptive-foreground.png`,
      monochromeImage: `${IMAGES_DIRECTORY}/adaptive-monochrome.png`,
      backgroundColor: '#0E3470',
    },
    googleServicesFile: hasFirebase ? ANDROID_FIREBASE_FILE : undefined,
    permissions: [
      'android.permission.health.READ_WEIGHT',
      'android.permission.health.READ_STEPS',
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_HEALTH_DATA_HISTORY',
    ],
    // Libraries declare these. The app uses only the system's pickers and local notifications.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    './scripts/configPlugins/withoutUnusedCapabilities.ts',
    './scripts/configPlugins/withAndroidBackupExclusion.ts',
    './scripts/configPlugins/withIosBackupExclusion.ts',
    ['expo-notifications', { icon: `${IMAGES_DIRECTORY}/notification.png`, color: '#0A6AD2' }],
    [
      'expo-splash-screen',
      {
        image: `${IMAGES_DIRECTORY}/splash.png`,
        imageWidth: 112,
        backgroundColor: '#F4F4F5',
        dark: { backgroundColor: '#060607' },
      },
    ],
    'react-native-health-connect',
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_USAGE,
        microphonePermission: MICROPHONE_USAGE,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Trendward opens your photos when you choose a picture of a meal or a menu.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: MICROPHONE_USAGE,
        speechRecognitionPermission: 'Trendward turns what you say into text.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: LOCATION_USAGE,
        // App Store Connect requires a text for each API that a library links, called or not.
        motionUsagePermission: 'Trendward never reads the motion sensors.',
        isIosBackgroundLocationEnabled: hasBackgroundLocation,
        isAndroidBackgroundLocationEnabled: hasBackgroundLocation,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    [
      'react-native-health',
      {
        healthSharePermission:
          'Trendward reads your weight, steps and workouts to keep your forecast up to date.',
        healthUpdatePermission: 'Trendward never writes to Apple Health.',
      },
    ],
    [
      'expo-build-properties',
      {
        android: { minSdkVersion: 26, usesCleartextTraffic: false },
        ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] },
      },
    ],
    ...(hasFirebase ? firebasePlugins : []),
  ],
};

export default config;
