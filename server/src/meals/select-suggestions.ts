import type { Meal, MealSuggestions } from './meals.dto.js';

const MIN_FREQUENT_LOG_COUNT = 3;
const MAX_FREQUENT_COUNT = 4;
const MAX_RECENT_COUNT = 10;

/** Meals with the same foods count as one, whatever their order and portions. */
function buildMealKey({ items }: Meal): string {
  return JSON.stringify(items.map((item) => item.name.toLowerCase()).toSorted());
}

/** meals must be ordered newest first. Each suggestion holds the latest log of its meal. */
export function selectSuggestions(meals: Meal[]): MealSuggestions {
  const suggestionsByKey = new Map<string, { meal: Meal; logCount: number }>();
  for (const meal of meals) {
    if (meal.status === 'draft' || meal.method === 'import') continue;
    const key = buildMealKey(meal);
    const suggestion = suggestionsByKey.get(key) ?? { meal, logCount: 0 };
    suggestion.logCount += 1;
    suggestionsByKey.set(key, suggestion);
  }
  const suggestions = [...suggestionsByKey.values()];
  const frequent = suggestions
    .filter(({ logCount }) => logCount >= MIN_FREQUENT_LOG_COUNT)
    .toSorted((first, second) => second.logCount - first.logCount)
    .slice(0, MAX_FREQUENT_COUNT);
  const recent = suggestions.filter((suggestion) => !frequent.includes(suggestion));
  return { frequent, recent: recent.slice(0, MAX_RECENT_COUNT) };
}
