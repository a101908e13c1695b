import { captureScreen } from '../support/captureScreen';
import { connectHealth, openTab, pressDevControls, sendScaleReading } from '../support/healthSteps';
import { createMember, createSession } from '../support/members';
import { completeOnboarding, pressButton } from '../support/onboardingSteps';
import { test } from '../support/test';

test('permissions', async ({ page, phone }) => {
  await phone.openApp(await createSession());
  await completeOnboarding(page, phone);
  await phone.setPermissionAnswer('location', 'blocked');
  await page.getByText('Log a meal with a photo').waitFor();
  for (const step of ['camera', 'microphone', 'health', 'notifications', 'location']) {
    await captureScreen(page, `permissions-${step}`);
    await pressButton(page, 'Continue');
  }
  await captureScreen(page, 'permissions-blocked');
});

test('fitness without data', async ({ page, phone }) => {
  await phone.openApp(await createMember());
  await openTab(page, 'Fitness');
  await pressDevControls(page, 'Uninstall Health Connect');
  await captureScreen(page, 'fitness-missing');
  await pressButton(page, 'Get Health Connect');
  await phone.resumeApp();
  await captureScreen(page, 'fitness-disconnected');
  await phone.setPermissionAnswer('health', 'denied');
  await pressButton(page, 'Connect');
  await captureScreen(page, 'fitness-denied');
  await phone.setPermissionAnswer('health', 'granted');
  await page.evaluate(() => {
    let readCount = 0;
    globalThis.services.health.readRecords = () =>
      new Promise((resolve) => ++readCount < 20 && resolve({}));
  });
  await pressButton(page, 'Ask me again');
  await captureScreen(page, 'fitness-importing');
});

test('fitness and connections', async ({ page, phone }) => {
  await phone.openApp(await createMember());
  await connectHealth(page);
  await captureScreen(page, 'fitness-no-activity');
  await pressDevControls(page, 'Send steps', 'Send a week of workouts');
  await page.getByText('Outdoor run').waitFor();
  await captureScreen(page, 'fitness');
  await phone.setAirplaneMode(true);
  await phone.resumeApp();
  await captureScreen(page, 'fitness-offline');
  await phone.setAirplaneMode(false);
  await pressDevControls(page, 'Allow weight only');
  await page.getByText("Some activity isn't shared").click();
  await captureScreen(page, 'connections');
});

test('weigh-in review', async ({ page, phone }) => {
  await phone.openApp(await createMember());
  await connectHealth(page);
  await openTab(page, 'Home');
  await sendScaleReading(page, 75);
  await page.getByText('Is this right?').waitFor();
  await captureScreen(page, 'review');
  await pressButton(page, 'Edit');
  await page.getByLabel('Correct weight').fill('79.5');
  await captureScreen(page, 'review-edit');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');
  await captureScreen(page, 'review-notice');
  await sendScaleReading(page, 62, 'Send a week of weigh-ins');
  await page.getByText('Are these yours?').waitFor();
  await captureScreen(page, 'review-list');
});
