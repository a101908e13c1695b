import type * as CrashlyticsModule from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import type { CrashReporter } from './crashReporter.types';
import { redactError } from './redactError';

export function createCrashReporterAdapter(): CrashReporter {
  if (!Constants.expoConfig?.extra?.hasFirebase) return { recordError: () => undefined };

  // Loaded lazily: a build without the Firebase configuration files has no such native module.
  const firebase: typeof CrashlyticsModule = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();

  // getCrashlytics installs a global handler, which would report error messages verbatim.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) =>
    reportUncaughtError(redactError(error), isFatal),
  );

  return { recordError: (error) => firebase.recordError(crashlytics, redactError(error)) };
}
