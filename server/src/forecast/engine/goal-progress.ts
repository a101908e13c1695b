import { addDays, type LocalDate } from '../../time/local-date.js';
import type { ForecastInput, GoalTerms } from './forecast-input.js';
import type { TrendPoint } from './trend.js';

export const MAINTENANCE_TOLERANCE_KG = 1;
export const MAX_GOAL_DAYS = 730;
/** The trend approaches a constant weight without ever equalling it; this close, they display alike. */
const REACHED_TOLERANCE_KG = 0.005;
const GOAL_DIRECTIONS = { lose: -1, gain: 1, maintain: 0 };

/** Returns the sign of the intended change of weight. */
export function getGoalDirection(goal: GoalTerms): number {
  return GOAL_DIRECTIONS[goal.type];
}

/** Always false for maintenance, which has no end. */
export function hasReachedTarget(goal: GoalTerms, weightKg: number): boolean {
  if (goal.type === 'maintain') return false;
  return getGoalDirection(goal) * (goal.targetWeightKg - weightKg) < REACHED_TOLERANCE_KG;
}

export function isInMaintenanceRange(goal: GoalTerms, weightKg: number): boolean {
  return Math.abs(weightKg - goal.targetWeightKg) <= MAINTENANCE_TOLERANCE_KG;
}

/** Returns the first date from startDate on which the trend reached the target. */
export function findReachedDate(
  goal: GoalTerms,
  trend: TrendPoint[],
  startDate: LocalDate,
): LocalDate | null {
  const point = trend.find(
    ({ date, trendKg }) => date >= startDate && hasReachedTarget(goal, trendKg),
  );
  return point?.date ?? null;
}

/** Returns the goal's target date while it is still ahead. */
export function getUpcomingTargetDate({ goal, today }: ForecastInput): LocalDate | null {
  return goal.targetDate !== null && goal.targetDate > today ? goal.targetDate : null;
}

/** Returns when changeKg is complete at kgPerWeek; null if never, or beyond MAX_GOAL_DAYS. */
export function computeCompletionDate(
  today: LocalDate,
  changeKg: number,
  kgPerWeek: number,
): LocalDate | null {
  const dayCount = Math.round((changeKg / kgPerWeek) * 7);
  return dayCount >= 0 && dayCount <= MAX_GOAL_DAYS ? addDays(today, dayCount) : null;
}
