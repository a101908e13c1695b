import { randomLcg, randomNormal } from 'd3-random';
import type { GoalTerms } from './forecast-input.js';
import { getGoalDirection } from './goal-progress.js';
import { clampValue } from './numbers.js';
import type { Projection } from './projection.js';
import { TREND_SMOOTHING } from './trend.js';

const PATH_COUNT = 500;
const MIN_STEP_DAYS = 7;
/** Beyond this many weeks, the steps get longer instead of more numerous. */
const MAX_STEP_COUNT = 105;
const RANDOM_SEED = 0.5;
const TREND_LAG_DAYS = (1 - TREND_SMOOTHING) / TREND_SMOOTHING;

const PACE_FADING_DAYS = 150;
const EVENTUAL_PACE_SD_KG_PER_DAY = 0.015;
/** Paths rescale the band's deviations: their pace fades, and the trend ignores short swings. */
const RATE_SD_SCALE = 1.6;
const DRIFT_SD_SCALE = 0.75;

interface PathOutcome {
  /** The day of the projection on which the path's trend reached the target, if it did. */
  reachedDay: number | null;
  finalTrendKg: number;
}

const drawNormal = randomNormal.source(randomLcg(RANDOM_SEED))();

/** Standard normal draws. Every simulation uses the same ones, so equal inputs give equal results. */
const PATH_DRAWS = Array.from({ length: PATH_COUNT }, () => ({
  initialPace: drawNormal(),
  eventualPace: drawNormal(),
  steps: Array.from({ length: MAX_STEP_COUNT }, drawNormal),
}));

/**
 * Simulates the trend over dayCount days. In each path the weight drifts at random, and the pace
 * starts near the projected rate and fades to a random one near 0.
 */
export function simulatePaths(
  projection: Projection,
  goal: GoalTerms,
  dayCount: number,
): PathOutcome[] {
  const { targetWeightKg } = goal;
  const direction = getGoalDirection(goal);
  const stepDays = Math.max(MIN_STEP_DAYS, dayCount / MAX_STEP_COUNT);
  const paceFading = 1 - Math.exp(-stepDays / PACE_FADING_DAYS);
  const rateSdKgPerDay = RATE_SD_SCALE * Math.sqrt(projection.rateVariance);
  const driftSdKg = DRIFT_SD_SCALE * Math.sqrt(projection.driftVariancePerDay * stepDays);
  // These two shares apply stepDays daily trend steps at once to a weight that changes linearly.
  const gapShare = 1 - (1 - TREND_SMOOTHING) ** stepDays;
  const changeShare = 1 - (gapShare * TREND_LAG_DAYS) / stepDays;

  return PATH_DRAWS.map(({ initialPace, eventualPace, steps }) => {
    const eventualKgPerDay = EVENTUAL_PACE_SD_KG_PER_DAY * eventualPace;
    let kgPerDay = projection.kgPerDay + rateSdKgPerDay * initialPace;
    let weightKg = projection.startKg + projection.lagKg;
    let trendKg = projection.startKg;
    let day = 0;
    for (const draw of steps) {
      if (day >= dayCount) break;
      const changeKg = kgPerDay * stepDays + driftSdKg * draw;
      const trendChangeKg = gapShare * (weightKg - trendKg) + changeShare * changeKg;
      if (direction * (trendKg + trendChangeKg - targetWeightKg) > 0) {
        const reachedDay =
          day + stepDays * clampValue((targetWeightKg - trendKg) / trendChangeKg, 0, 1);
        if (reachedDay <= dayCount) return { reachedDay, finalTrendKg: targetWeightKg };
      }
      trendKg += trendChangeKg;
      weightKg += changeKg;
      kgPerDay += paceFading * (eventualKgPerDay - kgPerDay);
      day += stepDays;
    }
    return { reachedDay: null, finalTrendKg: trendKg };
  });
}
