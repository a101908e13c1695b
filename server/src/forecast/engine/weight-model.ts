import { fitLine } from './line-fit.js';
import type { TrendPoint } from './trend.js';

export interface WeightEstimate {
  /** The estimated weight on the last day, minus the trend. */
  lagKg: number;
  kgPerDay: number;
  noiseVariance: number;
  driftVariancePerDay: number;
  rateVariance: number;
}

/** Estimates the current weight and pace from segment, whose points are on consecutive days. */
export function estimateWeight(segment: TrendPoint[]): WeightEstimate {
  const fit = fitLine(segment.slice(-56));
  const priorVariance = 0.05 ** 2;
  const kgPerDay = fit
    ? (fit.kgPerDay * priorVariance) /
      (priorVariance + fit.standardError ** 2 + 3 / segment.length ** 3)
    : 0;
  return {
    lagKg: kgPerDay * Math.min(9, segment.length),
    kgPerDay,
    noiseVariance: 0.25,
    driftVariancePerDay: 0.02,
    rateVariance: 0.025 ** 2,
  };
}
