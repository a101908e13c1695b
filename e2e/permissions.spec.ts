import { openTab } from './support/healthSteps';
import { createSession } from './support/members';
import { completeOnboarding, pressButton } from './support/onboardingSteps';
import { expect, test } from './support/test';

async function answerEveryStep(page, buttonName) {
  for (let stepNumber = 1; stepNumber <= 5; stepNumber++) {
    await page.getByRole('progressbar', { name: `Step ${stepNumber} of 5` }).waitFor();
    await pressButton(page, buttonName);
  }
  await page.getByRole('tab', { name: 'Home' }).waitFor();
}

test.beforeEach(async ({ page, phone }) => {
  await phone.openApp(await createSession());
  await completeOnboarding(page, phone);
  await page.getByText('Log a meal with a photo').waitFor();
});

test('permissions are explained first, then requested one at a time', async ({ page, phone }) => {
  expect(await phone.listPermissionPrompts()).toEqual([]);

  await answerEveryStep(page, 'Continue');

  expect(await phone.listPermissionPrompts()).toEqual([
    'camera',
    'microphone',
    'health',
    'notifications',
    'location',
  ]);
});

test('a skipped permission is requested at first use, not at start-up', async ({ page, phone }) => {
  await answerEveryStep(page, 'Skip');
  await page.reload();
  await openTab(page, 'Fitness');
  expect(await phone.listPermissionPrompts()).toEqual([]);

  await pressButton(page, 'Connect');

  await expect.poll(phone.listPermissionPrompts).toEqual(['health']);
});
