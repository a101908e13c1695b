import { captureScreen } from '../support/captureScreen';
import { openTab, postMeal, pressButton } from '../support/logs';
import { createMember } from '../support/members';
import { expect, test } from '../support/test';

test('paywall', async ({ page, phone }) => {
  const member = await createMember({ plan: 'free' });
  for (const name of ['Oatmeal', 'Soup', 'Pasta']) await postMeal(member, name, 400);
  await phone.openApp(member);
  await openTab(page, 'Timeline');
  await page.getByRole('button', { name: 'Oatmeal' }).click();
  await pressButton(page, 'Log again');
  await captureScreen(page, 'paywall');

  for (const outcome of ['cancelled', 'failed']) {
    await phone.setDevSetting('billing.outcome', outcome);
    await page.getByRole('button', { name: 'Get Pro for' }).click();
    await captureScreen(page, `paywall-${outcome}`);
  }

  // The unanswered request keeps the purchase pending until every variant is captured.
  await page.route('**/subscription', () => {});
  await phone.setDevSetting('billing.outcome', 'slow');
  await page.getByRole('button', { name: 'Get Pro for' }).click();
  await expect(page.getByText('The store is slow')).toBeVisible();
  await captureScreen(page, 'paywall-slow');
});
