import { randomInt, randomLcg, randomNormal } from 'd3-random';
import { addMinutes } from 'date-fns/addMinutes';
import { sample } from 'simple-statistics';
import { roundToDecimals } from '../../src/forecast/engine/numbers.js';
import { countDaysBetween } from '../../src/forecast/engine/trend.js';
import { addDays, getIsoWeekday, type LocalDate, toInstant } from '../../src/time/local-date.js';
import { type SeedLogs, sumItemKcal } from './insert-logs.js';
import type { Persona } from './personas.js';
import { MEAL_SLOTS, type SampleMeal } from './sample-meals.js';

const RANDOM_SEED = 0.3;
const WEIGH_IN_SHARE = 0.9;
const WEIGH_IN_TIME = '06:45';
const MAX_DELAY_MINUTES = 40;
const MENU_CANDIDATE_COUNT = 6;
const WATER_RETENTION = 0.5;
const WATER_SD_KG = 0.28;
const SATURDAY = 6;

type Menu = (SampleMeal & { time: string })[];

/** Draws several menus and returns the one nearest to targetKcal. */
function drawMenu(targetKcal: number, random: () => number): Menu {
  const measureError = (menu: Menu): number =>
    Math.abs(sumItemKcal(menu.flatMap((meal) => meal.items)) - targetKcal);
  return Array.from({ length: MENU_CANDIDATE_COUNT }, () =>
    MEAL_SLOTS.flatMap(({ time, options }) =>
      sample(options, 1, random).map((meal) => ({ ...meal, time })),
    ),
  ).reduce((best, menu) => (measureError(menu) < measureError(best) ? menu : best));
}

/** A later today extends the result and leaves its earlier days unchanged. */
export function generateLogs(
  persona: Persona,
  startDate: LocalDate,
  today: LocalDate,
  timeZone: string,
): SeedLogs {
  const { goal, kgPerWeek } = persona;
  const random = randomLcg(RANDOM_SEED);
  const drawWaterKg = randomNormal.source(random)(0, WATER_SD_KG);
  const drawDelay = randomInt.source(random)(MAX_DELAY_MINUTES);
  const logs: SeedLogs = { weighIns: [], meals: [] };
  let waterKg = 0;

  for (let day = 0; day <= countDaysBetween(startDate, today); day++) {
    const date = addDays(startDate, day);
    const weekday = getIsoWeekday(date);
    const drawInstant = (time: string): Date =>
      addMinutes(toInstant(date, time, timeZone), drawDelay());

    if (day === 0 || (persona.weighInWeekdays.includes(weekday) && random() < WEIGH_IN_SHARE)) {
      const tissueKg = Math.max(goal.startWeightKg + (kgPerWeek * day) / 7, goal.targetWeightKg);
      const weightKg = day === 0 ? goal.startWeightKg : roundToDecimals(tissueKg + waterKg, 1);
      logs.weighIns.push({ takenAt: drawInstant(WEIGH_IN_TIME), weightKg, source: 'manual' });
    }
    waterKg = WATER_RETENTION * waterKg + drawWaterKg();

    if (random() < persona.loggingShare) {
      const menu = drawMenu(weekday < SATURDAY ? persona.weekdayKcal : persona.weekendKcal, random);
      for (const { time, ...meal } of menu.slice(0, persona.loggedMealCount))
        logs.meals.push({ ...meal, eatenAt: drawInstant(time) });
    }
  }
  return logs;
}
