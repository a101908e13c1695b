import { mealItemInputSchema } from '../../meals/meals.dto.js';
import type { Food } from '../catalog/food.js';
import type { FoodItem } from '../foods.dto.js';
import type { Serving } from './resolve-serving.js';

const MIN_QUANTITY = 0.01;

function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** Multiplies the quantity, weight and nutrients of item by factor, and rounds them. */
export function scaleItem(item: FoodItem, factor: number): FoodItem {
  const scaleValue = (value: number | null, decimalCount: number): number | null =>
    value === null ? null : roundTo(value * factor, decimalCount);
  return {
    name: item.name,
    portion: item.portion,
    quantity: Math.max(MIN_QUANTITY, roundTo(item.quantity * factor, 2)),
    grams: scaleValue(item.grams, 1),
    kcal: scaleValue(item.kcal, 0),
    proteinG: scaleValue(item.proteinG, 1),
    carbsG: scaleValue(item.carbsG, 1),
    fatG: scaleValue(item.fatG, 1),
  };
}

export function buildFoodItem(
  { name, nutrients }: Food,
  { portion, quantity, grams }: Serving,
): FoodItem {
  const factor = grams / 100;
  return scaleItem(
    { name, portion, quantity: quantity / factor, grams: 100, ...nutrients },
    factor,
  );
}

export function buildBlankItem(name: string): FoodItem {
  const unknownValues = { grams: null, kcal: null, proteinG: null, carbsG: null, fatG: null };
  return { name, portion: 'serving', quantity: 1, ...unknownValues };
}

export function isWithinItemLimits(item: FoodItem): boolean {
  return mealItemInputSchema.safeParse(item).success;
}

/** Blanks the numbers of an item that a meal would refuse, such as "900 kg rice". */
export function enforceItemLimits(item: FoodItem): FoodItem {
  return isWithinItemLimits(item) ? item : buildBlankItem(item.name);
}
