import { describeWorkout } from '../fitness/describe-workout.js';
import type { DailyStepsRow, NewWorkoutRow } from '../fitness/fitness.table.js';
import { resolveSource } from '../fitness/source-apps.js';
import { toLocalDate } from '../time/local-date.js';
import type { UserRow } from '../users/users.table.js';
import type { NewWeighInRow } from '../weigh-ins/weigh-ins.table.js';
import type { HealthSteps, HealthWeighIn, HealthWorkout } from './health-sync.dto.js';

export type SyncedWeighInRow = NewWeighInRow & { externalId: string };

export function toWeighInRow(user: UserRow, record: HealthWeighIn): SyncedWeighInRow {
  const takenAt = new Date(record.takenAt);
  const timeZone = record.timeZone ?? user.timeZone;
  return {
    userId: user.id,
    externalId: record.externalId,
    // Rounded to the column's scale, so that an unchanged record equals its stored row.
    weightKg: Number(record.weightKg.toFixed(3)),
    takenAt,
    timeZone,
    localDate: toLocalDate(takenAt, timeZone),
    source: 'health',
    sourceApp: resolveSource(record).sourceApp,
  };
}

export function toWorkoutRow(user: UserRow, record: HealthWorkout): NewWorkoutRow {
  const start = new Date(record.start);
  const timeZone = record.timeZone ?? user.timeZone;
  return {
    ...resolveSource(record),
    ...describeWorkout(record.type, record.isIndoor),
    userId: user.id,
    externalId: record.externalId,
    type: record.type,
    start,
    timeZone,
    localDate: toLocalDate(start, timeZone),
    durationMin: record.durationMin,
    kcal: record.kcal ?? null,
  };
}

export function toStepsRow(user: UserRow, record: HealthSteps): DailyStepsRow {
  return { ...resolveSource(record), userId: user.id, date: record.date, count: record.count };
}
