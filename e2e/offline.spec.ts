import { listItems, logWeight, openTab, postMeal, postWeighIn, pressButton } from './support/logs';
import { createMealSheet, TYPED_MEAL } from './support/mealSheet';
import { createMember, getTimeDaysAgo } from './support/members';
import { requestEmailCode } from './support/onboardingSteps';
import { expect, test } from './support/test';

/** Opens the app, waits until Home and Timeline are cached on the phone, and disconnects. */
async function openAppAndDisconnect(page, phone, member) {
  await phone.openApp(member);
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('"/timeline"')),
  );
  await phone.setAirplaneMode(true);
}

async function signIn(page, { email }) {
  const code = await requestEmailCode(page, email);
  await page.locator('[autocomplete="one-time-code"]').fill(code);
}

test(
  '8. a weight logged offline shows at once, then syncs and gives a forecast',
  { tag: '@acceptance' },
  async ({ page, phone }) => {
    const member = await createMember();
    await openAppAndDisconnect(page, phone, member);

    await logWeight(page, '79.4');
    await openTab(page, 'Timeline');

    const row = page.getByRole('button', { name: /Weigh-in.*79\.4 kg/ });
    await expect(row).toContainText('Not synced yet');
    await phone.setAirplaneMode(false);
    await expect(row).toContainText('Typed in');
    await openTab(page, 'Home');
    await expect(page.getByRole('img', { name: 'Forecast chart' })).toBeVisible();
  },
);

test('a cold start offline shows the cached Home and Timeline, and logging works', async ({
  page,
  phone,
}) => {
  const member = await createMember();
  await postWeighIn(member, 80.6, { takenAt: getTimeDaysAgo(3) });
  await openAppAndDisconnect(page, phone, member);

  await page.reload();

  await expect(page.getByText(/Updated \d/)).toBeVisible();
  await logWeight(page, '80.2');
  await openTab(page, 'Timeline');
  await expect(page.getByRole('button', { name: /^Weigh-in/ })).toHaveCount(3);
});

test('three queued logs are each uploaded once after the session expires', async ({
  page,
  phone,
}) => {
  const member = await createMember({ plan: 'free' });
  await openAppAndDisconnect(page, phone, member);
  for (const weight of ['80.1', '80.2', '80.3']) await logWeight(page, weight);
  await member.post('/auth/logout');
  const uploadedWeights = [];
  page.on('response', (response) => {
    if (response.status() === 201) uploadedWeights.push(response.request().postDataJSON().weightKg);
  });

  await phone.setAirplaneMode(false);
  await signIn(page, member);

  await expect(page.getByRole('img', { name: 'Forecast chart' })).toBeVisible();
  await expect.poll(() => uploadedWeights).toEqual([80.1, 80.2, 80.3]);
});

test("the next member neither sees nor uploads the previous member's queue", async ({
  page,
  phone,
}) => {
  const [member, nextMember] = [await createMember(), await createMember({ weightKg: 95 })];
  await openAppAndDisconnect(page, phone, member);
  await logWeight(page, '80.1');
  await member.post('/auth/logout');
  await phone.setAirplaneMode(false);

  await signIn(page, nextMember);
  await openTab(page, 'Timeline');

  await expect(page.getByRole('button', { name: /^Weigh-in/ })).toHaveText([/95\.0/]);
  expect(await listItems(nextMember, '/weigh-ins')).toHaveLength(1);
});

test('a meal typed offline is estimated later and saved only once confirmed', async ({
  page,
  phone,
}) => {
  const member = await createMember();
  const sheet = createMealSheet(page);
  await openAppAndDisconnect(page, phone, member);
  await sheet.open();
  await sheet.submitText(TYPED_MEAL);
  await sheet.pressButton('Save for later');
  await openTab(page, 'Timeline');
  await expect(page.getByRole('button', { name: TYPED_MEAL })).toContainText(
    'Waiting for estimate',
  );

  await phone.setAirplaneMode(false);
  await pressButton(page, /Draft, not counted yet/);
  expect(await listItems(member, '/meals')).toMatchObject([
    { status: 'draft', items: [{}, {}, {}] },
  ]);
  await pressButton(page, 'Finish meal');
  await pressButton(page, 'Save meal');

  await expect.poll(() => listItems(member, '/meals')).toMatchObject([{ status: 'saved' }]);
});

test('a photo taken offline survives a restart and is uploaded', async ({ page, phone }) => {
  const member = await createMember();
  const sheet = createMealSheet(page);
  await member.patch('/me', { hasModelConsent: true });
  await openAppAndDisconnect(page, phone, member);
  await sheet.open();
  await sheet.selectMethod('Photo');
  await sheet.pressButton('Take photo');
  await sheet.pressButton('Save for later');
  await expect(sheet.locator).toBeHidden();

  await page.reload();
  await openTab(page, 'Timeline');
  await expect(page.getByRole('button', { name: /^Meal/ })).toContainText('Needs connection');
  await phone.setAirplaneMode(false);

  await expect
    .poll(() => listItems(member, '/meals'))
    .toMatchObject([{ photoUrl: expect.stringContaining('/media/') }]);
});

test('a past breakfast repeated offline is an independent copy', async ({ page, phone }) => {
  const member = await createMember();
  const breakfast = await postMeal(member, 'Porridge', 321, { eatenAt: getTimeDaysAgo(6) });
  await openAppAndDisconnect(page, phone, member);
  await openTab(page, 'Timeline');
  await pressButton(page, /Porridge/);
  await pressButton(page, 'Log again');

  await member.delete(`/meals/${breakfast.id}`);
  await phone.setAirplaneMode(false);

  await expect
    .poll(() => listItems(member, '/meals'))
    .toMatchObject([{ totalKcal: 321, status: 'saved' }]);
});
