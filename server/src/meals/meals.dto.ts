import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  timeZoneSchema,
} from '../http/field-schemas.js';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import {
  type MealItemRow,
  type MealLogRow,
  mealMethodEnum,
  mealStatusEnum,
} from './meals.table.js';

const mealMethodSchema = z.enum(mealMethodEnum.enumValues).meta({ id: 'MealMethod' });
const mealStatusSchema = z.enum(mealStatusEnum.enumValues).meta({ id: 'MealStatus' });
const macroGramsSchema = z.number().min(0).max(2500).nullish();

export const mealTextSchema = createTextSchema(2000);
export const photoUrlSchema = z
  .string()
  .regex(/^\/media\/[0-9a-f-]{36}$/, 'Must be a photoUrl from POST /media');

export const mealItemInputSchema = z
  .object({
    name: createTextSchema(200),
    portion: createTextSchema(100).describe(
      'The measure that quantity counts, such as "slice" or "g"',
    ),
    quantity: z.number().positive().max(10_000).default(1),
    grams: z.number().min(0).max(10_000).nullish(),
    kcal: z.number().min(0).max(20_000).nullish(),
    proteinG: macroGramsSchema,
    carbsG: macroGramsSchema,
    fatG: macroGramsSchema,
  })
  .meta({
    id: 'MealItemInput',
    description: 'grams and nutrients are totals for quantity; null is unknown',
  });
export type MealItemInput = z.infer<typeof mealItemInputSchema>;

export const createMealSchema = z
  .object({
    id: idSchema,
    eatenAt: instantSchema,
    timeZone: timeZoneSchema.optional().describe("Defaults to the member's time zone"),
    method: mealMethodSchema,
    status: mealStatusSchema.optional(),
    text: mealTextSchema.nullish(),
    photoUrl: photoUrlSchema.nullish(),
    items: z.array(mealItemInputSchema).max(100),
  })
  .meta({
    id: 'CreateMeal',
    description: 'status defaults to saved. A draft uses no quota and may have no items.',
  });
export type CreateMeal = z.infer<typeof createMealSchema>;

export const updateMealSchema = createMealSchema
  .pick({ eatenAt: true, text: true, photoUrl: true, items: true })
  .extend({ status: z.enum(['saved']).describe('Saves a draft, which uses quota') })
  .partial()
  .meta({ id: 'UpdateMeal' });
export type UpdateMeal = z.infer<typeof updateMealSchema>;

export const mealQuerySchema = pageQuerySchema.extend({ status: mealStatusSchema.optional() });
export type MealQuery = z.infer<typeof mealQuerySchema>;

const mealItemSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    portion: z.string(),
    quantity: z.number(),
    grams: z.number().nullable(),
    kcal: z.number().nullable(),
    proteinG: z.number().nullable(),
    carbsG: z.number().nullable(),
    fatG: z.number().nullable(),
  })
  .meta({ id: 'MealItem' });

export const mealSchema = z
  .object({
    id: z.uuid(),
    eatenAt: z.iso.datetime(),
    timeZone: z.string(),
    localDate: z.iso.date(),
    method: mealMethodSchema,
    status: mealStatusSchema,
    text: z.string().nullable(),
    photoUrl: z.string().nullable(),
    totalKcal: z.number(),
    countsToQuota: z.boolean(),
    items: z.array(mealItemSchema),
  })
  .meta({ id: 'Meal' });
export type Meal = z.infer<typeof mealSchema>;

export const mealPageSchema = createPageSchema('MealPage', mealSchema);

const mealSuggestionSchema = z
  .object({ meal: mealSchema, logCount: z.int() })
  .meta({ id: 'MealSuggestion' });

export const mealSuggestionsSchema = z
  .object({ frequent: z.array(mealSuggestionSchema), recent: z.array(mealSuggestionSchema) })
  .meta({ id: 'MealSuggestions', description: 'Meals to repeat. No meal is in both lists.' });
export type MealSuggestions = z.infer<typeof mealSuggestionsSchema>;

export function toMeal(row: MealLogRow, items: MealItemRow[]): Meal {
  return { ...row, eatenAt: row.eatenAt.toISOString(), items };
}
