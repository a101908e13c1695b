import { randomLcg, randomNormal } from 'd3-random';
import type { GoalTerms } from './forecast-input.js';
import { getGoalDirection } from './goal-progress.js';
import type { Projection } from './projection.js';
import { TREND_SMOOTHING } from './trend.js';

const PATH_COUNT = 500;
const STEP_COUNT = 26;
const RANDOM_SEED = 0.5;
const PACE_PERSISTENCE_DAYS = 200;
const PACE_SD_KG_PER_DAY = 0.025;

export interface PathOutcome {
  /** The day of the projection on which the path's trend reached the target, if it did. */
  reachedDay: number | null;
  finalTrendKg: number;
}

const drawNormal = randomNormal.source(randomLcg(RANDOM_SEED))();

/** Standard normal draws. Every simulation uses the same ones, so equal inputs give equal results. */
const PATH_DRAWS = Array.from({ length: PATH_COUNT }, () => ({
  initialPace: drawNormal(),
  steps: Array.from({ length: STEP_COUNT }, () => ({ weight: drawNormal(), pace: drawNormal() })),
}));

/** Simulates the trend over dayCount days. In each path the pace fades and changes at random. */
export function simulatePaths(
  projection: Projection,
  goal: GoalTerms,
  dayCount: number,
): PathOutcome[] {
  const direction = getGoalDirection(goal);
  const stepDays = dayCount / STEP_COUNT;
  const paceRetention = Math.exp(-stepDays / PACE_PERSISTENCE_DAYS);
  const paceStepSd = PACE_SD_KG_PER_DAY * Math.sqrt(1 - paceRetention ** 2);
  const weightStepSd = Math.sqrt(projection.driftVariancePerDay * stepDays);
  const stepSmoothing = 1 - (1 - TREND_SMOOTHING) ** stepDays;

  return PATH_DRAWS.map(({ initialPace, steps }) => {
    let trendKg = projection.startKg;
    let weightKg = projection.startKg + projection.lagKg;
    let kgPerDay = projection.kgPerDay + Math.sqrt(projection.rateVariance) * initialPace;
    let day = 0;
    for (const draws of steps) {
      const changeKg = kgPerDay * stepDays + weightStepSd * draws.weight;
      trendKg += stepSmoothing * (weightKg + changeKg / 2 - trendKg);
      weightKg += changeKg;
      kgPerDay = kgPerDay * paceRetention + paceStepSd * draws.pace;
      day += stepDays;
      if (direction * (trendKg - goal.targetWeightKg) > 0)
        return { reachedDay: day, finalTrendKg: trendKg };
    }
    return { reachedDay: null, finalTrendKg: trendKg };
  });
}
