import { captureScreen } from '../support/captureScreen';
import { createMember } from '../support/members';
import {
  getNotifications,
  openAlertSettings,
  openMenuFromAlert,
  simulateVisit,
} from '../support/restaurantSteps';
import { test } from '../support/test';

test('restaurant menu', async ({ page, phone }) => {
  await phone.openApp(await createMember({ plan: 'free' }));
  await simulateVisit(page, 'Chipotle', 4);
  await captureScreen(page, 'restaurant-notification');
  await getNotifications(page).click();
  await captureScreen(page, 'restaurant-menu');

  for (const index of [0, 1, 2])
    await page
      .getByRole('button', { name: /^Log .* kcal$/ })
      .nth(index)
      .click();
  await captureScreen(page, 'restaurant-menu-logged');
  await page.getByRole('switch', { name: 'Fits what is left today' }).click();
  await captureScreen(page, 'restaurant-menu-filtered');
  await page.getByLabel('Search the menu').fill('sushi');
  await captureScreen(page, 'restaurant-menu-empty');
});

test('restaurant alert setup and chain list', async ({ page, phone }) => {
  await phone.openApp(await createMember());
  await openAlertSettings(page);
  await captureScreen(page, 'restaurant-alerts-off');
  await phone.setPermissionAnswer('location', 'blocked');
  await page.getByRole('switch', { name: 'Alert me at restaurants' }).click();
  await captureScreen(page, 'restaurant-alerts-disclosure');
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen(page, 'restaurant-alerts-blocked');

  await page.getByRole('button', { name: 'Chain menus' }).click();
  await captureScreen(page, 'restaurant-chains');
  await page.getByLabel('Search chains').fill('bistro');
  await captureScreen(page, 'restaurant-chains-empty');
});

test('saved and muted restaurants', async ({ page, phone }) => {
  await phone.openApp(await createMember());
  await openMenuFromAlert(page);
  await page.getByRole('button', { name: 'Mute alerts for Chipotle' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await simulateVisit(page, 'Corner Bistro', 4);
  await page.getByRole('button', { name: 'Dismiss notification' }).click();
  await openAlertSettings(page);
  await page.getByRole('button', { name: 'Save this restaurant' }).click();
  await captureScreen(page, 'restaurant-save');

  await page.getByLabel('Restaurant name').fill('Taco Bell');
  await page.evaluate(() => globalThis.services.location.setServicesEnabled(false));
  await page.getByRole('button', { name: 'Save at my location' }).click();
  await captureScreen(page, 'restaurant-save-error');
  await page.evaluate(() => globalThis.services.location.setServicesEnabled(true));
  await page.getByRole('button', { name: 'Save at my location' }).click();
  await captureScreen(page, 'restaurant-alerts-on');
});
