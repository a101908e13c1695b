import type { LocalDate } from '../../../time/local-date.js';
import type { Insight } from '../../insights.dto.js';
import { KCAL_PER_KG, toDailyKcal } from '../energy.js';
import { getGoalDirection, getUpcomingTargetDate, isInMaintenanceRange } from '../goal-progress.js';
import { MAX_GAIN_PACE, MAX_LOSS_PACE } from '../intake-target.js';
import { roundKg } from '../numbers.js';
import { findCrossingDate, type Projection, projectWeight } from '../projection.js';
import { countDaysBetween } from '../trend.js';
import {
  ADJUSTMENT_STEP_KCAL,
  type InsightContext,
  suggestCorrection,
  toSafeAdjustment,
} from './insight-context.js';

const RANGE_LOOKAHEAD_DAYS = 28;
const PROGRESS_WINDOW_DAYS = 28;
const MIN_PROGRESS_KG = 0.5;
/** A smaller daily change is within the error of a meal log. */
const MIN_CATCH_UP_KCAL = 50;

function measureTrendChange({ segment, startKg }: Projection): {
  changeKg: number;
  dayCount: number;
} {
  const [first, ...laterPoints] = segment.slice(-PROGRESS_WINDOW_DAYS - 1);
  return { changeKg: roundKg(startKg - (first?.trendKg ?? startKg)), dayCount: laterPoints.length };
}

/** Returns the change of daily intake that meets targetDate, as far as the pace cap allows. */
function computeCatchUpKcal({ goal, projection }: InsightContext, targetDate: LocalDate): number {
  const direction = getGoalDirection(goal);
  const targetDay = Math.max(1, countDaysBetween(projection.startDate, targetDate));
  const shortfallKg = direction * (goal.targetWeightKg - projectWeight(projection, targetDay));

  // The projection discounts an uneven pace, but the cap applies to the pace as it is.
  const { changeKg, dayCount } = measureTrendChange(projection);
  const weeklyProgressKg =
    7 * Math.max(direction * projection.kgPerDay, (direction * changeKg) / dayCount);
  const maxWeeklyProgressKg = (direction > 0 ? MAX_GAIN_PACE : -MAX_LOSS_PACE) * projection.startKg;
  const maxStepCount = Math.floor(
    toDailyKcal(maxWeeklyProgressKg - weeklyProgressKg) / ADJUSTMENT_STEP_KCAL,
  );
  const kcal = Math.min(
    Math.max(MIN_CATCH_UP_KCAL, (shortfallKg * KCAL_PER_KG) / targetDay),
    maxStepCount * ADJUSTMENT_STEP_KCAL,
  );
  return direction * Math.max(0, kcal);
}

/** Finds the daily change that restores the target date, within the pace cap and the floor. */
export function detectScheduleDelay(context: InsightContext): Insight | null {
  const { goal, forecast, projection } = context;
  const targetDate = getUpcomingTargetDate(context);
  if (!targetDate || forecast.status === 'on_track') return null;

  const adjustmentKcal = toSafeAdjustment(context, computeCatchUpKcal(context, targetDate));
  const kgPerDay = projection.kgPerDay + adjustmentKcal / KCAL_PER_KG;
  const achievableDate = findCrossingDate({ ...projection, kgPerDay }, goal);
  return {
    code: 'behind_schedule',
    tone: 'warning',
    targetDate,
    delayDays: forecast.goalDate ? countDaysBetween(targetDate, forecast.goalDate) : null,
    adjustmentKcal,
    restoresTargetDate: achievableDate !== null && achievableDate <= targetDate,
    achievableDate,
  };
}

/** A member whose trend is moving, but too unevenly for a goal date, is not told to change intake. */
export function assessProgress(context: InsightContext): Insight | null {
  const { goal, forecast, projection } = context;
  const direction = getGoalDirection(goal);
  const change = measureTrendChange(projection);
  const progressKg = direction * change.changeKg;
  if (forecast.status !== 'not_on_track')
    return progressKg > 0 ? { code: 'steady_progress', tone: 'positive', ...change } : null;
  if (progressKg >= MIN_PROGRESS_KG) return { code: 'uneven_progress', tone: 'neutral', ...change };
  return {
    code: 'not_on_track',
    tone: 'warning',
    kgPerWeek: forecast.trendKgPerWeek,
    adjustmentKcal: suggestCorrection(context, direction),
  };
}

/** Reports whether a maintaining member is outside the range, about to leave it, or staying in it. */
export function assessMaintenance(context: InsightContext): Insight {
  const { goal, forecast, projection } = context;
  const isOutside = forecast.status === 'out_of_range';
  const weightKg = projectWeight(projection, isOutside ? 0 : RANGE_LOOKAHEAD_DAYS);
  if (isInMaintenanceRange(goal, weightKg)) {
    const { segment } = projection;
    const outsideIndex = segment.findLastIndex((day) => !isInMaintenanceRange(goal, day.trendKg));
    return {
      code: 'holding_steady',
      tone: 'positive',
      dayCount: segment.length - 1 - outsideIndex,
    };
  }
  return {
    code: isOutside ? 'outside_range' : 'leaving_range',
    tone: 'warning',
    offsetKg: roundKg(projection.startKg - goal.targetWeightKg),
    kgPerWeek: forecast.trendKgPerWeek,
    adjustmentKcal: suggestCorrection(context, Math.sign(goal.targetWeightKg - weightKg)),
  };
}
