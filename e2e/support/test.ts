import { test as base, expect } from '@playwright/test';
import { jwtDecode } from 'jwt-decode';
import { devConsole } from './members';

/** Drives the stand-ins of the preview that page shows. */
export function createPhone(page) {
  function setDevSetting(key, value) {
    return page.evaluate((setting) => globalThis.setDevSetting(setting.key, setting.value), {
      key,
      value,
    });
  }

  return {
    setDevSetting,

    /** Starts the app, signed in as member when one is given. page.reload() restarts it. */
    async openApp(member?) {
      if (member) {
        const entries = {
          'dev\\tokens': JSON.stringify(member.tokens),
          'device\\activeAccountId': jwtDecode(member.tokens.accessToken).sub,
          'device\\hasSeenIntro': 'true',
        };
        await page.addInitScript((initialEntries) => {
          if (localStorage.length === 0) Object.assign(localStorage, initialEntries);
        }, entries);
      }
      await page.goto('/');
    },

    setAirplaneMode: (isOn) => setDevSetting('network.isAirplaneMode', isOn),

    /** answer is granted, denied or blocked. */
    setPermissionAnswer: (name, answer) => setDevSetting(`permission.${name}.answer`, answer),

    listPermissionPrompts: () =>
      page.evaluate(() => JSON.parse(localStorage.getItem('dev\\permission.prompts') ?? '[]')),

    /** Moves the clocks of the app and the server. Earlier API clients' tokens may expire. */
    async advanceTime(durationMs) {
      const offsetMs = (await devConsole.get('/clock')).body.offsetMs + durationMs;
      await devConsole.put('/clock', { offsetMs });
      await setDevSetting('clock.offsetMs', offsetMs);
    },

    /** Sends the app to the background and back to the foreground. */
    resumeApp: () =>
      page.evaluate(() => {
        for (const value of ['hidden', 'visible']) {
          Object.defineProperty(document, 'visibilityState', { value, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        }
      }),

    /** value is YYYY-MM-DD or HH:mm. */
    async pickDateTime(fieldLabel, value) {
      await page.getByRole('button', { name: `${fieldLabel},` }).click();
      await page.getByLabel(`${fieldLabel} picker`).fill(value);
      await page.getByRole('button', { name: 'Done' }).last().click();
    },
  };
}

export const test = base.extend({
  phone: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await runTest(createPhone(page));
    await devConsole.put('/clock', { offsetMs: 0 });
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
