import { quantile } from 'simple-statistics';
import { addDays, type LocalDate } from '../../time/local-date.js';
import type { GoalDateRange, ProbabilityHorizon } from '../forecast.dto.js';
import type { ForecastInput, GoalTerms } from './forecast-input.js';
import { getUpcomingTargetDate, isInMaintenanceRange, MAX_GOAL_DAYS } from './goal-progress.js';
import type { Projection } from './projection.js';
import { simulatePaths } from './simulation.js';
import { countDaysBetween } from './trend.js';

const DEFAULT_HORIZON_DAYS = 365;
const MAINTENANCE_HORIZON_DAYS = 84;
/** A path that needs over this many times the projected duration counts as not arriving. */
const MAX_DELAY_FACTOR = 4;

export function getProbabilityHorizon(input: ForecastInput): ProbabilityHorizon {
  if (input.goal.type === 'maintain')
    return { type: 'twelve_weeks', date: addDays(input.today, MAINTENANCE_HORIZON_DAYS) };
  const targetDate = getUpcomingTargetDate(input);
  return targetDate
    ? { type: 'target_date', date: targetDate }
    : { type: 'one_year', date: addDays(input.today, DEFAULT_HORIZON_DAYS) };
}

export function computeSuccessProbability(input: ForecastInput, projection: Projection): number {
  const { goal } = input;
  const dayCount = countDaysBetween(projection.startDate, getProbabilityHorizon(input).date);
  const paths = simulatePaths(projection, goal, dayCount);
  const successfulPaths = paths.filter(({ reachedDay, finalTrendKg }) =>
    goal.type === 'maintain' ? isInMaintenanceRange(goal, finalTrendKg) : reachedDay !== null,
  );
  return successfulPaths.length / paths.length;
}

/** Returns the middle half of the dates on which paths reach the goal, widened to hold goalDate. */
export function computeGoalDateRange(
  projection: Projection,
  goal: GoalTerms,
  goalDate: LocalDate,
): GoalDateRange {
  const { startDate, elapsedDays } = projection;
  const goalDay = countDaysBetween(startDate, goalDate);
  const dayCount = Math.min(MAX_DELAY_FACTOR * goalDay, elapsedDays + MAX_GOAL_DAYS);
  const reachedDays = [
    goalDay,
    ...simulatePaths(projection, goal, dayCount).flatMap((path) => path.reachedDay ?? []),
  ];
  const earliestDay = Math.max(elapsedDays, Math.min(quantile(reachedDays, 0.25), goalDay));
  const latestDay = Math.max(quantile(reachedDays, 0.75), goalDay);
  return {
    earliestDate: addDays(startDate, Math.floor(earliestDay)),
    latestDate: addDays(startDate, Math.ceil(latestDay)),
  };
}
