import { captureScreen } from '../support/captureScreen';
import {
  buildPhoneNumber,
  enterPhoneCode,
  openCheckIns,
  requestPhoneCode,
} from '../support/checkInSteps';
import { createMember, devConsole } from '../support/members';
import { test } from '../support/test';

test('check-ins', async ({ page, phone }) => {
  const phoneNumber = buildPhoneNumber();
  await phone.openApp(await createMember());
  await openCheckIns(page);
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await captureScreen(page, 'check-ins-new');

  await requestPhoneCode(page, phoneNumber);
  await captureScreen(page, 'check-ins-code');

  await enterPhoneCode(page, phoneNumber);
  await page.getByText('Number confirmed').first().waitFor({ state: 'hidden' });
  await captureScreen(page, 'check-ins-active');

  await devConsole.post(`/phones/${phoneNumber}/messages`, { text: 'STOP' });
  await phone.resumeApp();
  await page.getByText('This number has opted out').waitFor();
  await captureScreen(page, 'check-ins-opted-out');
});

test('check-ins with no telephony', async ({ page, phone }) => {
  await page.route('**/home', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), capabilities: { hasTelephony: false } },
    });
  });
  await phone.openApp(await createMember());
  await openCheckIns(page);
  await page.getByText("Check-ins aren't available").waitFor();
  await captureScreen(page, 'check-ins-unavailable');
});
