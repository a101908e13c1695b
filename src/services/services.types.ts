import type { ComponentType } from 'react';
import type { Billing } from './billing/billing.types';
import type { Camera } from './camera/camera.types';
import type { Clock } from './clock/clock.types';
import type { CrashReporter } from './crashReporter/crashReporter.types';
import type { DateTimePickerProps } from './dateTimePicker/dateTimePicker.types';
import type { Files } from './files/files.types';
import type { Health } from './health/health.types';
import type { LocationTracker } from './location/location.types';
import type { Network } from './network/network.types';
import type { Notifier } from './notifications/notifications.types';
import type { PhotoStorage } from './photoStorage/photoStorage.types';
import type { RestaurantCatalog } from './restaurants/restaurants.types';
import type { SpeechRecognizer } from './speech/speech.types';
import type { SpeechSynthesizer } from './speechSynthesis/speechSynthesis.types';
import type { Storage } from './storage/storage.types';
import type { TokenStore } from './tokenStore/tokenStore.types';

/** Everything that the app needs from its platform. An entry point supplies it. */
export interface Services {
  apiUrl: string;
  /** Null when no store adapter exists, which makes purchases unavailable. */
  billing: Billing | null;
  camera: Camera;
  clock: Clock;
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  files: Files;
  health: Health;
  location: LocationTracker;
  network: Network;
  notifications: Notifier;
  photoStorage: PhotoStorage;
  restaurants: RestaurantCatalog;
  speech: SpeechRecognizer;
  speechSynthesis: SpeechSynthesizer;
  storage: Storage;
  tokenStore: TokenStore;
}
