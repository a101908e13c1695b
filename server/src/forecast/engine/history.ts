import { addDays } from '../../time/local-date.js';
import type { HistoryPoint } from '../forecast.dto.js';
import { roundKg, roundToDecimals } from './numbers.js';
import type { TrendPoint } from './trend.js';

const RECENT_HISTORY_DAYS = 90;
const DAILY_POINT_COUNT = 365;
const MAX_THINNED_POINT_COUNT = 150;

export function toHistoryPoint({ date, trendKg, weightKg }: TrendPoint): HistoryPoint {
  return {
    date,
    trendKg: roundKg(trendKg),
    weightKg: weightKg === null ? null : roundToDecimals(weightKg, 3),
  };
}

/** Returns the RECENT_HISTORY_DAYS that end with the last weigh-in. */
export function listRecentHistory(trend: TrendPoint[]): HistoryPoint[] {
  const lastPoint = trend.at(-1);
  if (!lastPoint) return [];
  const cutoffDate = addDays(lastPoint.date, -RECENT_HISTORY_DAYS);
  return trend.filter((point) => point.date > cutoffDate).map(toHistoryPoint);
}

/** Returns the last DAILY_POINT_COUNT points, after an even sample of the earlier weigh-ins. */
export function listThinnedHistory(trend: TrendPoint[]): HistoryPoint[] {
  const earlier = trend.slice(0, -DAILY_POINT_COUNT).filter((point) => point.weightKg !== null);
  const stride = Math.ceil(earlier.length / MAX_THINNED_POINT_COUNT);
  return [
    ...earlier.filter((_point, index) => index % stride === 0),
    ...trend.slice(-DAILY_POINT_COUNT),
  ].map(toHistoryPoint);
}
