import { z } from 'zod';
import { createTextSchema } from '../http/field-schemas.js';
import { mealItemInputSchema } from '../meals/meals.dto.js';

export const MAX_PHRASE_LENGTH = 200;

const foodItemShape = {
  name: z.string(),
  portion: z.string().describe('The measure that quantity counts, such as "slice" or "g"'),
  quantity: z.number(),
  grams: z.number().nullable(),
  kcal: z.number().nullable(),
  proteinG: z.number().nullable(),
  carbsG: z.number().nullable(),
  fatG: z.number().nullable(),
};

const foodItemSchema = z.object(foodItemShape).meta({
  id: 'FoodItem',
  description: 'A valid MealItemInput. grams and nutrients are totals; null is unknown.',
});
export type FoodItem = z.infer<typeof foodItemSchema>;

export const parsedMealItemSchema = z
  .object({ ...foodItemShape, phrase: z.string().describe('The text that produced the item') })
  .meta({ id: 'ParsedMealItem', description: 'kcal is null when no food matches phrase' });
export type ParsedMealItem = z.infer<typeof parsedMealItemSchema>;

export const foodQuerySchema = z.object({ query: createTextSchema(100) });
export type FoodQuery = z.infer<typeof foodQuerySchema>;

const foodSearchResultSchema = z
  .object({
    id: z.string(),
    item: foodItemSchema,
    portions: z.array(foodItemSchema),
  })
  .meta({
    id: 'FoodSearchResult',
    description: 'item is the usual portion. portions starts with it and includes 100 g.',
  });
export type FoodSearchResult = z.infer<typeof foodSearchResultSchema>;

export const foodSearchResultsSchema = z
  .object({ items: z.array(foodSearchResultSchema) })
  .meta({ id: 'FoodSearchResults' });
export type FoodSearchResults = z.infer<typeof foodSearchResultsSchema>;

const foodCorrectionSchema = z
  .object({ phrase: createTextSchema(MAX_PHRASE_LENGTH), item: mealItemInputSchema })
  .meta({
    id: 'FoodCorrection',
    description: 'A parsed phrase and the item that was saved for it',
  });
export type FoodCorrection = z.infer<typeof foodCorrectionSchema>;

export const saveFoodCorrectionsSchema = z
  .object({ corrections: z.array(foodCorrectionSchema).min(1).max(100) })
  .meta({ id: 'SaveFoodCorrections' });
export type SaveFoodCorrections = z.infer<typeof saveFoodCorrectionsSchema>;
