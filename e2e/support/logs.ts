import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { getTimeDaysAgo } from './members';

export async function postWeighIn(member, weightKg, overrides = {}) {
  const response = await member.post('/weigh-ins', {
    id: randomUUID(),
    weightKg,
    takenAt: getTimeDaysAgo(0),
    ...overrides,
  });
  expect(response.status).toBe(201);
  return response.body;
}

export async function postMeal(member, name, kcal, overrides = {}) {
  const items = [{ name, portion: 'serving', kcal }];
  const response = await member.post('/meals', {
    id: randomUUID(),
    eatenAt: getTimeDaysAgo(0),
    method: 'chat',
    items,
    ...overrides,
  });
  expect(response.status).toBe(201);
  return response.body;
}

export async function exhaustQuota(member) {
  for (const weightKg of [79.9, 79.8, 79.7]) await postWeighIn(member, weightKg);
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Presses the topmost button with this name: a sheet leaves the screen under it in the page. */
export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export async function listItems(member, path) {
  return (await member.get(path)).body.items;
}

export async function logWeight(page, text) {
  await pressButton(page, 'Log weight');
  await page.getByLabel(/^Weight in/).fill(text);
  await pressButton(page, 'Save weight');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
