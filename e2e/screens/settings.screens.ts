import { captureScreen } from '../support/captureScreen';
import { createMember, logDailyWeights } from '../support/members';
import { pressButton } from '../support/onboardingSteps';
import { buildHistoryLines, chooseImportFile, openSettingsLink } from '../support/settingsSteps';
import { test } from '../support/test';

const STATIC_SCREEN_TITLES = {
  profile: 'Profile',
  'language-model': 'AI assistance',
  export: 'Export data',
  privacy: 'Privacy',
  sources: 'Data sources',
};

test('settings overview', async ({ page, phone }) => {
  await phone.openApp(await createMember());
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings');
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
  await pressButton(page, 'Stay signed in');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'settings-deletion');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'settings-deletion-confirmation');
});

test('settings pages', async ({ page, phone }) => {
  await phone.openApp(await createMember());
  await pressButton(page, 'Settings');
  for (const [name, title] of Object.entries(STATIC_SCREEN_TITLES)) {
    await openSettingsLink(page, title);
    await captureScreen(page, `settings-${name}`);
    await pressButton(page, 'Back');
  }
});

test('goal and allowance', async ({ page, phone }) => {
  const member = await createMember();
  await logDailyWeights(member, 21, (daysAgo) => 80 + daysAgo * 0.07);
  await phone.openApp(member);
  await pressButton(page, 'Settings');
  await openSettingsLink(page, 'Weekend allowance');
  await captureScreen(page, 'settings-allowance-off');
  for (let count = 0; count < 4; count++) await pressButton(page, 'Increase allowance');
  await captureScreen(page, 'settings-allowance');
  await pressButton(page, 'Back');
  await openSettingsLink(page, 'Goal');
  await captureScreen(page, 'settings-goal');
  await page.getByLabel('Goal weight').fill('50');
  await captureScreen(page, 'settings-goal-refused');
  await phone.setAirplaneMode(true);
  await page.getByLabel('Goal weight').fill('72');
  await pressButton(page, 'Save');
  await captureScreen(page, 'settings-goal-offline');
});

test('import', async ({ page, phone }) => {
  const lines = [...buildHistoryLines(120), '2020-02-30,84.0', 'Average,83.6', '2020-03-01,841'];
  await phone.openApp(await createMember({ plan: 'free' }));
  await pressButton(page, 'Settings');
  await openSettingsLink(page, 'Import history');
  await captureScreen(page, 'import');
  await chooseImportFile(page, lines);
  await pressButton(page, /^Date missing/);
  await captureScreen(page, 'import-preview');
  await pressButton(page, 'Import');
  await page.getByText('Your history is in').waitFor();
  await captureScreen(page, 'import-done');
  await chooseImportFile(page, lines);
  await captureScreen(page, 'import-nothing-new');
});

test('import questions and failures', async ({ page, phone }) => {
  await phone.openApp(await createMember());
  await pressButton(page, 'Settings');
  await openSettingsLink(page, 'Import history');
  await chooseImportFile(page, ['Date,Steps', '2026-01-02,9000']);
  await captureScreen(page, 'import-refused');
  await chooseImportFile(page, ['Date,Weight', '01/02/2026,181.4']);
  await captureScreen(page, 'import-unit');
  await pressButton(page, /^Pounds/);
  await captureScreen(page, 'import-date-order');
  await phone.setAirplaneMode(true);
  await pressButton(page, /Day first/);
  await captureScreen(page, 'import-offline');
});

test('crash', async ({ page, phone }) => {
  await page.route('**/home', (route) => route.fulfill({ json: {} }));
  await phone.openApp(await createMember());
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'crash');
});
