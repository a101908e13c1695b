import type { Services } from '@/services/services.types';
import type { Storage } from '@/services/storage/storage.types';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createFakeBilling } from './fakeBilling';
import { createFakeCamera } from './fakeCamera';
import { createFakeClock } from './fakeClock';
import { createFakeCrashReporter } from './fakeCrashReporter';
import { createFakeFiles } from './fakeFiles';
import { createFakeHealth } from './fakeHealth';
import { createFakeLocation } from './fakeLocation';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePermission } from './fakePermission';
import { createFakePhotoStorage } from './fakePhotoStorage';
import { createFakeRestaurants } from './fakeRestaurants';
import { createFakeSpeech } from './fakeSpeech';
import { createFakeSpeechSynthesis } from './fakeSpeechSynthesis';
import { createFakeTokenStore } from './fakeTokenStore';

/** Services, with the methods that script each stand-in. */
export interface FakeServices extends Services {
  health: ReturnType<typeof createFakeHealth>;
  location: ReturnType<typeof createFakeLocation>;
  notifications: ReturnType<typeof createFakeNotifications>;
  speech: ReturnType<typeof createFakeSpeech>;
}

export function createFakeServices(apiUrl: string, storage: Storage): FakeServices {
  const clock = createFakeClock();
  return {
    apiUrl,
    billing: createFakeBilling(),
    camera: createFakeCamera(createFakePermission('camera')),
    clock,
    crashReporter: createFakeCrashReporter(),
    DateTimePicker: BrowserDateTimePicker,
    files: createFakeFiles(),
    health: createFakeHealth(createFakePermission('health')),
    location: createFakeLocation(createFakePermission('location'), clock),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(createFakePermission('notifications')),
    photoStorage: createFakePhotoStorage(storage.openStore('fake-photos')),
    restaurants: createFakeRestaurants(),
    speech: createFakeSpeech(createFakePermission('microphone')),
    speechSynthesis: createFakeSpeechSynthesis(),
    storage,
    tokenStore: createFakeTokenStore(),
  };
}
