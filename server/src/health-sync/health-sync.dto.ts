import { z } from 'zod';
import {
  createTextSchema,
  instantSchema,
  localDateSchema,
  timeZoneSchema,
  weightKgSchema,
} from '../http/field-schemas.js';

const MAX_LIST_LENGTH = 2000;
const MAX_DURATION_MIN = 7 * 24 * 60;

const externalIdSchema = createTextSchema(200);

// These fields only describe a record, so an unusable value is dropped and the record is kept.
const sourceAppSchema = createTextSchema(100).optional().catch(undefined);
const recordSchema = z.object({
  externalId: externalIdSchema,
  timeZone: timeZoneSchema
    .optional()
    .catch(undefined)
    .describe("Defaults to the member's time zone"),
  sourceId: createTextSchema(200)
    .optional()
    .catch(undefined)
    .describe('A package name or bundle id'),
  sourceApp: sourceAppSchema.describe('The name to show when sourceId is not a known app'),
});

export const healthWeighInSchema = recordSchema.extend({
  weightKg: weightKgSchema,
  takenAt: instantSchema,
});
export type HealthWeighIn = z.infer<typeof healthWeighInSchema>;

export const healthWorkoutSchema = recordSchema.extend({
  type: createTextSchema(100).describe('The name of a HealthKit or Health Connect workout type'),
  isIndoor: z.boolean().optional(),
  start: instantSchema,
  durationMin: z.number().positive().max(MAX_DURATION_MIN),
  kcal: z.number().min(0).max(50_000).nullish(),
});
export type HealthWorkout = z.infer<typeof healthWorkoutSchema>;

export const healthStepsSchema = z.object({
  date: localDateSchema,
  count: z.int().min(0).max(500_000).describe("The platform's total for the day"),
  sourceApp: sourceAppSchema,
});
export type HealthSteps = z.infer<typeof healthStepsSchema>;

/** Documents the items as itemSchema but accepts any: parseHealthBatch validates them one by one. */
function createRecordListSchema(
  id: string,
  itemSchema: z.ZodType,
): z.ZodOptional<z.ZodArray<z.ZodUnknown>> {
  const jsonSchema = z.toJSONSchema(itemSchema, { io: 'input', target: 'openapi-3.0' });
  return z
    .array(z.unknown().meta({ ...jsonSchema, id }))
    .max(MAX_LIST_LENGTH)
    .optional();
}

export const healthBatchSchema = z
  .object({
    weighIns: createRecordListSchema('HealthWeighIn', healthWeighInSchema),
    workouts: createRecordListSchema('HealthWorkout', healthWorkoutSchema),
    steps: createRecordListSchema('HealthSteps', healthStepsSchema),
    deletedExternalIds: z.array(externalIdSchema).max(MAX_LIST_LENGTH).optional(),
  })
  .meta({ id: 'HealthBatch' });
export type HealthBatch = z.infer<typeof healthBatchSchema>;

const skippedRecordSchema = z
  .object({ path: z.string(), message: z.string() })
  .meta({ id: 'SkippedRecord' });
export type SkippedRecord = z.infer<typeof skippedRecordSchema>;

export const healthSyncResultSchema = z
  .object({
    changedWeighInCount: z.int().describe('Weigh-ins that the batch added, updated or deleted'),
    flaggedWeighInCount: z.int().describe('Those of them that now wait for review'),
    skipped: z.array(skippedRecordSchema),
  })
  .meta({ id: 'HealthSyncResult' });
export type HealthSyncResult = z.infer<typeof healthSyncResultSchema>;
