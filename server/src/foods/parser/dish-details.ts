import { hasTerm, type IndexedName } from '../catalog/name-index.js';
import {
  ATTRIBUTES,
  FILLED_DISHES,
  FILLINGS,
  listDishTerms,
  SANDWICH_BREADS,
} from '../text/term-classes.js';
import { extractTerms } from '../text/tokenize.js';
import type { Connector } from '../text/vocabulary.js';
import {
  isListConnector,
  listFoodTerms,
  listTerms,
  type Segment,
  type TermClassifier,
} from './segment.js';

const NAME_PART_SEPARATOR = /\b(?:and|with|on|in)\b|&/i;
const DESCRIPTIVE_CONNECTORS: Connector[] = ['ingredient', 'source', 'context', 'alternative'];

/** A segment that follows a dish. */
export interface Detail {
  connector: Connector;
  /** connector, except that a list continues the relation before it: "with rice and beans". */
  relation: Connector;
  terms: string[];
  foodTerms: string[];
}

export function toDetails(segments: Segment[], classifier: TermClassifier): Detail[] {
  let relation: Connector | undefined;
  return segments.map(({ connector, tokens }) => {
    if (!relation || !isListConnector(connector)) relation = connector;
    return {
      connector,
      relation,
      terms: listTerms(tokens),
      foodTerms: listFoodTerms(tokens, classifier),
    };
  });
}

function isFilledDish(dishTerms: string[]): boolean {
  return dishTerms.some((term) => FILLED_DISHES.has(term));
}

/** "Mac and cheese" lists its two foods separately; "Banana bread" does not. */
function listsSeparately({ alias }: IndexedName, leftTerm = '', rightTerm = ''): boolean {
  const parts = alias.split(NAME_PART_SEPARATOR);
  const hasBothTerms = (terms: string[]): boolean =>
    terms.includes(leftTerm) && terms.includes(rightTerm);
  return parts.length > 1 && !parts.map(extractTerms).some(hasBothTerms);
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

/** True for a detail that adds no food: "from a deli", "with vanilla filling". */
function isDescription(
  name: IndexedName,
  { connector, relation, terms, foodTerms }: Detail,
): boolean {
  if (connector === 'ingredient' || connector === 'source') return true;
  if (ATTRIBUTES.has(terms.at(-1) ?? '')) return true;
  if (foodTerms.length > 0) return false;
  return DESCRIPTIVE_CONNECTORS.includes(relation) || terms.some((term) => hasTerm(name, term));
}

/** True for a food that the dish already contains, such as the bun of a burger. */
function isIngredient(
  name: IndexedName,
  dishTerms: string[],
  { relation, foodTerms }: Detail,
): boolean {
  const headTerm = foodTerms.at(-1);
  if (!headTerm) return false;
  return (
    (relation === 'ingredient' && FILLINGS.has(headTerm)) ||
    (relation === 'base' && isFilledDish(dishTerms) && SANDWICH_BREADS.has(headTerm)) ||
    foodTerms.every((term) => dishTerms.includes(term)) ||
    extractTerms(name.food.ingredients).includes(headTerm) ||
    listDishTerms([...dishTerms, ...name.headTerms], 'includes').includes(headTerm)
  );
}

/** Whether the food called name accounts for detail. dishTerms are the food terms before it. */
export function includesDetail(name: IndexedName, dishTerms: string[], detail: Detail): boolean {
  if (isInName(name, dishTerms, detail)) return true;
  if (isListConnector(detail.relation)) return false;
  return isDescription(name, detail) || isIngredient(name, dishTerms, detail);
}
