import type { ParsedMealItem } from '../../foods/foods.dto.js';
import type { CoachContext } from '../coach-context.js';

const MAX_FOOD_COUNT = 12;

interface FoodLookup {
  foods: ParsedMealItem[];
  unknownFoods: ParsedMealItem[];
}

export function partitionFoods(items: ParsedMealItem[]): FoodLookup {
  return {
    foods: items.filter(({ kcal }) => kcal !== null),
    unknownFoods: items.filter(({ kcal }) => kcal === null),
  };
}

export async function lookUpFoods(phrases: string[], context: CoachContext): Promise<FoodLookup> {
  const text = phrases.slice(0, MAX_FOOD_COUNT).join(', ');
  return partitionFoods(text ? await context.parseFoods(text) : []);
}
