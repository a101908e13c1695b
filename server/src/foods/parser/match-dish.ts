import type { FoodCatalog } from '../catalog/food-catalog.js';
import { hasTerm, type IndexedName } from '../catalog/name-index.js';
import type { FoodMatch } from '../catalog/score-name.js';
import {
  ATTRIBUTES,
  FILLED_DISHES,
  FILLINGS,
  listDishTerms,
  SANDWICH_BREADS,
} from '../text/term-classes.js';
import { extractTerms } from '../text/tokenize.js';
import type { Connector } from '../text/vocabulary.js';
import { isListConnector, listFoodTerms, listTerms, type Segment } from './segment.js';

const MIN_DISH_PRECISION = 0.68;
const MAX_CANDIDATE_COUNT = 30;
/** A name lists at most three foods, as in "bacon, egg and cheese". */
const MAX_LISTED_DETAIL_COUNT = 2;
const NAME_PART_SEPARATOR = /\b(?:and|with|on|in)\b|&/i;
const DESCRIPTIVE_CONNECTORS: Connector[] = ['ingredient', 'source', 'context', 'alternative'];

/** A segment that follows a dish. */
interface Detail {
  connector: Connector;
  /** connector, except that a list continues the relation before it: "with rice, beans and salsa". */
  relation: Connector;
  terms: string[];
  foodTerms: string[];
}

function toDetails(segments: Segment[], catalog: FoodCatalog): Detail[] {
  return segments.map(({ connector, tokens }, index) => ({
    connector,
    relation:
      segments.slice(0, index + 1).findLast((segment) => !isListConnector(segment.connector))
        ?.connector ?? connector,
    terms: listTerms(tokens),
    foodTerms: listFoodTerms(tokens, catalog),
  }));
}

/** "Mac and cheese" lists its two foods separately; "Banana bread" does not. */
function listsSeparately({ alias }: IndexedName, leftTerm = '', rightTerm = ''): boolean {
  const parts = alias.split(NAME_PART_SEPARATOR).map(extractTerms);
  return (
    parts.length > 1 &&
    !parts.some((terms) => terms.includes(leftTerm) && terms.includes(rightTerm))
  );
}

function isFilledDish(dishTerms: string[]): boolean {
  return dishTerms.some((term) => FILLED_DISHES.has(term));
}

function isInName(
  name: IndexedName,
  dishTerms: string[],
  { relation, foodTerms }: Detail,
): boolean {
  if (foodTerms.length === 0 || !foodTerms.every((term) => name.terms.includes(term))) return false;
  const isFilling = !isListConnector(relation) && isFilledDish(dishTerms);
  return (
    isFilling ||
    DESCRIPTIVE_CONNECTORS.includes(relation) ||
    listsSeparately(name, dishTerms.at(-1), foodTerms.at(-1))
  );
}

/** True for a detail that adds no food: "from a deli", "with vanilla filling", "on a bun". */
function isImplied(name: IndexedName, dishTerms: string[], detail: Detail): boolean {
  const { connector, relation, terms, foodTerms } = detail;
  if (isListConnector(relation)) return false;
  if (connector === 'ingredient' || connector === 'source') return true;
  if (ATTRIBUTES.has(terms.at(-1) ?? '')) return true;
  if (foodTerms.length === 0) {
    return DESCRIPTIVE_CONNECTORS.includes(relation) || terms.some((term) => hasTerm(name, term));
  }
  const includedTerms = [
    ...extractTerms(name.food.ingredients),
    ...listDishTerms([...dishTerms, ...name.headTerms], 'includes'),
  ];
  const headTerm = foodTerms.at(-1) ?? '';
  if (relation === 'ingredient' && FILLINGS.has(headTerm)) return true;
  if (relation === 'base' && isFilledDish(dishTerms) && SANDWICH_BREADS.has(headTerm)) return true;
  return includedTerms.includes(headTerm) || foodTerms.every((term) => dishTerms.includes(term));
}

/**
 * Returns the foods that include both dish and the following segments, or none if they are
 * separate foods. ownMatch is the best match of dish alone.
 */
export function matchDish(
  dish: Segment,
  following: Segment[],
  ownMatch: FoodMatch | undefined,
  catalog: FoodCatalog,
): FoodMatch[] {
  const dishTerms = listFoodTerms(dish.tokens, catalog);
  if (dishTerms.length === 0) return [];
  const details = toDetails(following, catalog);
  const detailTerms = details.flatMap((detail) => detail.terms);
  // The head term of a list can come last, as in "salt and vinegar chips".
  const connector = details[0]?.connector ?? 'boundary';
  const isList = isListConnector(connector) || connector === 'alternative';
  if (
    isList &&
    details.filter(({ relation }) => isListConnector(relation)).length > MAX_LISTED_DETAIL_COUNT
  )
    return [];
  const candidates = isList
    ? catalog.findMatches([...listTerms(dish.tokens), ...detailTerms])
    : catalog.findMatches(listTerms(dish.tokens), detailTerms);

  // The details must not lead to a food that fits the dish itself less well.
  const requiredTerms = dishTerms.filter((term) => !ownMatch || hasTerm(ownMatch.name, term));
  const minPrecision = Math.min(MIN_DISH_PRECISION, ownMatch?.precision ?? 1);
  return candidates
    .slice(0, MAX_CANDIDATE_COUNT)
    .filter(
      ({ name, precision }) =>
        precision >= minPrecision && requiredTerms.every((term) => hasTerm(name, term)),
    )
    .filter(({ name }) =>
      details.every(
        (detail) => isInName(name, dishTerms, detail) || isImplied(name, dishTerms, detail),
      ),
    );
}
