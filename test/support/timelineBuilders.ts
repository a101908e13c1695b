import { randomUUID } from 'node:crypto';
import { buildMealCreate } from '@/sync/buildWrites';
import { buildHome } from './builders';

export function buildMeal({ name = 'Oatmeal', kcal = 300, ...overrides } = {}) {
  const items = [{ name, portion: 'serving', kcal }];
  return buildMealCreate({
    id: randomUUID(),
    eatenAt: '2027-01-06T08:10:00.000Z',
    timeZone: 'UTC',
    method: 'chat',
    items,
    ...overrides,
  }).record;
}

/** Today, with a target of 2,050 kcal. */
export function buildTimelineDay(overrides = {}) {
  return { ...buildHome().today, weighIns: [], meals: [], ...overrides };
}

export function buildPage(...items) {
  return { items, nextCursor: null };
}
