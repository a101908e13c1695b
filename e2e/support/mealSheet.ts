import { expect } from '@playwright/test';
import { buildMeal, buildMealItem } from '../../server/test/support/builders';
import { createMember, getTimeDaysAgo } from './members';

export const TYPED_MEAL = 'two eggs, a slice of toast and a latte';

export async function createConsentingMember(options = {}) {
  const member = await createMember(options);
  await member.patch('/me', { hasModelConsent: true });
  return member;
}

export function logMeal(member, foodNames, daysAgo) {
  const items = foodNames.map((name) => buildMealItem({ name }));
  return member.post('/meals', buildMeal({ items, eatenAt: getTimeDaysAgo(daysAgo) }));
}

/** Locators and steps of the Log meal sheet. */
export function createMealSheet(page) {
  const sheet = page.getByRole('dialog').first();
  const pressButton = (name) => sheet.getByRole('button', { name }).first().click();

  return {
    locator: sheet,
    totals: sheet.getByRole('group', { name: 'Meal totals' }),
    pressButton,
    open: () => page.getByRole('button', { name: 'Log meal' }).first().click(),
    selectMethod: (name) => sheet.getByRole('tab', { name }).click(),
    async submitText(text) {
      await sheet.getByLabel('What did you eat?').fill(text);
      await pressButton('Estimate meal');
    },
    async save() {
      await pressButton(/^Save/);
      await expect(sheet).toBeHidden();
    },
  };
}
