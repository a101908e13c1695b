import { z } from 'zod';
import { isTooFarInFuture } from '../time/log-time.js';
import {
  type HealthBatch,
  type HealthSteps,
  healthStepsSchema,
  type HealthWeighIn,
  healthWeighInSchema,
  type HealthWorkout,
  healthWorkoutSchema,
  type SkippedRecord,
} from './health-sync.dto.js';

interface ParsedBatch {
  weighIns: HealthWeighIn[];
  workouts: HealthWorkout[];
  steps: HealthSteps[];
  skipped: SkippedRecord[];
}

function keepLastByKey<Item>(items: Item[], key: keyof Item): Item[] {
  return [...new Map(items.map((item) => [item[key], item])).values()];
}

/** Separates valid records from invalid ones. Of records with the same key, the last one counts. */
export function parseHealthBatch(batch: HealthBatch, now: Date): ParsedBatch {
  const skipped: SkippedRecord[] = [];

  function parseList<TimeField extends string, Item extends Record<TimeField, string>>(
    listName: 'weighIns' | 'workouts' | 'steps',
    schema: z.ZodType<Item>,
    timeField: TimeField,
  ): Item[] {
    const itemSchema = schema.refine((item) => !isTooFarInFuture(new Date(item[timeField]), now), {
      path: [timeField],
      message: 'Must be at most one day in the future',
    });
    return (batch[listName] ?? []).flatMap((input, index) => {
      const result = itemSchema.safeParse(input);
      if (result.success) return [result.data];
      for (const { path, message } of result.error.issues.slice(0, 1)) {
        skipped.push({ path: z.core.toDotPath([listName, index, ...path]), message });
      }
      return [];
    });
  }

  return {
    weighIns: keepLastByKey(parseList('weighIns', healthWeighInSchema, 'takenAt'), 'externalId'),
    workouts: keepLastByKey(parseList('workouts', healthWorkoutSchema, 'start'), 'externalId'),
    steps: keepLastByKey(parseList('steps', healthStepsSchema, 'date'), 'date'),
    skipped,
  };
}
