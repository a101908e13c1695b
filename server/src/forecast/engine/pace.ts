import { linearRegression, rootMeanSquare } from 'simple-statistics';
import { fitLine } from './line-fit.js';
import type { ModelParameters } from './model-parameters.js';
import { MONTH_DAYS } from './monthly-pattern.js';
import { clampValue, smoothExponentially } from './numbers.js';
import type { TrendPoint } from './trend.js';

/** A slope measured over this many days counts half. */
const HALF_MATURITY_DAYS = 14;
const MIN_DEVIATION_KG = 0.01;
/** Fewer weigh-ins leave more scale noise in the deviation, so it is penalized less. */
const WEIGH_IN_SHARE_EXPONENT = 0.2;
const RECENT_SLOPE_Z_SCORE = 1.5;

export interface Pace {
  /** The least-squares slope of the daily weights. */
  slopeKgPerDay: number;
  /** From 0 to 1: how closely the member keeps to a straight line. */
  consistency: number;
  /** From 0 to 1: whether the history is long enough to show a slope. */
  maturity: number;
  /** The part of the slope that is expected to continue. */
  kgPerDay: number;
}

/** Keeps kgPerDay within what the last month's weigh-ins allow, so that a stop shows early. */
function limitToRecentSlope(kgPerDay: number, points: TrendPoint[]): number {
  const recent = fitLine(points.slice(-MONTH_DAYS - 1));
  if (!recent) return kgPerDay;
  const direction = Math.sign(kgPerDay);
  const maxSpeed = direction * recent.kgPerDay + RECENT_SLOPE_Z_SCORE * recent.standardError;
  return direction * clampValue(maxSpeed, 0, Math.abs(kgPerDay));
}

/** The odds grow linearly at first, so that a first week's progress already gives a goal date. */
function computeMaturity(spanDays: number): number {
  const spanRatio = spanDays / HALF_MATURITY_DAYS;
  const odds = Math.max(spanRatio, spanRatio ** 3);
  return odds / (1 + odds);
}

/** Estimates the pace of points, which are on consecutive days. */
export function estimatePace(
  points: TrendPoint[],
  persistence: number,
  { deviationPenalty, deviationSmoothing }: ModelParameters,
): Pace {
  const spanDays = points.length - 1;
  const { m: slopeKgPerDay, b: interceptKg } = linearRegression(
    points.map((point, day) => [day, point.interpolatedKg]),
  );
  const residualsKg = points.map(
    (point, day) => point.interpolatedKg - interceptKg - slopeKgPerDay * day,
  );
  const deviationKg = Math.max(
    rootMeanSquare(smoothExponentially(residualsKg, deviationSmoothing)),
    MIN_DEVIATION_KG,
  );
  const weighInShare = points.filter((point) => point.weightKg !== null).length / points.length;
  const penalty = deviationPenalty * Math.max(weighInShare, 1 / 7) ** WEIGH_IN_SHARE_EXPONENT;
  const signalRatio = (persistence * slopeKgPerDay * spanDays) / (penalty * deviationKg ** 2);
  const consistency = signalRatio ** 2 / (1 + signalRatio ** 2);
  const maturity = computeMaturity(spanDays);
  const kgPerDay = limitToRecentSlope(slopeKgPerDay * consistency * maturity, points);
  return { slopeKgPerDay, consistency, maturity, kgPerDay };
}
