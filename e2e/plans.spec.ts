import { millisecondsInWeek } from 'date-fns/constants';
import { exhaustQuota, listItems, logWeight, openTab, pressButton } from './support/logs';
import { createMealSheet } from './support/mealSheet';
import { createMember, createSession } from './support/members';
import { expect, test } from './support/test';

async function saveTypedMeal(page, text) {
  const sheet = createMealSheet(page);
  await sheet.open();
  await sheet.submitText(text);
  await sheet.pressButton('Save meal');
}

async function openAppAtLimit(phone) {
  const member = await createMember({ plan: 'free' });
  await exhaustQuota(member);
  await phone.openApp(member);
  return member;
}

test(
  '4. a fourth log opens the Paywall, and saves after the reset',
  { tag: '@acceptance' },
  async ({ page, phone }) => {
    const member = await openAppAtLimit(phone);

    await saveTypedMeal(page, 'a banana');

    await expect(page.getByText('Log without limits')).toBeVisible();
    await page.reload();
    await openTab(page, 'Timeline');
    await expect(page.getByText('No meals')).toBeVisible();
    expect(await listItems(member, '/meals')).toEqual([]);

    await phone.advanceTime(millisecondsInWeek);
    await openTab(page, 'Home');
    await saveTypedMeal(page, 'an apple');

    const laterSession = await createSession(member.email);
    await expect
      .poll(() => listItems(laterSession, '/meals'))
      .toMatchObject([{ text: 'an apple' }]);
  },
);

test(
  '5. a Pro account saves ten meals and shows no counter',
  { tag: '@acceptance' },
  async ({ page, phone }) => {
    test.slow();
    const member = await createMember({ plan: 'pro' });
    await phone.openApp(member);

    for (let index = 0; index < 10; index++) {
      await saveTypedMeal(page, 'a banana');
      await expect(page.getByRole('dialog')).toHaveCount(0);
    }

    await expect.poll(() => listItems(member, '/meals')).toHaveLength(10);
    await expect(page.getByText(/free logs?/)).toHaveCount(0);
  },
);

test('a purchase leads back to the unsaved meal', async ({ page, phone }) => {
  const member = await openAppAtLimit(phone);
  await saveTypedMeal(page, 'a banana');

  await pressButton(page, /^Get Pro for/);
  await pressButton(page, 'Save meal');

  await expect.poll(() => listItems(member, '/meals')).toMatchObject([{ text: 'a banana' }]);
});

test('an offline log that is refused for quota is stored after a purchase', async ({
  page,
  phone,
}) => {
  const member = await createMember({ plan: 'free' });
  await phone.openApp(member);
  await page.getByText(/free logs/).waitFor();
  await phone.setAirplaneMode(true);
  await logWeight(page, '80.4');
  await exhaustQuota(member);
  await phone.setAirplaneMode(false);

  await pressButton(page, /1 log needs attention/);
  await pressButton(page, 'Get Pro');
  await pressButton(page, /^Get Pro for/);

  await expect
    .poll(() => listItems(member, '/weigh-ins'))
    .toContainEqual(expect.objectContaining({ weightKg: 80.4 }));
});
