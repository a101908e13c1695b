import type { LocalDate } from '../../time/local-date.js';
import type { TrendPoint } from './trend.js';

/** The engine needs weigh-ins from this many days before the last one, which bounds its cost. */
export const WEIGHT_WINDOW_DAYS = 365;
/** The engine needs intake from this many days before today. */
export const INTAKE_WINDOW_DAYS = 35;

interface BodyProfile {
  sex: 'f' | 'm' | 'other';
  birthDate: LocalDate;
  heightCm: number;
  activity: 'low' | 'moderate' | 'high';
}

export interface GoalTerms {
  type: 'lose' | 'gain' | 'maintain';
  startWeightKg: number;
  targetWeightKg: number;
  targetDate: LocalDate | null;
  /** The date on which the trend reached the target, if it has. */
  reachedDate?: LocalDate | null;
}

/** The saved meals of one day. */
export interface DailyIntake {
  date: LocalDate;
  kcal: number;
  mealCount: number;
  /** The member's own statement of whether the day is fully logged, if any. */
  completenessOverride: boolean | null;
}

export interface ForecastInput {
  today: LocalDate;
  profile: BodyProfile;
  goal: GoalTerms;
  /** The result of computeTrend for the accepted weigh-ins. */
  trend: TrendPoint[];
  intakes: DailyIntake[];
}

/** Returns the last trend value up to date, or the goal's start weight when there is none. */
export function getWeightOnDate({ trend, goal }: ForecastInput, date: LocalDate): number {
  return trend.findLast((point) => point.date <= date)?.trendKg ?? goal.startWeightKg;
}

/** Returns input as it stood on date. The engine never reads intake from after input.today. */
export function rewindInput(input: ForecastInput, date: LocalDate): ForecastInput {
  return { ...input, today: date, trend: input.trend.filter((point) => point.date <= date) };
}

export function getCurrentWeight({ trend, goal }: ForecastInput): number {
  return trend.at(-1)?.trendKg ?? goal.startWeightKg;
}
