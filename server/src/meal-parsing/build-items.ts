import type { FoodItem, ParsedMealItem } from '../foods/foods.dto.js';
import type { MenuEntry } from './extract-menu-entries.js';
import type { FoodEstimate } from './model-requests.js';

/** Pure fat has 9 kcal in each gram. */
const MAX_KCAL_PER_GRAM = 9;
const ROUNDING_TOLERANCE = 1.1;
const UNKNOWN_NUTRIENTS = { kcal: null, proteinG: null, carbsG: null, fatG: null };

function isPhysicallyPossible({ grams, kcal, proteinG, carbsG, fatG }: FoodEstimate): boolean {
  const maxGrams = grams * ROUNDING_TOLERANCE;
  return kcal <= maxGrams * MAX_KCAL_PER_GRAM && proteinG + carbsG + fatG <= maxGrams;
}

/** Keeps the model's name and weight. Nutrients come from catalogItem when there is one. */
export function buildEstimatedItem(estimate: FoodEstimate, catalogItem?: FoodItem): ParsedMealItem {
  const { name, grams } = estimate;
  const { kcal, proteinG, carbsG, fatG } =
    catalogItem ?? (isPhysicallyPossible(estimate) ? estimate : UNKNOWN_NUTRIENTS);
  return { phrase: name, name, portion: 'g', quantity: grams, grams, kcal, proteinG, carbsG, fatG };
}

export function toSingleServing(item: ParsedMealItem): ParsedMealItem {
  return { ...item, portion: 'serving', quantity: 1 };
}

function sumField(
  items: FoodItem[],
  field: 'grams' | keyof typeof UNKNOWN_NUTRIENTS,
): number | null {
  if (items.length === 0 || items.some((item) => item[field] === null)) return null;
  return Math.round(items.reduce((sum, item) => sum + (item[field] ?? 0), 0));
}

/** Builds one dish from the catalog foods in its name. The menu's own kcal figure has priority. */
export function buildMenuItem({ name, printedKcal }: MenuEntry, foods: FoodItem[]): ParsedMealItem {
  const dish = { phrase: name, name, portion: 'serving', quantity: 1 };
  if (printedKcal !== null)
    return { ...dish, ...UNKNOWN_NUTRIENTS, grams: null, kcal: printedKcal };
  return {
    ...dish,
    grams: sumField(foods, 'grams'),
    kcal: sumField(foods, 'kcal'),
    proteinG: sumField(foods, 'proteinG'),
    carbsG: sumField(foods, 'carbsG'),
    fatG: sumField(foods, 'fatG'),
  };
}
