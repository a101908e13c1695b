import { randomUUID } from 'node:crypto';
import { buildMeal, buildMealItem } from '../../server/test/support/builders';
import { captureScreen } from '../support/captureScreen';
import { createMember, getTimeDaysAgo, logDailyWeights } from '../support/members';
import { pressButton } from '../support/onboardingSteps';
import { test } from '../support/test';

/** A member who weighs 80 kg today, after dayCount days at kgPerWeek with scale noise. */
async function createMemberWithPace(kgPerWeek, onboarding = {}, dayCount = 60) {
  const member = await createMember(onboarding);
  await logDailyWeights(
    member,
    dayCount,
    (daysAgo) => 80 - (kgPerWeek * daysAgo) / 7 + 0.45 * Math.sin(daysAgo ** 2),
  );
  return member;
}

async function openHome(page, phone, member) {
  await phone.openApp(member);
  await page.getByText('Log meal').waitFor();
}

const MEMBERS_BY_STATE = {
  empty: () => createMember({ plan: 'free', unit: 'lb' }),
  'starting-out': () => createMemberWithPace(-0.6, {}, 5),
  behind: () => createMemberWithPace(-0.3, { targetDate: getTimeDaysAgo(-70).slice(0, 10) }),
  'not-on-track': () => createMemberWithPace(0.2),
  gaining: () => createMemberWithPace(0.25, { targetWeightKg: 84, unit: 'lb' }),
  maintaining: () => createMemberWithPace(0, { isMaintenance: true }),
};

for (const [state, createMemberInState] of Object.entries(MEMBERS_BY_STATE)) {
  test(`Home, ${state}`, async ({ page, phone }) => {
    await openHome(page, phone, await createMemberInState());
    await captureScreen(page, `home-${state}`);
  });
}

test('Home, goal reached', async ({ page, phone }) => {
  const member = await createMember({ targetWeightKg: 78.5 });
  await logDailyWeights(
    member,
    50,
    (daysAgo) => 77.5 + daysAgo / 14 + 0.4 * Math.sin(daysAgo ** 2),
  );
  await member.post('/weigh-ins', { id: randomUUID(), weightKg: 75, takenAt: getTimeDaysAgo(0) });
  await openHome(page, phone, member);
  await captureScreen(page, 'home-reached');
});

test('Home and the forecast, on track', async ({ page, phone }) => {
  const member = await createMemberWithPace(-0.5, { targetWeightKg: 76 });
  for (let daysAgo = 0; daysAgo < 18; daysAgo++) {
    const item = buildMealItem({
      kcal: daysAgo === 0 ? 1310 : 1950 + 110 * (daysAgo % 5),
      proteinG: 84,
      carbsG: 140,
      fatG: 46,
    });
    await member.post('/meals', buildMeal({ eatenAt: getTimeDaysAgo(daysAgo), items: [item] }));
  }
  await openHome(page, phone, member);
  await captureScreen(page, 'home-on-track');

  await page.getByRole('img', { name: 'Forecast chart' }).click();
  const thumb = await page.getByRole('slider').boundingBox();
  await page.mouse.click(thumb.x - 36, thumb.y + 14);
  await captureScreen(page, 'forecast');

  await page.getByText('Your daily target').scrollIntoViewIfNeeded();
  await captureScreen(page, 'forecast-details');
});

test('Log weight', async ({ page, phone }) => {
  await openHome(page, phone, await createMember({ plan: 'free' }));
  await pressButton(page, 'Log weight');
  await captureScreen(page, 'weight');

  await page.getByLabel('Weight in kg').fill('8');
  await pressButton(page, 'Save weight');
  await captureScreen(page, 'weight-invalid');

  await page.getByLabel('Weight in kg').fill('97.5');
  await pressButton(page, 'Save weight');
  await captureScreen(page, 'weight-confirmation');
});

test('Home, before its first load', async ({ page, phone }) => {
  const homeRequest = new Promise((resolve) => void page.route('**/home', resolve));
  await phone.openApp(await createMember());
  const route = await homeRequest;
  await captureScreen(page, 'home-loading');

  await phone.setAirplaneMode(true);
  await route.abort();
  await page.getByText('Needs connection').waitFor();
  await captureScreen(page, 'home-unreachable');
});
