import type { Food } from './catalog/food.js';
import type { FoodSearchResult } from './foods.dto.js';
import { buildFoodItem, isWithinItemLimits } from './parser/food-items.js';
import { toGramServing, toServing } from './parser/resolve-serving.js';

const MAX_OTHER_PORTION_COUNT = 8;
const REFERENCE_SERVING = toGramServing(100);

export function buildSearchResult(food: Food): FoodSearchResult {
  const otherServings = food.portions
    .filter(
      ({ label }, index) =>
        index > 0 && food.portions.findIndex((other) => other.label === label) === index,
    )
    .slice(0, MAX_OTHER_PORTION_COUNT)
    .map((portion) => toServing(portion, 1));
  const item = buildFoodItem(food, toServing(food.usualPortion, food.usualQuantity));
  const otherItems = [...otherServings, REFERENCE_SERVING].map((serving) =>
    buildFoodItem(food, serving),
  );
  return { id: food.id, item, portions: [item, ...otherItems.filter(isWithinItemLimits)] };
}
