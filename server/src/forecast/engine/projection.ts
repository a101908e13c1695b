import { addDays, type LocalDate } from '../../time/local-date.js';
import type { ForecastPoint } from '../forecast.dto.js';
import {
  estimateExpenditure,
  estimateRecentIntake,
  type Expenditure,
  KCAL_PER_KG,
} from './energy.js';
import { type ForecastInput, type GoalTerms, WEIGHT_WINDOW_DAYS } from './forecast-input.js';
import { getGoalDirection, hasReachedTarget, MAX_GOAL_DAYS } from './goal-progress.js';
import { MODEL_PARAMETERS } from './model-parameters.js';
import { roundKg } from './numbers.js';
import {
  countDaysBetween,
  getCurrentSegment,
  MAX_TREND_GAP_DAYS,
  type TrendPoint,
} from './trend.js';
import { estimateWeight, type WeightEstimate } from './weight-model.js';

export const LAG_CLOSING_DAYS = 7;
const BAND_Z_SCORE = 1.96;

/** The projected line and its uncertainty. Day 0 is startDate, the day of the last weigh-in. */
export interface Projection extends WeightEstimate {
  startDate: LocalDate;
  startKg: number;
  /** The number of days from startDate to today. */
  elapsedDays: number;
  /** The points from which the projection was estimated. */
  segment: TrendPoint[];
  expenditure: Expenditure;
  recentIntakeKcal: number;
}

export function computeProjection(input: ForecastInput, parameters = MODEL_PARAMETERS): Projection {
  const segment = getCurrentSegment(input.trend.slice(-WEIGHT_WINDOW_DAYS));
  const start = segment.at(-1);
  if (!start) throw new RangeError('input.trend must not be empty');

  const estimate = estimateWeight(segment, parameters);
  const expenditure = estimateExpenditure(input);
  const { tdeeKcal } = expenditure;
  const elapsedDays = countDaysBetween(start.date, input.today);
  // One day shows no pace, and neither does a trend that the next weigh-in will restart.
  const hasPace = segment.length > 1 && elapsedDays <= MAX_TREND_GAP_DAYS;
  const recentIntakeKcal = hasPace
    ? estimateRecentIntake(input, tdeeKcal, estimate.kgPerDay)
    : tdeeKcal;
  return {
    ...estimate,
    kgPerDay: (recentIntakeKcal - tdeeKcal) / KCAL_PER_KG,
    startDate: start.date,
    startKg: start.trendKg,
    elapsedDays,
    segment,
    expenditure,
    recentIntakeKcal,
  };
}

export function projectWeight({ startKg, lagKg, kgPerDay }: Projection, day: number): number {
  return Math.max(0, startKg + lagKg * Math.min(day / LAG_CLOSING_DAYS, 1) + kgPerDay * day);
}

export function projectPoint(projection: Projection, day: number): ForecastPoint {
  const { startDate, noiseVariance, driftVariancePerDay, rateVariance } = projection;
  const kg = projectWeight(projection, day);
  const halfWidthKg =
    BAND_Z_SCORE * Math.sqrt(noiseVariance + driftVariancePerDay * day + rateVariance * day ** 2);
  return {
    date: addDays(startDate, day),
    kg: roundKg(kg),
    lowKg: roundKg(Math.max(0, kg - halfWidthKg)),
    highKg: roundKg(kg + halfWidthKg),
  };
}

/**
 * Returns the first date from today on which the line is at or past the target. It is null when
 * the rate points away from the target or the date is over MAX_GOAL_DAYS ahead.
 */
export function findCrossingDate(projection: Projection, goal: GoalTerms): LocalDate | null {
  const { startDate, elapsedDays, kgPerDay } = projection;
  if (kgPerDay * getGoalDirection(goal) <= 0) return null;
  for (let day = Math.max(elapsedDays, 0); day <= elapsedDays + MAX_GOAL_DAYS; day++)
    if (hasReachedTarget(goal, projectWeight(projection, day))) return addDays(startDate, day);
  return null;
}
