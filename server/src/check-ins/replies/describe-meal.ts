import type { ParsedMealItem } from '../../foods/foods.dto.js';

/** Keeps a confirmation within the 1,600 characters of an SMS. */
const MAX_NAMED_ITEM_COUNT = 5;

/** Names the items of a draft and their total, for a text message or a call. */
export function describeMeal(items: ParsedMealItem[]): string {
  const names = items.slice(0, MAX_NAMED_ITEM_COUNT).map(({ name, kcal }) => {
    return kcal === null ? `${name} (no estimate)` : name;
  });
  if (items.length > names.length) names.push(`${items.length - names.length} more`);
  const list = names.join('; ');
  if (items.every(({ kcal }) => kcal === null)) return list;

  const totalKcal = items.reduce((sum, { kcal }) => sum + (kcal ?? 0), 0);
  return `${list}: about ${Math.round(totalKcal)} calories`;
}
