import { buildWeighIn } from '../server/test/support/builders';
import {
  createMember,
  createSession,
  getTimeDaysAgo,
  logDailyWeights,
  readCode,
} from './support/members';
import { completeOnboarding, pressButton, requestEmailCode } from './support/onboardingSteps';
import { expect, test } from './support/test';

test('1. the intro shows no permission prompt', { tag: '@acceptance' }, async ({ page, phone }) => {
  await phone.openApp();

  for (let slideIndex = 0; slideIndex < 3; slideIndex++) await pressButton(page, 'Next');

  await expect(page.getByText('Sign up or sign in')).toBeVisible();
  expect(await phone.listPermissionPrompts()).toEqual([]);
});

test(
  '2. a two-letter username shows the reason',
  { tag: '@acceptance' },
  async ({ page, phone }) => {
    await phone.openApp(await createSession());

    await page.getByLabel('Username').fill('ab');

    await expect(page.getByText('Username must be 3–20 characters')).toBeVisible();
  },
);

test('3. one weigh-in shows the empty state', { tag: '@acceptance' }, async ({ page, phone }) => {
  await phone.openApp(await createMember({ plan: 'free' }));

  await expect(page.getByText('Add another weigh-in to see your forecast.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Forecast chart' })).toHaveCount(0);
});

test('a new member goes from the intro to a forecast', async ({ page, phone }) => {
  await phone.openApp();
  await pressButton(page, 'Skip');
  await page.getByLabel('6-digit code').fill(await requestEmailCode(page));
  await completeOnboarding(page, phone);
  for (let permissionIndex = 0; permissionIndex < 5; permissionIndex++)
    await pressButton(page, 'Skip');

  await pressButton(page, 'Log weight');
  await page.getByLabel('Weight in kg').fill('83,4');
  await phone.pickDateTime('Date', getTimeDaysAgo(7).slice(0, 10));
  await pressButton(page, 'Save weight');

  await expect(page.getByRole('img', { name: 'Forecast chart' })).toBeVisible();
  await expect(page.getByText('Trend 83.1 kg')).toBeVisible();
});

test('a code sent by SMS signs in', async ({ page, phone }) => {
  await phone.openApp();
  await pressButton(page, 'Skip');
  await page.getByRole('tab', { name: 'Phone' }).click();
  await page.getByLabel('Phone number').fill('+1 202 555 0199');
  await pressButton(page, 'Send code');
  await page.getByText('Enter your code').waitFor();

  await page.getByLabel('6-digit code').fill(await readCode('+12025550199'));

  await expect(page.getByText('Pick a username')).toBeVisible();
});

test('a goal under a BMI of 18.5 is refused with the lowest allowed goal', async ({
  page,
  phone,
}) => {
  await phone.openApp(await createSession());

  await completeOnboarding(page, phone, '50');

  await expect(page.getByText('The lowest goal you can set is 53.5 kg')).toBeVisible();
});

test('the session outlasts its access token', async ({ page, phone }) => {
  const member = await createMember();
  await phone.openApp(member);
  await page.getByText('Add another weigh-in').waitFor();
  await member.post('/weigh-ins', buildWeighIn({ takenAt: getTimeDaysAgo(1) }));

  await phone.advanceTime(2 * 3_600_000);
  await page.reload();

  await expect(page.getByRole('img', { name: 'Forecast chart' })).toBeVisible();
});

test('dragging the chart shows the projected weight and its range', async ({ page, phone }) => {
  const member = await createMember();
  await logDailyWeights(member, 20, (daysAgo) => 80 + daysAgo / 14);
  await phone.openApp(member);
  const chart = page.getByRole('img', { name: 'Forecast chart' });

  await chart.hover();
  await page.mouse.down();
  const { x, y, width, height } = await chart.boundingBox();
  await page.mouse.move(x + 0.8 * width, y + height / 2, { steps: 5 });

  await expect(page.getByText(/^Likely [\d.]+–[\d.]+ kg$/)).toBeVisible();
});
