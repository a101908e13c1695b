import type { FoodCorrection, FoodItem } from '@/api/generated/client.schemas';
import type { ItemRow } from '../logMeal.types';
import { normalizeItem, NUTRIENT_KEYS, scaleItem } from './mealItems';

/** Smaller differences in a nutrient come from rounding. */
const ROUNDING_TOLERANCE = 0.5;

/** A change of quantity alone describes this meal, not the food. */
function isDifferentFood(item: FoodItem, estimate: FoodItem): boolean {
  const expected = scaleItem(estimate, item.quantity);
  return (
    item.name !== expected.name ||
    NUTRIENT_KEYS.some(
      (key) => Math.abs((item[key] ?? 0) - (expected[key] ?? 0)) > ROUNDING_TOLERANCE,
    )
  );
}

/** Lists the typed or spoken phrases whose estimate the member has corrected. */
export function listCorrections(rows: ItemRow[]): FoodCorrection[] {
  return rows.flatMap(({ item, estimate, source }) =>
    source === 'text' && estimate && item.kcal !== null && isDifferentFood(item, estimate)
      ? [{ phrase: estimate.phrase, item: normalizeItem(item) }]
      : [],
  );
}
