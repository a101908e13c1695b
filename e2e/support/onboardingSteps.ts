import { buildEmail, buildOnboarding } from '../../server/test/support/builders';
import { readCode } from './members';

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function requestEmailCode(page, email = buildEmail()) {
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Send code');
  await page.getByText('Enter your code').waitFor();
  return readCode(email);
}

export async function completeUsernameStep(page) {
  await page.getByLabel('Username').fill(buildOnboarding().username);
  await pressButton(page, 'Next');
}

export async function completeAboutStep(page, phone, birthDate = '1990-05-20') {
  await page.getByRole('radio', { name: 'Female' }).click();
  await phone.pickDateTime('Birth date', birthDate);
  await pressButton(page, 'Next');
}

export async function completeBodyStep(page) {
  await page.getByLabel('Height').fill('170');
  await page.getByLabel('Current weight').fill('82,5');
  await pressButton(page, 'Next');
  await page.getByText('How active are you?').waitFor();
}

export async function completeOnboarding(page, phone, goalWeight = '75') {
  await completeUsernameStep(page);
  await completeAboutStep(page, phone);
  await completeBodyStep(page);
  await pressButton(page, 'Next');
  await page.getByLabel('Goal weight').fill(goalWeight);
  await pressButton(page, 'Finish');
}
