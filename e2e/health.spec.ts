import { connectHealth, openTab, pressDevControls, sendScaleReading } from './support/healthSteps';
import { createMember, logDailyWeights } from './support/members';
import { pressButton } from './support/onboardingSteps';
import { expect, test } from './support/test';

async function getForecastPoints(member) {
  return (await member.get('/home')).body.forecast.points;
}

async function openConnectedApp(page, phone) {
  const member = await createMember();
  await logDailyWeights(member, 5, () => 80);
  await phone.openApp(member);
  await connectHealth(page);
  return member;
}

test(
  '6. a synced 75 kg on a trend of 80 opens the review, and counts only after Accept',
  { tag: '@acceptance' },
  async ({ page, phone }) => {
    const member = await openConnectedApp(page, phone);
    const initialPoints = await getForecastPoints(member);

    await sendScaleReading(page, 75);

    const review = page.getByRole('dialog', { name: 'Is this right?' });
    await expect(review).toContainText('75.0 kg');
    await expect(review).toContainText('Expected 78.0–82.0 kg');
    expect(await getForecastPoints(member)).toEqual(initialPoints);

    await pressButton(page, 'Accept');

    await expect(review).toBeHidden();
    expect(await getForecastPoints(member)).not.toEqual(initialPoints);
  },
);

test(
  '10. a running workout shows as Outdoor run with its source icon',
  { tag: '@acceptance' },
  async ({ page, phone }) => {
    await openConnectedApp(page, phone);

    await pressDevControls(page, 'Send a run');

    await expect(page.getByText('Outdoor run')).toBeVisible();
    await expect(page.getByRole('img', { name: 'Strava' })).toBeVisible();
  },
);

test('a dismissed review stays reachable from Home after a restart', async ({ page, phone }) => {
  await openConnectedApp(page, phone);
  await sendScaleReading(page, 75);
  await pressButton(page, 'Close');

  await page.reload();
  await page.getByRole('button', { name: '1 weigh-in to review' }).click();

  await expect(page.getByRole('dialog')).toContainText('75.0 kg');
});

test('a week of flags is one list that is ignored at once', async ({ page, phone }) => {
  const member = await openConnectedApp(page, phone);
  await sendScaleReading(page, 62, 'Send a week of weigh-ins');

  await pressButton(page, 'Ignore all');
  await pressButton(page, 'Ignore');

  await expect(page.getByText('7 weigh-ins ignored').first()).toBeVisible();
  expect((await member.get('/weigh-in-reviews')).body.items).toEqual([]);
});

test('steps recorded offline sync when the connection returns', async ({ page, phone }) => {
  await openConnectedApp(page, phone);
  await phone.setAirplaneMode(true);
  await pressDevControls(page, 'Send steps');
  await expect(page.getByText('Sync paused')).toBeVisible();

  await phone.setAirplaneMode(false);

  await expect(page.getByText('5,014 steps')).toBeVisible();
});

test('a dismissed review stays reachable from Timeline', async ({ page, phone }) => {
  await openConnectedApp(page, phone);
  await sendScaleReading(page, 75);
  await pressButton(page, 'Close');

  await openTab(page, 'Timeline');
  await page.getByRole('button', { name: /75\.0/ }).click();

  await expect(page.getByRole('dialog', { name: 'Is this right?' })).toBeVisible();
});
