import type { FoodItem } from '@/api/generated/client.schemas';
import { roundTo } from '@/lib/units';
import { i18n } from '@/locales/i18n';

/** "150 g", "1 slice" or "2 slices". */
export function formatPortion({ quantity, portion }: FoodItem): string {
  const plurals = new Map(Object.entries(i18n.t('meal.pluralPortions', { returnObjects: true })));
  const measure = quantity > 1 ? (plurals.get(portion) ?? portion) : portion;
  return `${roundTo(quantity, 2)} ${measure}`;
}
