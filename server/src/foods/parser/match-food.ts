import type { FoodCatalog } from '../catalog/food-catalog.js';
import type { FoodItem } from '../foods.dto.js';
import { buildFoodItem } from './food-items.js';
import { parseMealText } from './parse-meal-text.js';
import { toGramServing } from './resolve-serving.js';

const MIN_RECALL = 0.68;
const MIN_PRECISION = 0.65;

/** Matches a name that denotes one food. It is stricter than the parser, whose input is a meal. */
export function matchFood(
  name: string,
  grams: number | undefined,
  catalog: FoodCatalog,
): FoodItem | undefined {
  const [food, ...otherFoods] = parseMealText(name, catalog);
  if (!food?.match || food.item.grams === null || otherFoods.length > 0) return undefined;
  if (food.match.recall < MIN_RECALL || food.match.precision < MIN_PRECISION) return undefined;
  if (!grams) return food.item;
  return {
    ...buildFoodItem(food.match.name.food, toGramServing(grams)),
    name: food.item.name,
  };
}
