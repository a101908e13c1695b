import { variance } from 'simple-statistics';
import type { ModelParameters } from './model-parameters.js';
import { measureMonthlyPattern, MONTH_DAYS } from './monthly-pattern.js';
import { smoothExponentially } from './numbers.js';
import { estimatePace, type Pace } from './pace.js';
import { removeSpikes } from './spikes.js';
import type { TrendPoint } from './trend.js';

const PACE_WINDOW_DAYS = 56;
/** Without a consistent pace, the rest of a gap between weight and trend tends to revert. */
const MIN_CLOSED_LAG_SHARE = 0.75;

const NOISE_WINDOW_DAYS = 112;
const PRIOR_NOISE_VARIANCE = 0.3;
const PRIOR_WEIGH_IN_COUNT = 5;
const MIN_DRIFT_VARIANCE_PER_DAY = 0.011;
/** The rate is at least as uncertain as the mean drift of this many days. */
const RATE_AVERAGING_DAYS = 400;
const RELATIVE_RATE_SD = 0.23;
const UNKNOWN_RATE_SD_KG_PER_DAY = 0.04;

/** Variances are in kg², and rateVariance in (kg a day)². */
export interface WeightEstimate {
  /** The estimated weight on the last day, minus the trend. */
  lagKg: number;
  kgPerDay: number;
  noiseVariance: number;
  driftVariancePerDay: number;
  rateVariance: number;
}

/** Smooths the distance of the daily weights from a line at the pace through the last trend value. */
function estimateLag(points: TrendPoint[], pace: Pace, levelSmoothing: number): number {
  const lastTrendKg = points.at(-1)?.trendKg ?? 0;
  const gapsKg = points.map(
    (point, day) => point.interpolatedKg + pace.kgPerDay * (points.length - 1 - day) - lastTrendKg,
  );
  const gapKg = smoothExponentially(gapsKg, levelSmoothing).at(-1) ?? 0;
  return gapKg * (MIN_CLOSED_LAG_SHARE + (1 - MIN_CLOSED_LAG_SHARE) * pace.consistency);
}

/** Returns the variance of the weigh-ins around the trend, pulled to a typical one while they are few. */
function estimateNoiseVariance(segment: TrendPoint[]): number {
  const residualsKg = segment
    .slice(-NOISE_WINDOW_DAYS)
    .filter((point) => point.weightKg !== null)
    .map((point) => point.interpolatedKg - point.trendKg);
  return (
    (variance(residualsKg) * residualsKg.length + PRIOR_NOISE_VARIANCE * PRIOR_WEIGH_IN_COUNT) /
    (residualsKg.length + PRIOR_WEIGH_IN_COUNT)
  );
}

/** Estimates the current weight and pace from segment, whose points are on consecutive days. */
export function estimateWeight(segment: TrendPoint[], parameters: ModelParameters): WeightEstimate {
  const points = removeSpikes(segment.slice(-PACE_WINDOW_DAYS - 1));
  const { persistence, residualVariance } = measureMonthlyPattern(segment);
  const pace = estimatePace(points, persistence, parameters);
  const driftVariancePerDay = MIN_DRIFT_VARIANCE_PER_DAY + residualVariance / MONTH_DAYS;
  return {
    lagKg: estimateLag(points, pace, parameters.levelSmoothing),
    kgPerDay: pace.kgPerDay,
    noiseVariance: estimateNoiseVariance(segment),
    driftVariancePerDay,
    rateVariance:
      driftVariancePerDay / RATE_AVERAGING_DAYS +
      (RELATIVE_RATE_SD * pace.slopeKgPerDay) ** 2 +
      (UNKNOWN_RATE_SD_KG_PER_DAY * (1 - pace.maturity)) ** 2,
  };
}
