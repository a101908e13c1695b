import { expect, it } from 'vitest';
import { resolveSource } from './source-apps.js';

it.each([
  [{ sourceId: 'com.strava', sourceApp: 'Health Connect' }, 'Strava', 'strava'],
  [{ sourceId: 'com.garmin.connect.mobile', sourceApp: 'Connect' }, 'Garmin Connect', 'garmin'],
  [{ sourceId: 'com.apple.health.81C5', sourceApp: 'My Apple\u00a0Watch' }, 'Apple Watch', 'apple'],
  [{ sourceId: 'com.apple.Health', sourceApp: 'Health' }, 'Apple Health', 'apple_health'],
  [
    { sourceId: 'org.example.app', sourceApp: 'Health Connect' },
    'Health Connect',
    'health_connect',
  ],
  [{ sourceId: 'org.example.app', sourceApp: 'Example Scale' }, 'Example Scale', 'generic'],
  [{ sourceApp: 'com.google.android.apps.fitness' }, 'Google Fit', 'google'],
  [{ sourceApp: 'org.example.app' }, 'Health app', 'generic'],
  [{}, 'Health app', 'generic'],
])('resolves %j to %s', (origin, sourceApp, sourceIcon) => {
  expect(resolveSource(origin)).toEqual({ sourceApp, sourceIcon });
});
