import { mean } from 'simple-statistics';
import type { TrendPoint } from './trend.js';

const MIN_SPIKE_KG = 1;
const COMPARED_WEEKS = [1, 2, 3, 4, 5, 6];

/** Returns how far the daily weight at index is above the higher of its adjacent days. */
function measureRise(points: TrendPoint[], index: number): number | null {
  const [previous, point, next = previous] = [points[index - 1], points[index], points[index + 1]];
  if (!previous || !point || !next) return null;
  return point.interpolatedKg - Math.max(previous.interpolatedKg, next.interpolatedKg);
}

/** Returns the mean overnight rise on the weekday of index in earlier weeks, or 0 if it falls. */
function measureUsualRise(points: TrendPoint[], index: number): number {
  const risesKg = COMPARED_WEEKS.flatMap((week) => {
    const [previous, point] = [points[index - 7 * week - 1], points[index - 7 * week]];
    return previous && point ? point.interpolatedKg - previous.interpolatedKg : [];
  });
  return risesKg.length === 0 ? 0 : Math.max(0, mean(risesKg));
}

/**
 * Returns the height of the spike at index of points, which are on consecutive days. It is null
 * unless the rise exceeds the member's usual one for that weekday by MIN_SPIKE_KG.
 */
export function measureSpike(points: TrendPoint[], index: number): number | null {
  const riseKg = measureRise(points, index);
  if (riseKg === null || riseKg < MIN_SPIKE_KG) return null;
  return riseKg - measureUsualRise(points, index) >= MIN_SPIKE_KG ? riseKg : null;
}

/** Treats each spike as a day without a weigh-in, at the weight of the day before. */
export function removeSpikes(points: TrendPoint[]): TrendPoint[] {
  return points.map((point, index) => {
    const previous = points[index - 1];
    if (!previous || measureSpike(points, index) === null) return point;
    return { ...point, weightKg: null, interpolatedKg: previous.interpolatedKg };
  });
}
