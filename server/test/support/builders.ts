import { randomInt, randomUUID } from 'node:crypto';

/** Each test starts at this instant, a Wednesday. */
export const TEST_START_TIME = '2027-01-06T12:00:00.000Z';

export function buildEmail() {
  return `${randomUUID()}@example.com`;
}

export function buildOnboarding(overrides = {}) {
  return {
    // Digits that resemble letters could spell a blocked word.
    username: `u_${Array.from({ length: 18 }, () => '289'[randomInt(3)]).join('')}`,
    sex: 'other',
    birthDate: '1992-01-01',
    heightCm: 175,
    weightKg: 80,
    targetWeightKg: 75,
    unit: 'kg',
    activity: 'moderate',
    timeZone: 'UTC',
    ...overrides,
  };
}

export function buildWeighIn(overrides = {}) {
  return { id: randomUUID(), weightKg: 79.5, takenAt: TEST_START_TIME, ...overrides };
}

export function buildMealItem(overrides = {}) {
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

export function buildMeal(overrides = {}) {
  return {
    id: randomUUID(),
    eatenAt: TEST_START_TIME,
    method: 'chat',
    items: [buildMealItem()],
    ...overrides,
  };
}
