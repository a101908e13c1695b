import { buildMeal, buildWeighIn } from '../../support/builders.js';

// The production build reads the system clock, so its logs cannot use TEST_START_TIME.

export function buildCurrentWeighIn(overrides = {}) {
  return buildWeighIn({ takenAt: new Date().toISOString(), ...overrides });
}

export function buildCurrentMeal(overrides = {}) {
  return buildMeal({ eatenAt: new Date().toISOString(), ...overrides });
}
