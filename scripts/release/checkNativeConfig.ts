import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig, type InfoPlist } from 'expo/config-plugins';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { runExpo } from './runExpo';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'scripts/configPlugins',
  'src/assets/images',
];

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];
/** expo-dev-client adds this key, and a build phase that removes it from release builds. */
const DEV_CLIENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
  'android.permission.health.READ_EXERCISE',
  'android.permission.health.READ_HEALTH_DATA_HISTORY',
  'android.permission.health.READ_STEPS',
  'android.permission.health.READ_WEIGHT',
];

function checkIosProject(projectDirectory: string): void {
  const readFile = (fileName: string): string =>
    readFileSync(join(projectDirectory, 'ios/Trendward', fileName), 'utf8');
  // structuredClone gives the parser's dictionaries the prototype that deepEqual expects.
  const readPlist = (fileName: string): InfoPlist =>
    structuredClone(plist.parse(readFile(fileName)));

  const infoPlist = readPlist('Info.plist');
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEV_CLIENT_USAGE_KEY,
  );
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  // A library's default text starts with "Allow $(PRODUCT_NAME)".
  for (const key of usageKeys) assert.match(infoPlist[key] as string, /^Trendward /);
  assert.deepEqual(infoPlist.UIBackgroundModes, ['location']);
  assert.deepEqual(infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  assert.deepEqual(readPlist('Trendward.entitlements'), {
    'com.apple.developer.healthkit': true,
    'com.apple.developer.healthkit.access': [],
  });
  assert.match(readFile('AppDelegate.swift'), /isExcludedFromBackup = true/);
}

async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const permissions = document.manifest['uses-permission']
    ?.filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name']);
  assert.deepEqual(permissions?.sort(), EXPECTED_PERMISSIONS);

  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(document).$;
  assert.equal(application['android:usesCleartextTraffic'], 'false');
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const rulesPath = join(
    projectDirectory,
    'android/app/src/main/res/xml/data_extraction_rules.xml',
  );
  assert.match(readFileSync(rulesPath, 'utf8'), /<device-transfer><exclude domain="root"/);
}

async function checkNativeConfig(): Promise<void> {
  const projectDirectory = createTemporaryDirectory();
  for (const path of PREBUILD_INPUTS)
    cpSync(path, join(projectDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], projectDirectory);

  checkIosProject(projectDirectory);
  await checkAndroidProject(projectDirectory);
  console.log('The generated iOS and Android projects have the expected configuration.');
}

void checkNativeConfig();
