import { createApiClient } from '../../server/test/support/api-client';
import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/captureScreen';
import { logWeight, openTab, postMeal, postWeighIn, pressButton } from '../support/logs';
import { createConsentingMember, createMealSheet, TYPED_MEAL } from '../support/mealSheet';
import { createMember, createSession, devConsole, getTimeDaysAgo } from '../support/members';
import { expect, test } from '../support/test';

const HISTORY_DAYS = 42;
const MEAL_DAYS = 20;

const BREAKFAST_ITEMS = [
  {
    name: 'Egg, boiled',
    portion: 'large',
    quantity: 2,
    kcal: 143,
    proteinG: 12,
    carbsG: 1,
    fatG: 10,
  },
  { name: 'Toast, whole wheat', portion: 'slice', kcal: 92, proteinG: 4, carbsG: 16, fatG: 1 },
  { name: 'Latte', portion: 'fl oz', quantity: 12, kcal: 155, proteinG: 10, carbsG: 16, fatG: 6 },
];

const getInstant = (daysAgo, time) => `${getTimeDaysAgo(daysAgo).slice(0, 10)}T${time}:00Z`;
const rewindServer = (dayCount) => devConsole.put('/clock', { offsetMs: -dayCount * 86_400_000 });

async function logMeals(member, daysAgo) {
  await postMeal(member, '', 0, { items: BREAKFAST_ITEMS, eatenAt: getInstant(daysAgo, '08:10') });
  if (daysAgo % 9 === 2) return;
  await postMeal(member, 'Chicken burrito bowl', 920, {
    method: 'restaurant',
    eatenAt: getInstant(daysAgo, '12:45'),
  });
  if (daysAgo === 0) return;
  await postMeal(member, 'Salmon with rice', 620 + (daysAgo % 4) * 130, {
    method: 'voice',
    eatenAt: getInstant(daysAgo, '19:20'),
  });
}

/** Replays six weeks of use on the server's clock, so that it stores a forecast each day. */
async function createMemberWithHistory() {
  await rewindServer(HISTORY_DAYS);
  const member = await createMember({ weightKg: 84.5, targetWeightKg: 78 });
  let { tokens } = member;
  for (let daysAgo = HISTORY_DAYS - 1; daysAgo >= 0; daysAgo--) {
    await rewindServer(daysAgo);
    tokens = (await member.post('/auth/refresh', { refreshToken: tokens.refreshToken })).body;
    const client = createApiClient(API_URL, tokens.accessToken);
    const weightKg = Number((81.4 + 0.07 * daysAgo + 0.35 * Math.sin(daysAgo ** 2)).toFixed(1));
    await postWeighIn(client, weightKg, { takenAt: getInstant(daysAgo, '07:02') });
    if (daysAgo < MEAL_DAYS) await logMeals(client, daysAgo);
    await client.get('/home');
  }
  return createSession(member.email);
}

test('timeline with history', async ({ page, phone }) => {
  await phone.openApp(await createMemberWithHistory());
  await openTab(page, 'Timeline');
  await expect(page.getByText('Yesterday')).toBeVisible();
  await captureScreen(page, 'timeline-days');

  await page.getByRole('button', { name: 'Looks incomplete' }).first().click();
  await captureScreen(page, 'timeline-day');
  await pressButton(page, 'Close');
  await page.getByRole('button', { name: 'Egg' }).first().click();
  await captureScreen(page, 'timeline-meal');
  await pressButton(page, 'Close');
  await page.getByRole('button', { name: 'Weigh-in 7:02' }).first().click();
  await captureScreen(page, 'timeline-weigh-in');
  await pressButton(page, 'Close');

  await openTab(page, 'Weeks');
  await expect(page.getByText('Last week')).toBeVisible();
  await captureScreen(page, 'timeline-weeks');
  await openTab(page, 'Forecasts');
  await expect(page.getByText('Average miss')).toBeVisible();
  await captureScreen(page, 'timeline-forecasts');
  await openTab(page, '12 weeks');
  await captureScreen(page, 'timeline-forecasts-not-due');
});

test('timeline with a refused log', async ({ page, phone }) => {
  const member = await createMember({ plan: 'free', unit: 'lb' });
  await postMeal(member, 'Turkey sandwich', 520);
  await phone.openApp(member);
  await openTab(page, 'Timeline');
  await page.getByRole('button', { name: 'Turkey sandwich' }).click();
  await phone.setAirplaneMode(true);
  await pressButton(page, 'Log again');
  await expect(page.getByText('Logged again')).toHaveCount(0);
  await openTab(page, 'Weeks');
  await captureScreen(page, 'timeline-offline');
  await openTab(page, 'Days');
  await openTab(page, 'Home');
  await captureScreen(page, 'home-unsynced');

  await postWeighIn(member, 79.9);
  await postWeighIn(member, 79.8);
  await phone.setAirplaneMode(false);
  await page.getByRole('button', { name: '1 log needs attention' }).click();
  await captureScreen(page, 'timeline-failed');
});

test('timeline with pending logs', async ({ page, phone }) => {
  const member = await createConsentingMember();
  const sheet = createMealSheet(page);
  await postMeal(member, 'Oatmeal and coffee', 455, { method: 'checkin', status: 'draft' });
  await member.post('/health-sync', {
    weighIns: [{ externalId: 'scale-1', weightKg: 75, takenAt: getTimeDaysAgo(0) }],
  });
  await phone.openApp(member);
  await pressButton(page, 'Close');
  await phone.setAirplaneMode(true);
  await logWeight(page, '79.8');
  await sheet.open();
  await sheet.submitText(TYPED_MEAL);
  await sheet.pressButton('Save for later');
  await expect(sheet.locator).toBeHidden();
  await sheet.open();
  await sheet.selectMethod('Photo');
  await sheet.pressButton('Take photo');
  await sheet.pressButton('Save for later');

  await openTab(page, 'Timeline');
  await expect(page.getByText('Kept until')).toHaveCount(0);
  await captureScreen(page, 'timeline-pending');
  await pressButton(page, /Needs connection/);
  await phone.setAirplaneMode(false);
  await expect(page.getByRole('dialog')).toContainText('Grilled salmon');
  await captureScreen(page, 'timeline-draft');
});

test('empty timeline', async ({ page, phone }) => {
  const member = await createMember();
  await member.delete(`/weigh-ins/${(await member.get('/weigh-ins')).body.items[0].id}`);
  await phone.openApp(member);
  await openTab(page, 'Timeline');
  await captureScreen(page, 'timeline-days-empty');
  await openTab(page, 'Forecasts');
  await captureScreen(page, 'timeline-forecasts-empty');
});
