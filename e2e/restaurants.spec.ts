import { createMember } from './support/members';
import {
  getNotifications,
  openAlertSettings,
  openMenuFromAlert,
  simulateVisit,
} from './support/restaurantSteps';
import { expect, test } from './support/test';

async function listItems(member, path) {
  return (await member.get(path)).body.items;
}

test(
  '9. A 4-minute stay at a chain fires one alert, which opens its menu',
  { tag: '@acceptance' },
  async ({ page, phone }) => {
    const member = await createMember();
    await phone.openApp(member);

    await simulateVisit(page, 'Chipotle', 4);
    await expect(getNotifications(page)).toHaveCount(1);
    await getNotifications(page).click();

    await expect(page.getByRole('heading', { name: 'Chipotle' })).toBeVisible();
    await expect(page.getByLabel('Search the menu')).toBeVisible();
    await expect
      .poll(() => listItems(member, '/restaurant-alerts'))
      .toMatchObject([{ chainId: 'chipotle' }]);
  },
);

test('the alert of a restaurant without a chain opens Menu scan', async ({ page, phone }) => {
  await phone.openApp(await createMember());

  await simulateVisit(page, 'Corner Bistro', 4);
  await getNotifications(page).click();

  await expect(page.getByRole('tab', { name: 'Menu scan', selected: true })).toBeVisible();
});

test('a 2-minute stay fires no alert', async ({ page, phone }) => {
  await phone.openApp(await createMember());

  await simulateVisit(page, 'Chipotle', 2);
  await simulateVisit(page, 'Corner Bistro', 4);

  await expect(getNotifications(page)).toHaveText([/Corner Bistro/]);
});

test('a second stay after a restart fires no alert', async ({ page, phone }) => {
  await phone.openApp(await createMember());
  await simulateVisit(page, 'Chipotle', 4);

  await page.reload();
  await simulateVisit(page, 'Chipotle', 4);
  await simulateVisit(page, 'Corner Bistro', 4);

  await expect(getNotifications(page)).toHaveText([/Corner Bistro/]);
});

test('a saved restaurant alerts with the menu of its chain', async ({ page, phone }) => {
  await phone.openApp(await createMember());
  await simulateVisit(page, 'Unlisted restaurant', 2);
  await openAlertSettings(page);
  await page.getByRole('button', { name: 'Save this restaurant' }).click();
  await page.getByLabel('Restaurant name').fill('taco');
  await page.getByRole('radio', { name: 'Taco Bell' }).click();
  await page.getByRole('button', { name: 'Save at my location' }).click();

  await simulateVisit(page, 'Unlisted restaurant', 4);
  await getNotifications(page).click();

  await expect(page.getByRole('heading', { name: 'Taco Bell' })).toBeVisible();
});

test('a menu item logged offline is stored after a restart and reconnection', async ({
  page,
  phone,
}) => {
  const member = await createMember();
  await phone.openApp(member);
  await openMenuFromAlert(page);
  await page.getByLabel('Search the menu').fill('chips');
  await phone.setAirplaneMode(true);

  await page
    .getByRole('button', { name: /^Log Chips/ })
    .first()
    .click();
  await page.reload();
  await phone.setAirplaneMode(false);

  await expect.poll(() => listItems(member, '/meals')).toMatchObject([{ method: 'restaurant' }]);
});
