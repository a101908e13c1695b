import { randomInt } from 'd3-random';
import type { Database } from '../../src/database/database.js';
import { dailySteps, workouts } from '../../src/fitness/fitness.table.js';
import { toStepsRow, toWorkoutRow } from '../../src/health-sync/health-rows.js';
import { addDays, getIsoWeekday, toInstant, toLocalDate } from '../../src/time/local-date.js';
import type { UserRow } from '../../src/users/users.table.js';
import { insertRows } from './insert-logs.js';

const DAY_COUNT = 28;
const WEEKLY_WORKOUTS = [
  { weekday: 2, time: '18:00', type: 'running', sourceApp: 'Strava', kcalPerMinute: 11 },
  { weekday: 4, time: '12:50', type: 'walking', sourceApp: 'Fitbit', kcalPerMinute: 5 },
  { weekday: 6, time: '10:15', type: 'cycling', sourceApp: 'Garmin Connect', kcalPerMinute: 9 },
];

const drawStepCount = randomInt(5000, 12_500);
const drawDurationMin = randomInt(28, 58);

/** Adds the workouts and steps that the DAY_COUNT days before today lack. */
export async function seedFitness(database: Database, user: UserRow, now: Date): Promise<void> {
  const today = toLocalDate(now, user.timeZone);
  const dates = Array.from({ length: DAY_COUNT }, (_value, index) => addDays(today, -1 - index));
  const stepRows = dates.map((date) =>
    toStepsRow(user, { date, count: drawStepCount(), sourceApp: 'Health Connect' }),
  );
  const workoutRows = WEEKLY_WORKOUTS.flatMap(({ weekday, time, kcalPerMinute, ...workout }) =>
    dates
      .filter((date) => getIsoWeekday(date) === weekday)
      .map((date) => {
        const durationMin = drawDurationMin();
        return toWorkoutRow(user, {
          ...workout,
          externalId: `seed-${date}`,
          start: toInstant(date, time, user.timeZone).toISOString(),
          durationMin,
          kcal: durationMin * kcalPerMinute,
        });
      }),
  );
  await insertRows(database, dailySteps, stepRows);
  await insertRows(database, workouts, workoutRows);
}
