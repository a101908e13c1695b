import { mean } from 'simple-statistics';
import { getIsoWeekday } from '../../../time/local-date.js';
import type { Insight } from '../../insights.dto.js';
import { averageKcal, listCompleteDays, summarizeLoggedIntake } from '../energy.js';
import { getDayTarget, INTAKE_FLOORS_KCAL, TARGET_TOLERANCE } from '../intake-target.js';
import { roundToMultiple } from '../numbers.js';
import { ADJUSTMENT_STEP_KCAL, type InsightContext } from './insight-context.js';

const MIN_DAY_COUNT = 3;
const MIN_DIFFERENCE_KCAL = 250;
const WEEKEND_WINDOW_DAYS = 28;
const SATURDAY = 6;
const ALLOWANCE_STEP_KCAL = 50;
const MAX_SUGGESTED_ALLOWANCE_KCAL = 600;

/** Reports recent intake that works against the goal, compared with the target or else with habit. */
export function detectIntakeDrift(context: InsightContext): Insight | null {
  const { recentDays, usualKcal } = summarizeLoggedIntake(context);
  if (recentDays.length < MIN_DAY_COUNT) return null;

  const isGaining = context.goal.type === 'gain';
  const adverseSign = isGaining ? -1 : 1;
  const recentKcal = averageKcal(recentDays);
  const targetKcal = mean(recentDays.map(({ date }) => getDayTarget(context.targets, date).kcal));
  const isOffTarget = adverseSign * (recentKcal - targetKcal) > TARGET_TOLERANCE * targetKcal;
  // A return to a habit below the floor is never suggested.
  const habitKcal = Math.max(usualKcal ?? recentKcal, INTAKE_FLOORS_KCAL[context.profile.sex]);
  if (!isOffTarget && adverseSign * (recentKcal - habitKcal) < MIN_DIFFERENCE_KCAL) return null;

  const suggestedKcal = isOffTarget ? targetKcal : habitKcal;
  return {
    code: `intake_${isGaining ? 'below' : 'above'}_${isOffTarget ? 'target' : 'usual'}`,
    tone: isOffTarget ? 'warning' : 'neutral',
    averageKcal: Math.round(recentKcal),
    referenceKcal: Math.round(suggestedKcal),
    dayCount: recentDays.length,
    adjustmentKcal: roundToMultiple(suggestedKcal - recentKcal, ADJUSTMENT_STEP_KCAL),
  };
}

export function detectWeekendPattern(context: InsightContext): Insight | null {
  if (context.targets.at(-1)?.allowanceKcal) return null;
  const completeDays = listCompleteDays(context, WEEKEND_WINDOW_DAYS);
  const weekendDays = completeDays.filter(({ date }) => getIsoWeekday(date) >= SATURDAY);
  const weekdays = completeDays.filter(({ date }) => getIsoWeekday(date) < SATURDAY);
  if (Math.min(weekendDays.length, weekdays.length) < MIN_DAY_COUNT) return null;

  const weekendKcal = Math.round(averageKcal(weekendDays));
  const weekdayKcal = Math.round(averageKcal(weekdays));
  const differenceKcal = weekendKcal - weekdayKcal;
  if (differenceKcal < MIN_DIFFERENCE_KCAL) return null;
  // An allowance of 5/7 of the difference lowers the five weekdays by the other 2/7.
  const allowanceKcal = roundToMultiple((differenceKcal * 5) / 7, ALLOWANCE_STEP_KCAL);
  return {
    code: 'weekend_pattern',
    tone: 'neutral',
    weekendKcal,
    weekdayKcal,
    differenceKcal,
    allowanceKcal: Math.min(allowanceKcal, MAX_SUGGESTED_ALLOWANCE_KCAL),
  };
}
