import { createHmac } from 'node:crypto';
import { millisecondsInMinute } from 'date-fns/constants';
import { weightKgSchema } from '../http/field-schemas.js';
import type { WeighInRow } from '../weigh-ins/weigh-ins.table.js';
import { iterateBatches } from './iterate-batches.js';
import { KG_PER_UNIT } from './reader/units.js';
import type { TimedRow } from './resolve-row-times.js';
import type { SkippedRows } from './skipped-rows.js';

export type ImportedWeighIn = Pick<
  WeighInRow,
  'weightKg' | 'takenAt' | 'timeZone' | 'localDate' | 'externalId'
>;

/** Weights are compared at 0.1 kg, because apps round one reading differently. */
function buildDayKey({ localDate, weightKg }: ImportedWeighIn): string {
  return `${localDate} ${weightKg.toFixed(1)}`;
}

function buildMinuteKey({ takenAt, weightKg }: ImportedWeighIn): string {
  return `${Math.floor(takenAt.getTime() / millisecondsInMinute)} ${weightKg.toFixed(1)}`;
}

/** Identifies a row after an edit or deletion. It is hashed so that a tombstone reveals no weight. */
function buildExternalId(statedTime: string, weightKg: number, hashKey: string): string {
  const hash = createHmac('sha256', hashKey).update(`${statedTime}:${weightKg}`);
  return `import:${hash.digest('base64url')}`;
}

/** Returns the valid weigh-ins of rows that are not among storedWeighIns. */
export async function selectNewWeighIns(
  rows: TimedRow[],
  storedWeighIns: ImportedWeighIn[],
  hashKey: string,
  skippedRows: SkippedRows,
): Promise<ImportedWeighIn[]> {
  const knownKeys = new Set<string | null>();
  for await (const batch of iterateBatches(storedWeighIns)) {
    for (const stored of batch) {
      knownKeys.add(stored.externalId).add(buildDayKey(stored)).add(buildMinuteKey(stored));
    }
  }

  const weighIns: ImportedWeighIn[] = [];
  for await (const batch of iterateBatches(rows)) {
    for (const { weight, line, timestamp, instant, timeZone, localDate, statedTime } of batch) {
      if (!weight?.unit) continue;
      const weightKg = Number((weight.amount * KG_PER_UNIT[weight.unit]).toFixed(3));
      const externalId = buildExternalId(statedTime, weightKg, hashKey);
      const weighIn = { weightKg, takenAt: instant, timeZone, localDate, externalId };
      const readingKey = timestamp.time ? buildMinuteKey(weighIn) : buildDayKey(weighIn);

      if (!weightKgSchema.safeParse(weightKg).success) {
        skippedRows.add(line, 'weight_out_of_range');
      } else if (knownKeys.has(externalId) || knownKeys.has(readingKey)) {
        skippedRows.add(line, 'duplicate_weigh_in');
      } else {
        knownKeys.add(externalId);
        weighIns.push(weighIn);
      }
    }
  }
  return weighIns;
}
