import { mean } from 'simple-statistics';
import { roundKg } from '../engine/numbers.js';
import { type Projection, projectPoint } from '../engine/projection.js';
import { countDaysBetween, type TrendPoint } from '../engine/trend.js';
import type { ForecastPoint, TypicalMiss } from '../forecast.dto.js';
import type { Snapshot } from './snapshots.dto.js';
import type { SnapshotRow } from './snapshots.table.js';

const HORIZONS_DAYS = [7, 28, 84];
/** In order of preference. */
const TYPICAL_MISS_HORIZONS_DAYS = [28, 7];
const MIN_SCORED_COUNT = 3;

export function listSnapshotPoints(projection: Projection): ForecastPoint[] {
  return HORIZONS_DAYS.map((days) => projectPoint(projection, projection.elapsedDays + days));
}

/** Sets each prediction of rows beside the daily weight of its date. */
export function scoreSnapshots(rows: SnapshotRow[], trend: TrendPoint[]): Snapshot[] {
  const weightsByDate = new Map(trend.map((day) => [day.date, roundKg(day.interpolatedKg)]));
  return rows.map((row) => ({
    ...row,
    computedAt: row.computedAt.toISOString(),
    points: row.points.map((point) => {
      const actualKg = weightsByDate.get(point.date) ?? null;
      return {
        ...point,
        horizonDays: countDaysBetween(row.localDate, point.date),
        actualKg,
        missKg: actualKg === null ? null : roundKg(actualKg - point.kg),
      };
    }),
  }));
}

export function computeTypicalMiss(snapshots: Snapshot[]): TypicalMiss | null {
  const points = snapshots.flatMap((snapshot) => snapshot.points);
  for (const horizonDays of TYPICAL_MISS_HORIZONS_DAYS) {
    const missesKg = points
      .filter((point) => point.horizonDays === horizonDays)
      .flatMap(({ missKg }) => (missKg === null ? [] : Math.abs(missKg)));
    if (missesKg.length >= MIN_SCORED_COUNT)
      return { horizonDays, missKg: roundKg(mean(missesKg)), forecastCount: missesKg.length };
  }
  return null;
}
