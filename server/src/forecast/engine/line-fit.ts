import { linearRegression, sumSimple, variance } from 'simple-statistics';
import type { TrendPoint } from './trend.js';

const MIN_WEIGH_IN_COUNT = 3;
/** Two imaginary residuals of typical size keep a few aligned weigh-ins from looking exact. */
const PRIOR_SUM_OF_SQUARES = 2 * 0.4 ** 2;

interface LineFit {
  kgPerDay: number;
  /** The standard error of kgPerDay. */
  standardError: number;
}

/** Fits a least-squares line to the weigh-ins of points, which are on consecutive days. */
export function fitLine(points: TrendPoint[]): LineFit | null {
  const samples: [day: number, weightKg: number][] = [];
  points.forEach(({ weightKg }, day) => {
    if (weightKg !== null) samples.push([day, weightKg]);
  });
  if (samples.length < MIN_WEIGH_IN_COUNT) return null;

  const { m: kgPerDay, b: interceptKg } = linearRegression(samples);
  const sumOfSquares = sumSimple(
    samples.map(([day, weightKg]) => (weightKg - interceptKg - kgPerDay * day) ** 2),
  );
  const residualVariance = (sumOfSquares + PRIOR_SUM_OF_SQUARES) / samples.length;
  const daySumOfSquares = variance(samples.map(([day]) => day)) * samples.length;
  return { kgPerDay, standardError: Math.sqrt(residualVariance / daySumOfSquares) };
}
