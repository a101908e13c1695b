import { randomLcg, randomNormal } from 'd3-random';
import { expect } from 'vitest';
import { addDays, getIsoWeekday, toInstant } from '../../src/time/local-date.js';
import { fromKilograms, toKilograms } from '../../src/units/weight-units.js';
import { buildMeal, buildMealItem, buildWeighIn } from './builders.js';

/** Twelve weeks from this date cross the end of daylight saving time and of the year. */
const START_DATE = '2026-10-18';
const WEEK_COUNT = 12;
const SCALE_NOISE_SD_KG = 0.3;
const INTAKE_SD_KCAL = 120;
const SATURDAY = 6;

/**
 * getDayPlan returns a day's true weight change (kgPerWeek), whether the member weighs in, the
 * logged intake if any, and the time zone if it differs from the onboarding one.
 */
export const JOURNEYS = {
  losing: {
    onboarding: {
      plan: 'free',
      sex: 'f',
      heightCm: 165,
      unit: 'lb',
      timeZone: 'America/New_York',
      weightKg: toKilograms(190, 'lb'),
      targetWeightKg: toKilograms(165, 'lb'),
    },
    getDayPlan: (_weekIndex, weekday) => ({
      kgPerWeek: -0.45,
      hasWeighIn: weekday === 1 || weekday === 4,
    }),
  },
  gaining: {
    onboarding: {
      sex: 'm',
      heightCm: 182,
      timeZone: 'Europe/London',
      weightKg: 68,
      targetWeightKg: 74,
      targetDate: '2027-05-01',
    },
    getDayPlan: () => ({ kgPerWeek: 0.25, hasWeighIn: true, intakeKcal: 2900 }),
  },
  maintaining: {
    onboarding: { sex: 'f', heightCm: 168, weightKg: 63, isMaintenance: true },
    getDayPlan: (_weekIndex, weekday) => ({
      kgPerWeek: 0,
      hasWeighIn: weekday % 2 === 1,
      intakeKcal: weekday >= SATURDAY ? 2350 : 1950,
    }),
  },
  travelling: {
    onboarding: { sex: 'm', timeZone: 'Europe/Berlin', weightKg: 92, targetWeightKg: 84 },
    getDayPlan: (weekIndex) =>
      weekIndex >= 5 && weekIndex < 8
        ? { kgPerWeek: 0.4, hasWeighIn: false, timeZone: 'Asia/Tokyo' }
        : { kgPerWeek: -0.5, hasWeighIn: true, intakeKcal: 2250 },
  },
};

function logWeight(user, { date, timeZone }, weightKg, unit) {
  const reading = Number(fromKilograms(weightKg, unit).toFixed(1));
  const takenAt = toInstant(date, '07:30', timeZone);
  return user.post('/weigh-ins', buildWeighIn({ weightKg: toKilograms(reading, unit), takenAt }));
}

function logMeal(user, { date, timeZone }, kcal) {
  const items = [buildMealItem({ kcal: Math.round(kcal) })];
  return user.post('/meals', buildMeal({ eatenAt: toInstant(date, '19:00', timeZone), items }));
}

/**
 * Logs twelve weeks through the API. Each week's logs are sent on its last day, a Saturday, at
 * 21:00; weeklyHomes holds the Home that follows. The clock stays at the end of the last week.
 */
export async function simulateJourney(server, { onboarding, getDayPlan }) {
  const { unit = 'kg', timeZone = 'UTC' } = onboarding;
  const drawNormal = randomNormal.source(randomLcg(0.25))();
  server.clock.setTime(toInstant(START_DATE, '07:00', timeZone));
  const user = await server.createUser(onboarding);
  const weeklyHomes = [];
  let trueWeightKg = onboarding.weightKg;

  for (let weekIndex = 0; weekIndex < WEEK_COUNT; weekIndex++) {
    const days = Array.from({ length: 7 }, (_value, dayIndex) => {
      const date = addDays(START_DATE, 7 * weekIndex + dayIndex);
      return { date, timeZone, ...getDayPlan(weekIndex, getIsoWeekday(date)) };
    });
    const lastDay = days.at(-1);
    await user.setTime(toInstant(lastDay.date, '21:00', lastDay.timeZone));
    await user.patch('/me', { timeZone: lastDay.timeZone });

    const requests = [];
    for (const day of days) {
      if (day.hasWeighIn)
        requests.push(logWeight(user, day, trueWeightKg + SCALE_NOISE_SD_KG * drawNormal(), unit));
      if (day.intakeKcal)
        requests.push(logMeal(user, day, day.intakeKcal + INTAKE_SD_KCAL * drawNormal()));
      trueWeightKg += day.kgPerWeek / 7;
    }
    for (const { status } of await Promise.all(requests)) expect(status).toBe(201);
    weeklyHomes.push((await user.get('/home')).body);
  }
  return { user, weeklyHomes };
}
