import { captureScreen } from '../support/captureScreen';
import { createSession } from '../support/members';
import {
  completeAboutStep,
  completeBodyStep,
  completeUsernameStep,
  pressButton,
  requestEmailCode,
} from '../support/onboardingSteps';
import { test } from '../support/test';

test('intro and sign-in', async ({ page, phone }) => {
  await phone.openApp();
  for (const slideName of ['forecast', 'logging', 'privacy']) {
    await page.getByText('Skip').waitFor();
    await captureScreen(page, `intro-${slideName}`);
    await pressButton(page, 'Next');
  }
  await captureScreen(page, 'sign-in');

  const code = await requestEmailCode(page, 'new@example.com');
  await page.getByLabel('6-digit code').fill(code === '123456' ? '654321' : '123456');
  await captureScreen(page, 'sign-in-wrong-code');
});

test('onboarding', async ({ page, phone }) => {
  await phone.openApp(await createSession());
  await page.getByLabel('Username').fill('ab');
  await captureScreen(page, 'onboarding-username');

  await completeUsernameStep(page);
  await completeAboutStep(page, phone, '2020-01-01');
  await captureScreen(page, 'onboarding-about');

  await completeAboutStep(page, phone);
  await page.getByRole('tab', { name: 'Pounds' }).click();
  await captureScreen(page, 'onboarding-body');

  await page.getByRole('tab', { name: 'Kilograms' }).click();
  await completeBodyStep(page);
  await captureScreen(page, 'onboarding-activity');

  await pressButton(page, 'Next');
  await page.getByLabel('Goal weight').fill('75');
  await captureScreen(page, 'onboarding-goal');
});
