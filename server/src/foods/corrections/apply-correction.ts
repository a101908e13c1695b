import type { FoodCatalog } from '../catalog/food-catalog.js';
import type { FoodCorrection, FoodItem } from '../foods.dto.js';
import { buildBlankItem, enforceItemLimits, scaleItem } from '../parser/food-items.js';
import { parseMealText } from '../parser/parse-meal-text.js';
import type { Amount } from '../parser/read-amount.js';
import type { ParsedFood } from '../parser/resolve-mention.js';
import { UNITS } from '../text/vocabulary.js';

/** Equal for phrases that differ only in amount, such as "2 eggs" and "an egg". */
export function buildFoodKey({ terms }: ParsedFood): string {
  return terms.join(' ');
}

function countsSameUnit(left: Amount, right: Amount): boolean {
  return !left.measure && !right.measure && left.unit === right.unit && left.size === right.size;
}

/** Returns undefined when the new amount cannot be converted to the corrected portion. */
function rescaleItem(
  corrected: FoodItem,
  correctedAmount: Amount,
  { amount, item }: ParsedFood,
): FoodItem | undefined {
  const isSameUnit = countsSameUnit(amount, correctedAmount);
  const quantityRatio = item.quantity / corrected.quantity;
  // With no amount in either phrase, the corrected portion is the member's usual one.
  if (isSameUnit && !amount.count && !correctedAmount.count) return corrected;
  if (item.portion === corrected.portion) return scaleItem(corrected, quantityRatio);
  if (isSameUnit && correctedAmount.count) {
    return scaleItem(corrected, (amount.count ?? 1) / correctedAmount.count);
  }
  if (item.grams && corrected.grams) {
    const scaled = scaleItem(corrected, item.grams / corrected.grams);
    return { ...scaled, portion: item.portion, quantity: item.quantity };
  }
  if (!isSameUnit) return undefined;
  // A count refers to the corrected portion, or to the whole item if that is in g or ml.
  return scaleItem(
    corrected,
    UNITS.get(corrected.portion)?.isExact ? item.quantity : quantityRatio,
  );
}

/** Replaces the catalog's item with the member's correction, at the amount that they now wrote. */
export function applyCorrection(
  food: ParsedFood,
  correction: FoodCorrection,
  catalog: FoodCatalog,
): FoodItem {
  if (food.amount.nutrients) return food.item;
  const corrected = { ...buildBlankItem(correction.item.name), ...correction.item };
  const [correctedFood] = parseMealText(correction.phrase, catalog);
  return enforceItemLimits(rescaleItem(corrected, correctedFood?.amount ?? {}, food) ?? food.item);
}
