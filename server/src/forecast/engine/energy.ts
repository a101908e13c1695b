import { mean, sum } from 'simple-statistics';
import { addDays, computeAge, type LocalDate } from '../../time/local-date.js';
import {
  type DailyIntake,
  type ForecastInput,
  getWeightOnDate,
  INTAKE_WINDOW_DAYS,
} from './forecast-input.js';
import { clampValue } from './numbers.js';
import { countDaysBetween } from './trend.js';

export const KCAL_PER_KG = 7700;

const SEX_CONSTANTS_KCAL = { f: -161, m: 5, other: -78 };
const ACTIVITY_FACTORS = { low: 1.3, moderate: 1.5, high: 1.7 };
const MIN_TDEE_KCAL = 1100;
const MAX_TDEE_KCAL = 4500;
const TDEE_WINDOW_DAYS = 21;
const MIN_TDEE_DAY_COUNT = 7;
const RECENT_WINDOW_DAYS = 7;
const MIN_USUAL_DAY_COUNT = 3;
/** The share of a logged change of intake that enters the rate, by whether a weigh-in followed. */
const LOG_WEIGHT_BEFORE_WEIGH_IN = 0.05;
const LOG_WEIGHT_AFTER_WEIGH_IN = 0.3;

export interface Expenditure {
  tdeeKcal: number;
  isLearned: boolean;
  completeDayCount: number;
}

interface LoggedIntake {
  /** The complete days among the last RECENT_WINDOW_DAYS. */
  recentDays: DailyIntake[];
  /** The mean of the complete days before those; null when there are too few. */
  usualKcal: number | null;
}

export function toDailyKcal(kgPerWeek: number): number {
  return (kgPerWeek * KCAL_PER_KG) / 7;
}

export function toKgPerWeek(dailyKcal: number): number {
  return (dailyKcal * 7) / KCAL_PER_KG;
}

export function averageKcal(days: DailyIntake[]): number {
  return mean(days.map((day) => day.kcal));
}

/** Returns the Mifflin-St Jeor estimate times the activity factor. */
export function computeFormulaTdee(input: ForecastInput, date: LocalDate): number {
  const { sex, birthDate, heightCm, activity } = input.profile;
  const restingKcal =
    10 * getWeightOnDate(input, date) +
    6.25 * heightCm -
    5 * computeAge(birthDate, date) +
    SEX_CONSTANTS_KCAL[sex];
  return clampValue(restingKcal * ACTIVITY_FACTORS[activity], MIN_TDEE_KCAL, MAX_TDEE_KCAL);
}

export function isCompleteDay(input: ForecastInput, day: DailyIntake): boolean {
  return (
    day.completenessOverride ??
    (day.date < input.today && day.kcal >= computeFormulaTdee(input, day.date) / 2)
  );
}

/** Returns the complete days among the dayCount days before today. */
export function listCompleteDays(input: ForecastInput, dayCount: number): DailyIntake[] {
  const fromDate = addDays(input.today, -dayCount);
  return input.intakes.filter(
    (day) => day.date >= fromDate && day.date < input.today && isCompleteDay(input, day),
  );
}

export function estimateExpenditure(input: ForecastInput): Expenditure {
  const completeDays = listCompleteDays(input, TDEE_WINDOW_DAYS);
  const completeDayCount = completeDays.length;
  const fromDate = addDays(input.today, -TDEE_WINDOW_DAYS);
  const first = input.trend.find((point) => point.date >= fromDate);
  const last = input.trend.at(-1);
  if (completeDayCount < MIN_TDEE_DAY_COUNT || !first || !last || first === last)
    return { tdeeKcal: computeFormulaTdee(input, input.today), isLearned: false, completeDayCount };

  const kgPerDay = (last.trendKg - first.trendKg) / countDaysBetween(first.date, last.date);
  const tdeeKcal = averageKcal(completeDays) - kgPerDay * KCAL_PER_KG;
  return {
    tdeeKcal: clampValue(tdeeKcal, MIN_TDEE_KCAL, MAX_TDEE_KCAL),
    isLearned: true,
    completeDayCount,
  };
}

export function summarizeLoggedIntake(input: ForecastInput): LoggedIntake {
  const recentFromDate = addDays(input.today, -RECENT_WINDOW_DAYS);
  const completeDays = listCompleteDays(input, INTAKE_WINDOW_DAYS);
  const earlierDays = completeDays.filter((day) => day.date < recentFromDate);
  return {
    recentDays: completeDays.filter((day) => day.date >= recentFromDate),
    usualKcal: earlierDays.length >= MIN_USUAL_DAY_COUNT ? averageKcal(earlierDays) : null,
  };
}

/**
 * Returns the intake that the weigh-ins imply, moved by a share of the recent logs' departure from
 * the usual logs. Comparing logs with logs cancels a member's habitual under-reporting.
 */
export function estimateRecentIntake(
  input: ForecastInput,
  tdeeKcal: number,
  scaleKgPerDay: number,
): number {
  const balanceKcal = scaleKgPerDay * KCAL_PER_KG;
  const { recentDays, usualKcal } = summarizeLoggedIntake(input);
  const referenceKcal = usualKcal ?? computeFormulaTdee(input, input.today) + balanceKcal;
  const lastWeighInDate = input.trend.at(-1)?.date ?? input.today;
  const weightedDeparturesKcal = recentDays.map(
    ({ date, kcal }) =>
      (kcal - referenceKcal) *
      (date < lastWeighInDate ? LOG_WEIGHT_BEFORE_WEIGH_IN : LOG_WEIGHT_AFTER_WEIGH_IN),
  );
  return Math.max(0, tdeeKcal + balanceKcal + sum(weightedDeparturesKcal) / RECENT_WINDOW_DAYS);
}
