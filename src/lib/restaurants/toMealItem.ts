import type { MealItemInput } from '@/api/generated/client.schemas';
import { i18n } from '@/locales/i18n';
import type { MenuItem } from '@/services/restaurants/restaurants.types';

/** A count and its measure, as in "8 pieces". In "6 inch" the number is a size, not a count. */
const COUNTED_SERVING_PATTERN = /^([1-9]\d{0,3}(?:\.\d+)?) (?!in\b|inch)([a-z ]+)$/i;

/** Splits a counted serving into quantity and portion, so that editing the quantity rescales it. */
export function toMealItem({ serving, ...nameAndNutrients }: MenuItem): MealItemInput {
  const [, count, measure] = serving?.match(COUNTED_SERVING_PATTERN) ?? [];
  return {
    ...nameAndNutrients,
    quantity: Number(count ?? 1),
    portion: measure ?? serving ?? i18n.t('restaurants.menu.defaultPortion'),
  };
}
