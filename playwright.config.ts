import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';
import which from 'which';
import { API_URL, CONSOLE_URL, PREVIEW_URL } from './e2e/support/addresses';

const servers: PlaywrightTestConfig['webServer'] = [
  {
    command: 'npm --prefix server run dev:temporary',
    url: `${API_URL}/readyz`,
    env: { PORT: new URL(API_URL).port, DEV_CONSOLE_PORT: new URL(CONSOLE_URL).port },
    gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
    timeout: 180_000,
  },
  {
    command: `npx expo export --platform web --clear && npx sirv dist --quiet --port ${new URL(PREVIEW_URL).port}`,
    cwd: 'dev/preview',
    url: PREVIEW_URL,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: API_URL,
      EXPO_PUBLIC_DEV_CONSOLE_URL: CONSOLE_URL,
    },
    timeout: 900_000,
  },
];

export default defineConfig({
  testDir: 'e2e',
  // Tests move the server's clock, so they cannot share it concurrently.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'benchmark', testMatch: '*.benchmark.ts', timeout: 300_000 },
    { name: 'screens', testMatch: '*.screens.ts', timeout: 300_000 },
  ],
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  // E2E_PREVIEW_URL selects a preview and server that are already running.
  webServer: process.env.E2E_PREVIEW_URL ? undefined : servers,
});
