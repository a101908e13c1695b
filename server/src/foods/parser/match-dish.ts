import type { FoodCatalog } from '../catalog/food-catalog.js';
import { hasTerm, type IndexedName } from '../catalog/name-index.js';
import type { FoodMatch } from '../catalog/score-name.js';
import { FILLED_DISHES, FILLINGS, listDishTerms } from '../text/term-classes.js';
import { extractTerms } from '../text/tokenize.js';
import type { Connector } from '../text/vocabulary.js';
import { listFoodTerms, listTerms, type Segment } from './segment.js';

const MIN_DISH_PRECISION = 0.7;
const MAX_CANDIDATE_COUNT = 30;
const NAME_PART_SEPARATOR = /\b(?:and|with|on|in)\b|&/i;
const DESCRIPTIVE_CONNECTORS: Connector[] = ['ingredient', 'source', 'context', 'alternative'];

interface Dish extends Segment {
  /** The best match without any details. */
  bestMatch?: FoodMatch;
}

/** True for "spinach and feta omelette". */
function isFillingList(dish: Dish, details: Segment[], catalog: FoodCatalog): boolean {
  const foodTerms = [dish, ...details].map(({ tokens }) => listFoodTerms(tokens, catalog));
  const [headTerm = '', ...fillingTerms] = foodTerms.flat().toReversed();
  return (
    details.every(({ connector }) => connector === 'list' || connector === 'alternative') &&
    foodTerms.every((terms) => FILLINGS.has(terms[0] ?? '')) &&
    FILLED_DISHES.has(headTerm) &&
    fillingTerms.every((term) => !FILLED_DISHES.has(term))
  );
}

/** "Mac and cheese" lists its two foods separately; "Banana bread" does not. */
function listsSeparately({ alias }: IndexedName, leftTerm = '', rightTerm = ''): boolean {
  const parts = alias.split(NAME_PART_SEPARATOR).map(extractTerms);
  return (
    parts.length > 1 &&
    !parts.some((terms) => terms.includes(leftTerm) && terms.includes(rightTerm))
  );
}

/** Details must not lead to a food that fits the dish itself less well. */
function preservesDish(
  { name, precision }: FoodMatch,
  dishTerms: string[],
  bestMatch?: FoodMatch,
): boolean {
  const requiredTerms = dishTerms.filter((term) => !bestMatch || hasTerm(bestMatch.name, term));
  const minPrecision = Math.min(MIN_DISH_PRECISION, bestMatch?.precision ?? 1);
  return precision >= minPrecision && requiredTerms.every((term) => hasTerm(name, term));
}

function includesDetails(
  name: IndexedName,
  dishTerms: string[],
  details: Segment[],
  catalog: FoodCatalog,
): boolean {
  const isFilledDish = dishTerms.some((term) => FILLED_DISHES.has(term));
  const ingredientTerms = [
    ...extractTerms(name.food.ingredients),
    ...listDishTerms([...dishTerms, ...name.headTerms], 'includes'),
  ];
  // A list continues the relation that precedes it, as in "with rice, beans and salsa".
  let relation: Connector = 'list';

  return details.every(({ connector, tokens }) => {
    if (connector !== 'list') relation = connector;
    const foodTerms = listFoodTerms(tokens, catalog);
    const isInName = (term: string): boolean => name.terms.includes(term);
    if (relation === 'list') {
      return (
        foodTerms.length > 0 &&
        foodTerms.every(isInName) &&
        listsSeparately(name, dishTerms.at(-1), foodTerms.at(-1))
      );
    }
    if (connector === 'ingredient' || connector === 'source') return true;

    const isDescriptive = DESCRIPTIVE_CONNECTORS.includes(relation);
    const otherTerms = foodTerms.filter(
      (term) =>
        !ingredientTerms.includes(term) && !(relation === 'ingredient' && FILLINGS.has(term)),
    );
    if (otherTerms.length === 0)
      return foodTerms.length > 0 || isDescriptive || listTerms(tokens).some(isInName);
    return (
      otherTerms.every(isInName) &&
      (isDescriptive || isFilledDish || listsSeparately(name, dishTerms.at(-1), foodTerms.at(-1)))
    );
  });
}

/** Returns the foods that include both dish and details; empty if they are separate foods. */
export function matchDish(dish: Dish, details: Segment[], catalog: FoodCatalog): FoodMatch[] {
  const terms = listTerms(dish.tokens);
  const detailTerms = details.map((detail) => listTerms(detail.tokens));
  if (isFillingList(dish, details, catalog)) {
    return catalog.findMatches(
      detailTerms.at(-1) ?? [],
      [terms, ...detailTerms.slice(0, -1)].flat(),
    );
  }

  const dishTerms = listFoodTerms(dish.tokens, catalog);
  if (dishTerms.length === 0) return [];
  // The head term of a list can come last, as in "salt and vinegar chips".
  const isList = details[0]?.connector === 'list' || details[0]?.connector === 'alternative';
  const candidates = isList
    ? catalog.findMatches([...terms, ...detailTerms.flat()])
    : catalog.findMatches(terms, detailTerms.flat());
  return candidates
    .slice(0, MAX_CANDIDATE_COUNT)
    .filter(
      (match) =>
        preservesDish(match, dishTerms, dish.bestMatch) &&
        includesDetails(match.name, dishTerms, details, catalog),
    );
}
