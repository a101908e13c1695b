import type { FoodCatalog } from '../catalog/food-catalog.js';
import { hasTerm } from '../catalog/name-index.js';
import type { FoodMatch } from '../catalog/score-name.js';
import { FILLED_DISHES, FLAVORED_FOODS, GENERIC_HEADS, SEASONINGS } from '../text/term-classes.js';
import type { Token } from '../text/tokenize.js';
import type { Mention } from './group-dishes.js';
import { readAmount } from './read-amount.js';
import { listFoodTerms, listTerms } from './segment.js';

const MAX_TOKENS_PER_FOOD = 6;
const MAX_TOKENS_PER_RUN = 30;
const MIN_SINGLE_FOOD_PRECISION = 0.55;
const MIN_EXACT_PRECISION = 0.9;

function explainsTerms(match: FoodMatch | undefined, terms: string[]): boolean {
  if (!match || match.precision < MIN_SINGLE_FOOD_PRECISION) return false;
  return terms.every((term) => hasTerm(match.name, term));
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
    if (matches.length > 0) return { connector: 'comma', tokens: prefix, matches, segmentCount: 1 };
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
  if (mention.segmentCount > 1 || mention.tokens.length > MAX_TOKENS_PER_RUN) return [mention];
  if (foodTerms.length < 2 || explainsTerms(bestMatch, foodTerms)) return [mention];
  if (bestMatch && readAmount(mention.tokens).measure) return [mention];

  const foods: Mention[] = [];
  for (let remaining = mention.tokens; remaining.length > 0;) {
    const food = findLeadingFood(remaining, catalog);
    if (!food) return [mention];
    foods.push(food);
    remaining = remaining.slice(food.tokens.length);
  }
  // A flavor is never plural, so "eggs toast coffee" is a list. "Cheerios cereal" is not.
  const isList = foods[0]?.tokens.at(-1)?.isPlural && !GENERIC_HEADS.has(foodTerms.at(-1) ?? '');
  return bestMatch && !isList && isFlavoredFood(foodTerms) ? [mention] : foods;
}
