import { sumSimple } from 'simple-statistics';
import { clampValue } from './numbers.js';
import type { TrendPoint } from './trend.js';

export const MONTH_DAYS = 28;

/** Persistence starts at 1, with the weight of a month of 1 kg changes that carried on. */
const PRIOR_PERSISTENCE_WEIGHT = MONTH_DAYS;
const MIN_PERSISTENCE = 0.3;
const PRIOR_RESIDUAL_VARIANCE = 1;
const PRIOR_RESIDUAL_COUNT = 3 * MONTH_DAYS;

interface MonthlyPattern {
  /** The share of a month's trend change that the member repeats in the next month. */
  persistence: number;
  /** The variance in kg² of the part of a month's change that persistence does not explain. */
  residualVariance: number;
}

/** Regresses each month's trend change on the month before. segment is on consecutive days. */
export function measureMonthlyPattern(segment: TrendPoint[]): MonthlyPattern {
  const changesKg: [first: number, second: number][] = [];
  segment.forEach((start, index) => {
    const middle = segment[index + MONTH_DAYS];
    const end = segment[index + 2 * MONTH_DAYS];
    if (middle && end)
      changesKg.push([middle.trendKg - start.trendKg, end.trendKg - middle.trendKg]);
  });

  const productSum = sumSimple(changesKg.map(([first, second]) => first * second));
  const squareSum = sumSimple(changesKg.map(([first]) => first ** 2));
  const persistence = clampValue(
    (productSum + PRIOR_PERSISTENCE_WEIGHT) / (squareSum + PRIOR_PERSISTENCE_WEIGHT),
    MIN_PERSISTENCE,
    1,
  );
  const residualSum = sumSimple(
    changesKg.map(([first, second]) => (second - persistence * first) ** 2),
  );
  return {
    persistence,
    residualVariance:
      (residualSum + PRIOR_RESIDUAL_VARIANCE * PRIOR_RESIDUAL_COUNT) /
      (changesKg.length + PRIOR_RESIDUAL_COUNT),
  };
}
