import type { Insight } from '../../insights.dto.js';
import { KCAL_PER_KG } from '../energy.js';
import { getGoalDirection, getUpcomingTargetDate, isInMaintenanceRange } from '../goal-progress.js';
import { capPace } from '../intake-target.js';
import { roundKg } from '../numbers.js';
import { findCrossingDate, projectWeight } from '../projection.js';
import { countDaysBetween } from '../trend.js';
import { type InsightContext, suggestCorrection, toSafeAdjustment } from './insight-context.js';

const RANGE_LOOKAHEAD_DAYS = 28;
const PROGRESS_WINDOW_DAYS = 28;

/** Finds the daily change that restores the target date, within the pace cap and the floor. */
export function detectScheduleDelay(context: InsightContext): Insight | null {
  const { goal, forecast, projection } = context;
  const targetDate = getUpcomingTargetDate(context);
  if (!targetDate || forecast.status === 'on_track') return null;

  const targetDay = Math.max(1, countDaysBetween(projection.startDate, targetDate));
  const shortfallKg = goal.targetWeightKg - projectWeight(projection, targetDay);
  const requiredKgPerWeek = (projection.kgPerDay + shortfallKg / targetDay) * 7;
  const safeKgPerDay = capPace(requiredKgPerWeek, projection.startKg) / 7;
  const changeKcal = (safeKgPerDay - projection.kgPerDay) * KCAL_PER_KG;
  const canSpeedUp = changeKcal * getGoalDirection(goal) > 0;
  const adjustmentKcal = canSpeedUp ? toSafeAdjustment(context, changeKcal) : 0;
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

export function detectMissingProgress(context: InsightContext): Insight | null {
  if (context.forecast.status !== 'not_on_track') return null;
  return {
    code: 'not_on_track',
    tone: 'warning',
    kgPerWeek: context.forecast.trendKgPerWeek,
    adjustmentKcal: suggestCorrection(context, getGoalDirection(context.goal)),
  };
}

export function detectSteadyProgress({
  goal,
  forecast,
  projection,
}: InsightContext): Insight | null {
  const [first, ...laterPoints] = projection.segment.slice(-PROGRESS_WINDOW_DAYS - 1);
  if (forecast.status !== 'on_track' || !first) return null;
  const changeKg = roundKg(projection.startKg - first.trendKg);
  if (changeKg * getGoalDirection(goal) <= 0) return null;
  return { code: 'steady_progress', tone: 'positive', changeKg, dayCount: laterPoints.length };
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
