import { z } from 'zod';
import { localDateSchema } from '../http/field-schemas.js';
import { createPageSchema } from '../http/pagination.js';
import type { WorkoutRow } from './fitness.table.js';
import { SOURCE_ICONS } from './source-apps.js';
import { WORKOUT_CATEGORIES } from './workout-names.js';

export const sourceIconSchema = z
  .enum(SOURCE_ICONS)
  .meta({ id: 'SourceIcon', description: 'The key of an icon that the app bundles' });

const workoutSchema = z
  .object({
    id: z.uuid(),
    externalId: z.string(),
    sourceApp: z.string(),
    sourceIcon: sourceIconSchema,
    type: z.string(),
    displayName: z.string(),
    category: z.enum(WORKOUT_CATEGORIES).meta({ id: 'WorkoutCategory' }),
    start: z.iso.datetime(),
    timeZone: z.string(),
    localDate: z.iso.date(),
    durationMin: z.number(),
    kcal: z.number().nullable(),
  })
  .meta({ id: 'Workout' });
export type Workout = z.infer<typeof workoutSchema>;

export const workoutPageSchema = createPageSchema('WorkoutPage', workoutSchema);

export const fitnessWeekQuerySchema = z.object({
  endDate: localDateSchema.optional().describe("Defaults to today in the member's time zone"),
});
export type FitnessWeekQuery = z.infer<typeof fitnessWeekQuerySchema>;

const stepDaySchema = z
  .object({ date: z.iso.date(), count: z.int().nullable() })
  .meta({ id: 'StepDay' });

export const fitnessWeekSchema = z
  .object({
    steps: z.array(stepDaySchema).describe('The seven days that end on endDate, oldest first'),
    averageStepCount: z.int().nullable().describe('The mean of the past days that have a count'),
    stepSource: z.object({ sourceApp: z.string(), sourceIcon: sourceIconSchema }).nullable(),
    workoutCount: z.int(),
    workoutDurationMin: z.number(),
  })
  .meta({ id: 'FitnessWeek' });
export type FitnessWeek = z.infer<typeof fitnessWeekSchema>;

export function toWorkout(row: WorkoutRow): Workout {
  return { ...row, start: row.start.toISOString() };
}
