import { createCameraAdapter } from './camera/camera.adapter';
import { createClockAdapter } from './clock/clock.adapter';
import { createCrashReporterAdapter } from './crashReporter/crashReporter.adapter';
import { DateTimePickerAdapter } from './dateTimePicker/dateTimePicker.adapter';
import { createFilesAdapter } from './files/files.adapter';
import { createHealthAdapter } from './health/health.adapter';
import { createLocationAdapter } from './location/location.adapter';
import { createNetworkAdapter } from './network/network.adapter';
import { createNotificationsAdapter } from './notifications/notifications.adapter';
import { createPhotoStorageAdapter } from './photoStorage/photoStorage.adapter';
import { createRestaurantsAdapter } from './restaurants/restaurants.adapter';
import type { Services } from './services.types';
import { createSpeechAdapter } from './speech/speech.adapter';
import { createSpeechSynthesisAdapter } from './speechSynthesis/speechSynthesis.adapter';
import { createStorageAdapter } from './storage/storage.adapter';
import { createTokenStoreAdapter } from './tokenStore/tokenStore.adapter';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    // First, so that it also reports a failure of another adapter.
    crashReporter: createCrashReporterAdapter(),
    billing: null,
    camera: createCameraAdapter(),
    clock: createClockAdapter(),
    DateTimePicker: DateTimePickerAdapter,
    files: createFilesAdapter(),
    health: createHealthAdapter(),
    location: createLocationAdapter(),
    network: createNetworkAdapter(),
    notifications: createNotificationsAdapter(),
    photoStorage: createPhotoStorageAdapter(),
    restaurants: createRestaurantsAdapter(),
    speech: createSpeechAdapter(),
    speechSynthesis: createSpeechSynthesisAdapter(),
    storage: createStorageAdapter(),
    tokenStore: createTokenStoreAdapter(),
  };
}
