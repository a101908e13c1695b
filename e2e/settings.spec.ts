import { readFile } from 'node:fs/promises';
import { createMember, createSession, logDailyWeights } from './support/members';
import { pressButton } from './support/onboardingSteps';
import { buildHistoryLines, chooseImportFile, openSettingsLink } from './support/settingsSteps';
import { expect, test } from './support/test';

function listMemberStorageKeys(page) {
  return page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('member-')));
}

test('a change of unit applies to Home at once', async ({ page, phone }) => {
  const member = await createMember();
  await logDailyWeights(member, 3, () => 80);
  await phone.openApp(member);
  await pressButton(page, 'Settings');

  await page.getByRole('tab', { name: 'Pounds' }).click();
  await pressButton(page, 'Back');

  await expect(page.getByText(/Trend 176\.4.lb/)).toBeVisible();
});

test('a goal edit previews the target that then applies', async ({ page, phone }) => {
  const member = await createMember();
  await phone.openApp(member);
  await pressButton(page, 'Settings');
  await openSettingsLink(page, 'Goal');

  await page.getByLabel('Goal weight').fill('85');
  await page.getByText('Up each week').waitFor();
  const previewText = await page
    .getByText('Your daily target for this goal')
    .locator('..')
    .innerText();
  await pressButton(page, 'Save');

  await page.getByText(/Reach 85.kg/).waitFor();
  expect(previewText).toContain(
    (await member.get('/home')).body.today.target.kcal.toLocaleString('en'),
  );
});

test('an import gives a new free member a forecast', async ({ page, phone }) => {
  await phone.openApp(await createMember({ plan: 'free' }));
  await pressButton(page, 'Settings');
  await openSettingsLink(page, 'Import history');

  await chooseImportFile(page, buildHistoryLines(90));
  await pressButton(page, 'Import');
  await pressButton(page, 'See your forecast');

  await expect(page.getByText('On track', { exact: true })).toBeVisible();
});

test('an export downloads an archive', async ({ page, phone }) => {
  await phone.openApp(await createMember({ plan: 'free' }));
  await pressButton(page, 'Settings');
  await openSettingsLink(page, 'Export data');
  const download = page.waitForEvent('download');

  await pressButton(page, 'Export my data');

  expect(await readFile(await (await download).path(), 'latin1')).toMatch(
    /^PK.*records\.json.*weigh-ins\.csv.*meals\.csv/s,
  );
});

test('deleting the account leaves nothing on the server or the phone', async ({ page, phone }) => {
  const member = await createMember();
  await phone.openApp(member);
  await pressButton(page, 'Settings');

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await page.getByText('Your account has been deleted').first().waitFor();
  const newSession = await createSession(member.email);
  expect((await newSession.get('/me')).body.code).toBe('onboarding_required');
  expect(await listMemberStorageKeys(page)).toEqual([]);
});

test('signing out revokes the session and erases the phone', async ({ page, phone }) => {
  const member = await createMember();
  await phone.openApp(member);
  await pressButton(page, 'Settings');

  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');

  await expect.poll(async () => (await member.get('/me')).status).toBe(401);
  await expect.poll(() => listMemberStorageKeys(page)).toEqual([]);
});
