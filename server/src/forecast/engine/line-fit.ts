import { linearRegression, linearRegressionLine, sum, variance } from 'simple-statistics';
import type { TrendPoint } from './trend.js';

const MIN_WEIGH_IN_COUNT = 3;

export interface LineFit {
  kgPerDay: number;
  /** The standard error of kgPerDay. */
  standardError: number;
}

/** Fits a least-squares line to the weigh-ins of points, which are on consecutive days. */
export function fitLine(points: TrendPoint[]): LineFit | null {
  const samples = points.flatMap(({ weightKg }, day): [number, number][] =>
    weightKg === null ? [] : [[day, weightKg]],
  );
  if (samples.length < MIN_WEIGH_IN_COUNT) return null;

  const line = linearRegression(samples);
  const predictWeight = linearRegressionLine(line);
  const residualVariance =
    sum(samples.map(([day, weightKg]) => (weightKg - predictWeight(day)) ** 2)) /
    (samples.length - 2);
  const daySumOfSquares = variance(samples.map(([day]) => day)) * samples.length;
  return { kgPerDay: line.m, standardError: Math.sqrt(residualVariance / daySumOfSquares) };
}
