import { z } from 'zod';
import type { FoodItem } from '@/api/generated/client.schemas';
import {
  createMealBodyItemsItemCarbsGMax,
  createMealBodyItemsItemFatGMax,
  createMealBodyItemsItemKcalMax,
  createMealBodyItemsItemProteinGMax,
  createMealBodyItemsItemQuantityMax,
} from '@/api/generated/zod';
import { formatInteger } from '@/lib/formatNumber';
import { parseDecimal, roundTo } from '@/lib/units';
import { i18n } from '@/locales/i18n';
import type { NutrientKey } from './mealItems';

export type ItemFields = Omit<FoodItem, 'grams'>;
export type ItemFormValues = Record<keyof ItemFields, string>;
type AmountKey = NutrientKey | 'quantity';

const MAX_AMOUNTS: Record<AmountKey, number> = {
  quantity: createMealBodyItemsItemQuantityMax,
  kcal: createMealBodyItemsItemKcalMax,
  proteinG: createMealBodyItemsItemProteinGMax,
  carbsG: createMealBodyItemsItemCarbsGMax,
  fatG: createMealBodyItemsItemFatGMax,
};
/** "1,200" or "1.200": a thousands separator, or three decimals. */
const GROUPED_NUMBER_PATTERN = /^[1-9]\d?[.,]\d{3}$/;

/** Returns null for empty text and NaN for text that is not one clear number. */
export function parseAmount(text: string, key: AmountKey): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  if (!GROUPED_NUMBER_PATTERN.test(trimmedText)) return parseDecimal(trimmedText);
  // Calories are never written with three decimals. Other amounts can be.
  if (key === 'kcal') return Number(trimmedText.replace(/[.,]/, ''));
  return trimmedText.includes(',') ? NaN : Number(trimmedText);
}

export function formatAmount(amount: number | null): string {
  return amount === null ? '' : String(roundTo(amount, 1));
}

function createAmountSchema(key: AmountKey): z.ZodType<number | null, string> {
  const max = MAX_AMOUNTS[key];
  return z
    .string()
    .transform((text) => parseAmount(text, key))
    .refine((amount) => !Number.isNaN(amount), {
      error: i18n.t('meal.item.issues.notNumber'),
      abort: true,
    })
    .refine(
      (amount) => (amount ?? 0) <= max,
      i18n.t('meal.item.issues.tooLarge', { max: formatInteger(max) }),
    );
}

export function createItemFormSchema(): z.ZodType<ItemFields, ItemFormValues> {
  const quantityMessage = i18n.t('meal.item.issues.quantity');
  return z
    .object({
      name: z.string().trim(),
      portion: z.string().trim(),
      quantity: createAmountSchema('quantity').pipe(
        z.number(quantityMessage).positive(quantityMessage),
      ),
      kcal: createAmountSchema('kcal'),
      proteinG: createAmountSchema('proteinG'),
      carbsG: createAmountSchema('carbsG'),
      fatG: createAmountSchema('fatG'),
    })
    .refine(({ name, kcal }) => name !== '' || kcal !== null, {
      path: ['kcal'],
      error: i18n.t('meal.item.issues.empty'),
    })
    .transform((fields) => ({
      ...fields,
      name: fields.name || i18n.t('meal.item.defaultName'),
      portion: fields.portion || i18n.t('meal.item.defaultPortion'),
    }));
}

export function toItemFormValues(item: FoodItem): ItemFormValues {
  return {
    name: item.name,
    portion: item.portion,
    quantity: String(roundTo(item.quantity, 3)),
    kcal: formatAmount(item.kcal),
    proteinG: formatAmount(item.proteinG),
    carbsG: formatAmount(item.carbsG),
    fatG: formatAmount(item.fatG),
  };
}

/** Starts an item from what was typed in the food search: calories such as "650 kcal", or a name. */
export function createManualItem(query: string): FoodItem {
  const amount = parseAmount(query.replace(/k?cal(orie)?s?$/i, ''), 'kcal');
  const isName = Number.isNaN(amount);
  return {
    name: isName ? query : '',
    portion: i18n.t('meal.item.defaultPortion'),
    quantity: 1,
    grams: null,
    kcal: isName ? null : amount,
    proteinG: null,
    carbsG: null,
    fatG: null,
  };
}
