import { pressButton } from './onboardingSteps';

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function connectHealth(page) {
  await openTab(page, 'Fitness');
  await pressButton(page, 'Connect');
  await page.getByText('No recent activity').waitFor();
}

export async function pressDevControls(page, ...labels) {
  await pressButton(page, 'Dev controls');
  for (const label of labels) await pressButton(page, label);
  await pressButton(page, 'Close dev controls');
}

export async function sendScaleReading(page, weightKg, label = 'Send weigh-in') {
  await pressButton(page, 'Dev controls');
  await page.getByLabel('Scale reading').fill(String(weightKg));
  await pressButton(page, label);
  await pressButton(page, 'Close dev controls');
}
