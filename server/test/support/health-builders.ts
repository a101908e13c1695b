import { randomUUID } from 'node:crypto';
import { subHours } from 'date-fns/subHours';
import { TEST_START_TIME } from './builders.js';

export function getTimeDaysAgo(dayCount) {
  return subHours(TEST_START_TIME, dayCount * 24).toISOString();
}

export function buildHealthWeighIn(overrides = {}) {
  return { externalId: randomUUID(), weightKg: 80, takenAt: TEST_START_TIME, ...overrides };
}

export function buildHealthWorkout(overrides = {}) {
  return {
    externalId: randomUUID(),
    sourceApp: 'Strava',
    type: 'running',
    start: '2027-01-06T07:00:00.000Z',
    durationMin: 30,
    ...overrides,
  };
}
