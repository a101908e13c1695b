import { min as getEarliestDate } from 'date-fns/min';
import { eq } from 'drizzle-orm';
import { accounts } from '../../src/auth/auth.table.js';
import type { Database } from '../../src/database/database.js';
import type { GoalTerms } from '../../src/forecast/engine/forecast-input.js';
import {
  computeTrend,
  countDaysBetween,
  getCurrentSegment,
} from '../../src/forecast/engine/trend.js';
import { addDays, type LocalDate, toInstant, toLocalDate } from '../../src/time/local-date.js';
import type { SeedAccount } from './personas.js';
import type { WeightLog } from './read-weight-log.js';
import { SEED_TIME_ZONE, seedAccount } from './seed-account.js';

const MAX_MEMBERSHIP_DAYS = 120;
const REMAINING_KG = 3;
const MIN_GOAL_CHANGE_KG = 1;

/** A log states no goal, so this one continues the direction of trendsKg. */
function inferGoal(trendsKg: number[]): GoalTerms {
  const [startWeightKg = 0] = trendsKg;
  const changeKg = (trendsKg.at(-1) ?? startWeightKg) - startWeightKg;
  const terms = { startWeightKg, targetDate: null };
  if (Math.abs(changeKg) < MIN_GOAL_CHANGE_KG)
    return { ...terms, type: 'maintain', targetWeightKg: startWeightKg };
  return changeKg < 0
    ? { ...terms, type: 'lose', targetWeightKg: Math.round(Math.min(...trendsKg) - REMAINING_KG) }
    : { ...terms, type: 'gain', targetWeightKg: Math.round(Math.max(...trendsKg) + REMAINING_KG) };
}

/** Replaces the account named after log with its data, shifted to end today. Resolves to its email. */
export async function seedWeightLog(
  database: Database,
  log: WeightLog,
  now: Date,
): Promise<string> {
  const lastDate = log.weighIns.at(-1)?.date;
  if (!lastDate) throw new Error(`${log.name} has no weight_kg value`);
  const shiftDays = countDaysBetween(lastDate, toLocalDate(now, SEED_TIME_ZONE));
  const toShiftedInstant = (date: LocalDate, time: string): Date =>
    toInstant(addDays(date, shiftDays), time, SEED_TIME_ZONE);

  const name = log.name.toLowerCase().replaceAll(/\W/g, '_').slice(0, 16);
  const membership = getCurrentSegment(computeTrend(log.weighIns)).slice(-MAX_MEMBERSHIP_DAYS);
  const seed: SeedAccount = {
    email: `log_${name}@example.com`,
    profile: {
      username: `log_${name}`,
      sex: 'other',
      birthDate: '1992-01-01',
      heightCm: 175,
      unit: 'kg',
      activity: 'moderate',
      plan: 'pro',
    },
    goal: inferGoal(membership.map((point) => point.trendKg)),
    membershipDays: membership.length - 1,
  };
  await database.client.delete(accounts).where(eq(accounts.email, seed.email));
  await seedAccount(database, seed, now, () => ({
    weighIns: log.weighIns.map(({ date, weightKg }) => ({
      takenAt: getEarliestDate([toShiftedInstant(date, '07:00'), now]),
      weightKg,
      source: 'import',
    })),
    meals: log.intakes.map(({ date, kcal }) => ({
      eatenAt: toShiftedInstant(date, '12:00'),
      method: 'import',
      items: [{ name: 'Daily total', portion: 'day', quantity: 1, kcal }],
    })),
  }));
  return seed.email;
}
