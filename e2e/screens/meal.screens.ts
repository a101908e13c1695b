import { captureScreen } from '../support/captureScreen';
import { createConsentingMember, createMealSheet, logMeal, TYPED_MEAL } from '../support/mealSheet';
import { createMember, devConsole } from '../support/members';
import { test } from '../support/test';

test('meal by chat', async ({ page, phone }) => {
  const member = await createMember({ plan: 'free' });
  await logMeal(member, ['Turkey sandwich', 'Apple'], 1);
  await phone.openApp(member);
  const sheet = createMealSheet(page);
  await sheet.open();
  await captureScreen(page, 'meal-chat');
  await sheet.submitText(TYPED_MEAL);
  await page.getByRole('button', { name: 'Add item' }).waitFor();
  await captureScreen(page, 'meal-items');
  await sheet.pressButton(/^Egg/);
  await captureScreen(page, 'meal-item');
  await sheet.pressButton('Swap food');
  await captureScreen(page, 'meal-search');
  await sheet.pressButton('Back');
  await sheet.selectMethod('Chat');
  await sheet.submitText('a banana and zorblax');
  await sheet.pressButton('Change time');
  await captureScreen(page, 'meal-unmatched');
});

test('meal by photo', async ({ page, phone }) => {
  const member = await createMember();
  for (const daysAgo of [1, 2, 3]) await logMeal(member, ['Oatmeal', 'Latte'], daysAgo);
  await phone.openApp(member);
  const sheet = createMealSheet(page);
  await sheet.open();
  await sheet.selectMethod('Photo');
  await captureScreen(page, 'meal-photo');
  await sheet.pressButton('Take photo');
  await captureScreen(page, 'meal-consent');
  await sheet.pressButton('Continue without AI');
  await captureScreen(page, 'meal-photo-description');
  await sheet.pressButton('Let AI recognise it');
  await sheet.pressButton('Allow AI estimates');
  await page.getByText('Grilled salmon').waitFor();
  await captureScreen(page, 'meal-photo-items');
});

test('meal by menu scan and voice', async ({ page, phone }) => {
  await phone.openApp(await createConsentingMember());
  const sheet = createMealSheet(page);
  await sheet.open();
  await sheet.selectMethod('Voice');
  await captureScreen(page, 'meal-voice');
  await sheet.selectMethod('Menu scan');
  await captureScreen(page, 'meal-menu');
  await sheet.pressButton('Scan menu');
  await page.getByRole('checkbox', { name: 'Caesar salad' }).click();
  await captureScreen(page, 'meal-menu-dishes');
});

test('meal estimate states', async ({ page, phone }) => {
  await phone.openApp(await createConsentingMember());
  const sheet = createMealSheet(page);
  await sheet.open();
  await sheet.selectMethod('Photo');
  await devConsole.post('/language-model/scripts', { status: 503 });
  await sheet.pressButton('Take photo');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'meal-failed');
  await devConsole.post('/language-model/scripts', { delayMs: 19_000 });
  await sheet.pressButton('Retry');
  await captureScreen(page, 'meal-estimating');
  await sheet.selectMethod('Chat');
  await phone.setAirplaneMode(true);
  await sheet.submitText(TYPED_MEAL);
  await captureScreen(page, 'meal-offline');
});

test('meal at the limit with permissions denied', async ({ page, phone }) => {
  const member = await createMember({ plan: 'free' });
  for (const name of ['Oatmeal', 'Lentil soup', 'Chicken curry']) await logMeal(member, [name], 1);
  await phone.openApp(member);
  const sheet = createMealSheet(page);
  await sheet.open();
  await captureScreen(page, 'meal-limit');
  await phone.setPermissionAnswer('camera', 'blocked');
  await sheet.selectMethod('Photo');
  await captureScreen(page, 'meal-camera-denied');
});
