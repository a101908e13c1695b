import { median } from 'simple-statistics';
import type { Insight } from '../../insights.dto.js';
import { toDailyKcal } from '../energy.js';
import { getGoalDirection } from '../goal-progress.js';
import { MAX_LOSS_PACE, UNSAFE_LOSS_PACE } from '../intake-target.js';
import { fitLine } from '../line-fit.js';
import { roundKg, roundToDecimals } from '../numbers.js';
import { measureSpike, removeSpikes } from '../spikes.js';
import { type InsightContext, suggestCorrection, toSafeAdjustment } from './insight-context.js';

const STALE_AFTER_DAYS = 7;
const MIN_LONG_GAP_DAYS = 14;
const RECENT_DAYS = 21;
const EARLIER_DAYS = 42;
const PLATEAU_DAYS = 28;
/** A slower pace than this counts as no movement. */
const MIN_KG_PER_WEEK = 0.12;
const SLOWING_RATIO = 0.5;
/** A change of pace must exceed this many standard errors. */
const MIN_Z_SCORE = 2;

export function detectStaleWeighIns({ projection }: InsightContext): Insight | null {
  if (projection.elapsedDays <= STALE_AFTER_DAYS) return null;
  return { code: 'stale_weigh_ins', tone: 'neutral', dayCount: projection.elapsedDays };
}

/** Reports a long gap that ended within RECENT_DAYS, unless the member always weighs in rarely. */
export function detectResumedWeighIns({ projection }: InsightContext): Insight | null {
  const { segment } = projection;
  const weighInDays = segment.flatMap(({ weightKg }, day) => (weightKg === null ? [] : day));
  const gaps = weighInDays
    .map((endDay, index) => ({ endDay, dayCount: endDay - (weighInDays[index - 1] ?? endDay) }))
    .slice(1);
  const longGap = gaps.findLast(
    ({ endDay, dayCount }) =>
      dayCount >= MIN_LONG_GAP_DAYS && endDay >= segment.length - RECENT_DAYS,
  );
  if (!longGap || median(gaps.map(({ dayCount }) => dayCount)) > STALE_AFTER_DAYS) return null;
  return { code: 'resumed_weigh_ins', tone: 'neutral', gapDays: longGap.dayCount };
}

export function detectWaterSpike({ projection }: InsightContext): Insight | null {
  const riseKg = measureSpike(projection.segment, projection.segment.length - 1);
  const previous = projection.segment.at(-2);
  if (riseKg === null || !previous || projection.elapsedDays > 1) return null;
  return {
    code: 'water_spike',
    tone: 'neutral',
    riseKg: roundKg(riseKg),
    trendChangeKg: roundKg(projection.startKg - previous.trendKg),
  };
}

export function detectRapidLoss(context: InsightContext): Insight | null {
  const { segment, startKg } = context.projection;
  const recentPoints = segment.slice(-RECENT_DAYS - 1);
  const fit = fitLine(recentPoints);
  if (context.forecast.isProvisional || !fit) return null;
  const kgPerWeek = fit.kgPerDay * 7;
  if (kgPerWeek >= UNSAFE_LOSS_PACE * startKg) return null;
  return {
    code: 'rapid_loss',
    tone: 'caution',
    kgPerWeek: roundKg(kgPerWeek),
    percentPerWeek: roundToDecimals((-100 * kgPerWeek) / startKg, 1),
    dayCount: recentPoints.length - 1,
    adjustmentKcal: toSafeAdjustment(context, toDailyKcal(MAX_LOSS_PACE * startKg - kgPerWeek)),
  };
}

/** Compares the pace of the last RECENT_DAYS with that of the EARLIER_DAYS before them. */
export function detectPaceChange(context: InsightContext): Insight | null {
  const points = removeSpikes(context.projection.segment.slice(-RECENT_DAYS - EARLIER_DAYS));
  const recent = fitLine(points.slice(-RECENT_DAYS - 1));
  const earlier = fitLine(points.slice(0, -RECENT_DAYS));
  if (!recent || !earlier) return null;

  // Progress is in kg a week towards the goal.
  const direction = getGoalDirection(context.goal);
  const recentProgress = direction * recent.kgPerDay * 7;
  const earlierProgress = direction * earlier.kgPerDay * 7;
  const margin = MIN_Z_SCORE * Math.hypot(recent.standardError, earlier.standardError) * 7;
  const hasSlowed =
    earlierProgress > MIN_KG_PER_WEEK &&
    recentProgress < Math.min(SLOWING_RATIO * earlierProgress, earlierProgress - margin);
  if (!hasSlowed) return null;
  return {
    code: recentProgress < -MIN_KG_PER_WEEK ? 'pace_reversing' : 'pace_slowing',
    tone: 'warning',
    recentKgPerWeek: roundKg(recent.kgPerDay * 7),
    earlierKgPerWeek: roundKg(earlier.kgPerDay * 7),
    dayCount: RECENT_DAYS,
    adjustmentKcal: suggestCorrection(context, direction),
  };
}

export function detectPlateau(context: InsightContext): Insight | null {
  const { segment } = context.projection;
  const fit = fitLine(segment.slice(-PLATEAU_DAYS - 1));
  if (segment.length < PLATEAU_DAYS || !fit || Math.abs(fit.kgPerDay * 7) >= MIN_KG_PER_WEEK)
    return null;
  return {
    code: 'plateau',
    tone: 'warning',
    trendKg: context.forecast.trendKg,
    dayCount: PLATEAU_DAYS,
    adjustmentKcal: suggestCorrection(context, getGoalDirection(context.goal)),
  };
}
