import { addDays } from '../../src/time/local-date.js';
import { buildWeighIn, TEST_START_TIME } from './builders.js';

export async function getAnswer(user, text) {
  return (await user.post('/coach', { text })).body.answer;
}

/** Adds four weeks of daily weigh-ins that lead to the onboarding weight of 80 kg. */
export async function addWeightHistory(user, kgPerWeek) {
  for (let dayCount = 28; dayCount > 0; dayCount--) {
    const takenAt = `${addDays(TEST_START_TIME.slice(0, 10), -dayCount)}T07:00:00Z`;
    await user.post(
      '/weigh-ins',
      buildWeighIn({ takenAt, weightKg: 80 - (kgPerWeek * dayCount) / 7 }),
    );
  }
}
