import { randomUUID } from 'node:crypto';

export function buildFoodItem(overrides = {}) {
  return {
    name: 'Oatmeal',
    portion: 'cup',
    quantity: 1,
    grams: 234,
    kcal: 166,
    proteinG: 6,
    carbsG: 28,
    fatG: 4,
    ...overrides,
  };
}

export function buildParsedItem(name, kcal, overrides = {}) {
  return buildFoodItem({ name, kcal, phrase: name.toLowerCase(), ...overrides });
}

export function buildParsedMeal(items, overrides = {}) {
  return { items, note: null, failure: null, ...overrides };
}

export function buildStoredMeal(overrides = {}) {
  return {
    id: randomUUID(),
    eatenAt: '2027-01-04T08:00:00.000Z',
    timeZone: 'UTC',
    localDate: '2027-01-04',
    method: 'chat',
    status: 'saved',
    text: null,
    photoUrl: null,
    totalKcal: 166,
    countsToQuota: false,
    items: [buildFoodItem({ id: randomUUID() })],
    ...overrides,
  };
}
