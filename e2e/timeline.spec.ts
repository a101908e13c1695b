import { listItems, openTab, postMeal, postWeighIn, pressButton } from './support/logs';
import { createMember, getTimeDaysAgo, logDailyWeights } from './support/members';
import { expect, test } from './support/test';

test(
  '12. a deleted weigh-in leaves the forecast and the chart',
  { tag: '@acceptance' },
  async ({ page, phone }) => {
    const member = await createMember({ weightKg: 80 });
    await postWeighIn(member, 80, { takenAt: getTimeDaysAgo(2) });
    await postWeighIn(member, 90, { takenAt: getTimeDaysAgo(1) });
    await phone.openApp(member);
    const chart = page.getByRole('img', { name: 'Forecast chart' });
    await expect(page.getByText('Trend 80.9 kg')).toBeVisible();
    await expect(chart).toContainText('90');

    await openTab(page, 'Timeline');
    await pressButton(page, /90\.0 kg/);
    await pressButton(page, 'Delete');
    await openTab(page, 'Home');

    await expect(page.getByText('Trend 80.0 kg')).toBeVisible();
    await expect(chart).not.toContainText('90');
  },
);

test('an edited weigh-in is stored with its new value', async ({ page, phone }) => {
  const member = await createMember();
  await phone.openApp(member);
  await openTab(page, 'Timeline');

  await pressButton(page, /^Weigh-in/);
  await pressButton(page, 'Edit');
  await page.getByLabel('Weight in kg').fill('79,45');
  await pressButton(page, 'Save weight');

  await expect(page.getByRole('button', { name: /^Weigh-in/ })).toContainText('79.45 kg');
  await expect.poll(() => listItems(member, '/weigh-ins')).toMatchObject([{ weightKg: 79.45 }]);
});

test('a meal from another phone appears at the next foreground', async ({ page, phone }) => {
  const member = await createMember();
  await phone.openApp(member);
  await openTab(page, 'Timeline');
  await page.getByText('No meals').waitFor();

  await postMeal(member, 'Lentil soup', 410);
  await phone.resumeApp();

  await expect(page.getByRole('button', { name: 'Lentil soup' })).toBeVisible();
});

test('scrolling reaches the oldest day with only nearby rows mounted', async ({ page, phone }) => {
  const member = await createMember();
  await logDailyWeights(member, 60, (daysAgo) => 80 + daysAgo / 10);
  await phone.openApp(member);
  await openTab(page, 'Timeline');
  const rows = page.getByRole('button', { name: /^Weigh-in/ });
  await rows.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(rows.filter({ hasText: '86.0' })).toBeVisible({ timeout: 500 });
  }).toPass();

  expect(await rows.count()).toBeLessThan(30);
});

test("a week's average intake counts only complete days", async ({ page, phone }) => {
  const member = await createMember();
  const kcalByDate = {
    '2024-03-04': 1800,
    '2024-03-05': 2000,
    '2024-03-07': 2500,
    '2024-03-08': 600,
  };
  for (const [date, kcal] of Object.entries(kcalByDate)) {
    await postMeal(member, 'Meals', kcal, { eatenAt: `${date}T12:00:00Z` });
  }
  await phone.openApp(member);

  await openTab(page, 'Timeline');
  await openTab(page, 'Weeks');

  await expect(page.getByText('3 complete days').locator('..')).toContainText('2,100 kcal');
});

test.describe('in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('a dinner in Berlin keeps its date and time', async ({ page, phone }) => {
    const member = await createMember({ timeZone: 'Europe/Berlin' });
    await postMeal(member, 'Schnitzel', 800, { eatenAt: '2024-03-04T20:00:00+01:00' });
    await phone.openApp(member);

    await openTab(page, 'Timeline');
    await pressButton(page, /Schnitzel/);

    await expect(page.getByRole('dialog')).toContainText('4 Mar 2024, 20:00');
  });
});
