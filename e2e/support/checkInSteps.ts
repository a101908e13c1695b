import { randomInt } from 'node:crypto';
import { readCode } from './members';

export function buildPhoneNumber() {
  return `+1202555${randomInt(1000, 10_000)}`;
}

export async function openCheckIns(page) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Check-ins' }).click();
}

export async function requestPhoneCode(page, phoneNumber) {
  await page.getByLabel('Phone number').fill(phoneNumber);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').waitFor();
}

export async function enterPhoneCode(page, phoneNumber) {
  await page.getByLabel('6-digit code').fill(await readCode(phoneNumber));
  await page.getByText('Next:').waitFor();
}
