import type { FoodItem, FoodSearchResult, MealItemInput } from '@/api/generated/client.schemas';
import { CreateMealBody } from '@/api/generated/zod';
import { roundTo } from '@/lib/units';

export const NUTRIENT_KEYS = ['kcal', 'proteinG', 'carbsG', 'fatG'] as const;
export type NutrientKey = (typeof NUTRIENT_KEYS)[number];

export const mealItemSchema = CreateMealBody.shape.items.element;

const METRIC_PORTIONS = ['g', 'ml'];
const METRIC_STEP = 10;
/** Above the last of these, a quantity changes in steps of 1. */
const SMALL_QUANTITIES = [0.25, 0.5, 1, 1.5, 2];

function mapAmounts(item: MealItemInput, transformAmount: (amount: number) => number): FoodItem {
  const mapAmount = (amount: number | null = null): number | null =>
    amount === null ? null : transformAmount(amount);
  return {
    name: item.name,
    portion: item.portion,
    quantity: item.quantity ?? 1,
    grams: mapAmount(item.grams),
    kcal: mapAmount(item.kcal),
    proteinG: mapAmount(item.proteinG),
    carbsG: mapAmount(item.carbsG),
    fatG: mapAmount(item.fatG),
  };
}

/** Returns a copy with amounts rounded to one decimal, and without fields such as id or phrase. */
export function normalizeItem(item: MealItemInput): FoodItem {
  return mapAmounts(item, (amount) => roundTo(amount, 1));
}

/** Does not round, so that repeated scaling loses no precision. */
export function scaleItem(item: FoodItem, quantity: number): FoodItem {
  return { ...mapAmounts(item, (amount) => (amount * quantity) / item.quantity), quantity };
}

/** Returns item at the next larger or smaller quantity, or null when the API allows none. */
export function stepItem(item: FoodItem, direction: 'up' | 'down'): FoodItem | null {
  const isMetric = METRIC_PORTIONS.includes(item.portion);
  const step = isMetric ? METRIC_STEP : 1;
  const candidates = [
    (Math.ceil(item.quantity / step) - 1) * step,
    (Math.floor(item.quantity / step) + 1) * step,
    ...(isMetric ? [] : SMALL_QUANTITIES),
  ];
  const quantity =
    direction === 'up'
      ? Math.min(...candidates.filter((candidate) => candidate > item.quantity))
      : Math.max(...candidates.filter((candidate) => candidate < item.quantity));
  const scaledItem = scaleItem(item, quantity);
  return mealItemSchema.safeParse(scaledItem).success ? scaledItem : null;
}

/** Returns food in the amount of item if it has the same measure, and otherwise its usual portion. */
export function swapFood(item: FoodItem, food: FoodSearchResult): FoodItem {
  const matchingPortion = food.portions.find(({ portion }) => portion === item.portion);
  return matchingPortion ? scaleItem(matchingPortion, item.quantity) : food.item;
}

export interface NutrientTotal {
  /** Null when every item's amount is unknown. */
  amount: number | null;
  isPartial: boolean;
}

export function sumNutrient(items: FoodItem[], key: NutrientKey): NutrientTotal {
  const knownAmounts = items.map((item) => item[key]).filter((amount) => amount !== null);
  const isPartial = knownAmounts.length < items.length;
  if (isPartial && knownAmounts.length === 0) return { amount: null, isPartial };
  return { amount: knownAmounts.reduce((sum, amount) => sum + amount, 0), isPartial };
}
