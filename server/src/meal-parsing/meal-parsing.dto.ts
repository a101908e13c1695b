import { z } from 'zod';
import { parsedMealItemSchema } from '../foods/foods.dto.js';
import { mealTextSchema, photoUrlSchema } from '../meals/meals.dto.js';

export const parseMealSchema = z
  .object({
    method: z.enum(['photo', 'menu', 'chat', 'voice']).meta({ id: 'InputMethod' }),
    text: mealTextSchema.optional().describe('Required for chat and voice; a hint for photo'),
    photoUrl: photoUrlSchema.optional().describe('Required for photo and menu'),
  })
  .meta({ id: 'ParseMeal' });
export type ParseMeal = z.infer<typeof parseMealSchema>;

export const parsedMealSchema = z
  .object({
    items: z.array(parsedMealItemSchema),
    note: z.string().nullable().describe("The model's remark on its estimate, for the member"),
    failure: z
      .enum(['unavailable', 'rate_limited', 'timeout', 'failed'])
      .nullable()
      .describe('Why the image was not read. unavailable: no model is configured, or no consent.'),
  })
  .meta({ id: 'ParsedMeal' });
export type ParsedMeal = z.infer<typeof parsedMealSchema>;
