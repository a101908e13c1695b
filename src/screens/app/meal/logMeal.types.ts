import type { Meal, MealItemInput } from '@/api/generated/client.schemas';

export type LogMealParams =
  | undefined
  | { method: 'photo' | 'menu' | 'chat' | 'voice' }
  /** Edits a saved meal, or finishes a draft. */
  | { meal: Meal }
  /** Starts a new meal from these items. */
  | { template: { method: Meal['method']; items: MealItemInput[] } };
