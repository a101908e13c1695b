import { createConsentingMember, createMealSheet, logMeal, TYPED_MEAL } from './support/mealSheet';
import { createMember } from './support/members';
import { expect, test } from './support/test';

async function openSheet(page, phone, member) {
  await phone.openApp(member);
  const sheet = createMealSheet(page);
  await sheet.open();
  return sheet;
}

function expectStoredMeals(member) {
  return expect.poll(async () => (await member.get('/meals')).body.items);
}

test(
  '7. a photo meal with an edited item shows its total in the Timeline',
  { tag: '@acceptance' },
  async ({ page, phone }) => {
    const sheet = await openSheet(page, phone, await createMember());
    await sheet.selectMethod('Photo');
    await sheet.pressButton('Take photo');
    await sheet.pressButton('Allow AI estimates');

    for (const [name, kcal] of [
      [/^Grilled salmon/, '500'],
      [/^White rice/, '250'],
      [/^Steamed broccoli/, '27'],
    ]) {
      await sheet.pressButton(name);
      await sheet.locator.getByLabel('Calories').fill(kcal);
      await sheet.pressButton('Done');
    }
    await sheet.save();
    await page.getByRole('tab', { name: 'Timeline' }).click();

    const row = page.getByRole('button', { name: /Grilled salmon/ });
    await expect(row).not.toContainText('Not synced');
    await expect(row).toContainText('777 kcal');
  },
);

test('a typed three-item meal takes three taps', async ({ page, phone }) => {
  const member = await createMember();
  const sheet = await openSheet(page, phone, member);

  await expect(sheet.locator.getByLabel('What did you eat?')).toBeFocused();
  await sheet.submitText(TYPED_MEAL);
  await sheet.save();

  const matchedItem = { kcal: expect.any(Number) };
  await expectStoredMeals(member).toMatchObject([
    { method: 'chat', items: [matchedItem, matchedItem, matchedItem] },
  ]);
});

test('a photo takes three taps once Photo is the last-used method', async ({ page, phone }) => {
  const member = await createConsentingMember();
  const sheet = await openSheet(page, phone, member);
  await sheet.selectMethod('Photo');
  await sheet.pressButton('Take photo');
  await sheet.save();

  await sheet.open();
  await sheet.pressButton('Take photo');
  await sheet.save();

  const photoMeal = { method: 'photo', photoUrl: expect.stringMatching(/^\/media\//) };
  await expectStoredMeals(member).toMatchObject([photoMeal, photoMeal]);
});

test('a meal is repeated offline in three taps, as an independent copy', async ({
  page,
  phone,
}) => {
  const member = await createMember();
  const { body: original } = await logMeal(member, ['Porridge'], 5);
  const sheet = await openSheet(page, phone, member);
  await expect(sheet.locator.getByText('Porridge')).toBeVisible();
  await phone.setAirplaneMode(true);

  await sheet.pressButton(/^Porridge/);
  await sheet.save();
  await phone.setAirplaneMode(false);

  await expectStoredMeals(member).toMatchObject([
    { items: [{ name: 'Porridge', kcal: 166 }] },
    original,
  ]);
});

test('a spoken meal is saved with its transcript', async ({ page, phone }) => {
  const member = await createMember();
  const sheet = await openSheet(page, phone, member);

  await sheet.selectMethod('Voice');
  await sheet.pressButton('Start listening');
  await sheet.save();

  await expectStoredMeals(member).toMatchObject([
    { method: 'voice', text: expect.stringContaining('turkey sandwich') },
  ]);
});

test('a menu is read by OCR without consent, and only the chosen dish is saved', async ({
  page,
  phone,
}) => {
  const member = await createMember();
  const sheet = await openSheet(page, phone, member);
  await sheet.selectMethod('Menu scan');
  await sheet.pressButton('Scan menu');
  await sheet.pressButton('Continue without AI');

  await sheet.locator.getByRole('checkbox', { name: 'Cheeseburger' }).click();
  await sheet.save();

  await expectStoredMeals(member).toMatchObject([
    { method: 'menu', items: [{ name: 'Cheeseburger' }] },
  ]);
});

test('"650 kcal" is saved with unknown macros', async ({ page, phone }) => {
  const member = await createMember();
  const sheet = await openSheet(page, phone, member);

  await sheet.submitText('650 kcal');
  await sheet.save();

  await expectStoredMeals(member).toMatchObject([
    { totalKcal: 650, items: [{ proteinG: null, carbsG: null, fatG: null }] },
  ]);
});

test('a correction is used the next time that the food is typed', async ({ page, phone }) => {
  const sheet = await openSheet(page, phone, await createMember());
  await sheet.submitText('banana');
  await sheet.pressButton(/^Banana/);
  await sheet.locator.getByLabel('Calories').fill('333');
  await sheet.pressButton('Done');
  await Promise.all([page.waitForResponse('**/foods/corrections'), sheet.save()]);

  await sheet.open();
  await sheet.submitText('banana');

  await expect(sheet.totals).toContainText('333 kcal');
});
