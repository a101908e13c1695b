import type { FoodCatalog } from '../catalog/food-catalog.js';
import type { FoodMatch } from '../catalog/score-name.js';
import { FILLED_DISHES, FLAVORED_FOODS, SEASONINGS } from '../text/term-classes.js';
import type { Token } from '../text/tokenize.js';
import type { Mention } from './group-dishes.js';
import { readAmount } from './read-amount.js';
import { listFoodTerms, listTerms } from './segment.js';

const MAX_TOKENS_PER_FOOD = 6;
const MIN_EXACT_PRECISION = 0.9;

function explainsTerms({ name }: FoodMatch, terms: string[]): boolean {
  return terms.every((term) => name.terms.includes(term) || name.keywordTerms.includes(term));
}

/** Finds the longest prefix of tokens that is the full name of an everyday food. */
function findLeadingFood(tokens: Token[], catalog: FoodCatalog): Mention | undefined {
  for (let length = Math.min(tokens.length, MAX_TOKENS_PER_FOOD); length > 0; length--) {
    const prefix = tokens.slice(0, length);
    const endsWithModifier = listFoodTerms(prefix.slice(-1), catalog).length === 0;
    if (endsWithModifier && length < tokens.length) continue;
    const foodTerms = listFoodTerms(prefix, catalog);
    const matches = catalog
      .findMatches(listTerms(prefix))
      .filter(
        ({ name, precision }) =>
          name.food.source === 'everyday' &&
          precision >= MIN_EXACT_PRECISION &&
          foodTerms.every((term) => name.terms.includes(term)),
      );
    if (matches.length > 0) return { connector: 'list', tokens: prefix, matches };
  }
  return undefined;
}

/** True for "lemon cookies" and "garlic shrimp", where the first food is a flavor. */
function isFlavoredFood(foodTerms: string[]): boolean {
  const headTerm = foodTerms.at(-1) ?? '';
  return (
    FILLED_DISHES.has(headTerm) ||
    FLAVORED_FOODS.has(headTerm) ||
    SEASONINGS.has(foodTerms[0] ?? '')
  );
}

/** Splits foods that were dictated without connectors, such as "salmon rice broccoli". */
export function splitFoodRun(mention: Mention, catalog: FoodCatalog): Mention[] {
  const foodTerms = listFoodTerms(mention.tokens, catalog);
  const [bestMatch] = mention.matches;
  const isOneFood = foodTerms.length < 2 || (bestMatch && explainsTerms(bestMatch, foodTerms));
  if (isOneFood || (bestMatch && readAmount(mention.tokens).measure)) return [mention];

  const foods: Mention[] = [];
  for (let remaining = mention.tokens; remaining.length > 0;) {
    const food = findLeadingFood(remaining, catalog);
    if (!food) return [mention];
    foods.push(food);
    remaining = remaining.slice(food.tokens.length);
  }
  const isFirstPlural = foods[0]?.tokens.at(-1)?.isPlural;
  return bestMatch && !isFirstPlural && isFlavoredFood(foodTerms) ? [mention] : foods;
}
