import type { FoodMatch } from '../catalog/score-name.js';
import { type FoodItem, MAX_PHRASE_LENGTH } from '../foods.dto.js';
import { capitalize } from '../text/capitalize.js';
import { HOT_DRINKS } from '../text/term-classes.js';
import type { Token } from '../text/tokenize.js';
import { UNITS } from '../text/vocabulary.js';
import { buildBlankItem, buildFoodItem, enforceItemLimits, scaleItem } from './food-items.js';
import type { Mention } from './group-dishes.js';
import { type Amount, readAmount } from './read-amount.js';
import { resolveServing, type ServingRequest } from './resolve-serving.js';
import { hasExplicitAmount, listTerms } from './segment.js';

const MAX_SIMILAR_FOOD_COUNT = 8;
const ENERGY_ONLY_NAME = 'Quick add';
const SPLASH_UNIT = 'splash';

export interface ParsedFood extends ServingRequest {
  phrase: string;
  match?: FoodMatch;
  item: FoodItem;
}

function sliceSource(text: string, tokens: Token[]): string {
  const source = text.slice(tokens[0]?.start ?? 0, tokens.at(-1)?.end ?? 0);
  return source.slice(0, MAX_PHRASE_LENGTH).toWellFormed();
}

/** The milk in "coffee with milk" is a splash, not a cup. */
function isSplash({ connector, tokens, matches }: Mention, previous?: Mention): boolean {
  const portions = matches.flatMap(({ name }) => name.food.portions);
  return (
    connector !== 'boundary' &&
    listTerms(previous?.tokens ?? []).some((term) => HOT_DRINKS.has(term)) &&
    !hasExplicitAmount(tokens) &&
    portions.some(({ label }) => label === SPLASH_UNIT)
  );
}

function buildMatchedItem(
  { name }: FoodMatch,
  matches: FoodMatch[],
  request: ServingRequest,
): FoodItem {
  const similarFoods = matches.map((match) => match.name.food);
  const item = buildFoodItem(name.food, resolveServing(name.food, similarFoods, request));
  return { ...item, name: name.displayName };
}

/** Builds an item from the text alone; whatever the text does not state is null. */
function buildStatedItem(name: string, { count, unit, measure, nutrients }: Amount): FoodItem {
  const quantity = measure?.quantity ?? count ?? 1;
  const unitGrams = measure && UNITS.get(measure.unit)?.grams;
  const item = {
    ...buildBlankItem(capitalize(name) || ENERGY_ONLY_NAME),
    ...nutrients,
    portion: measure?.unit ?? unit ?? 'serving',
    quantity,
    grams: unitGrams ? unitGrams * quantity : null,
  };
  return scaleItem(item, 1);
}

export function resolveMention(text: string, mention: Mention, previous?: Mention): ParsedFood {
  const matches = mention.matches.slice(0, MAX_SIMILAR_FOOD_COUNT);
  const [match] = matches;
  const termTokens = mention.tokens.filter((token) => token.type === 'term');
  const request: ServingRequest = {
    amount: isSplash({ ...mention, matches }, previous)
      ? { unit: SPLASH_UNIT }
      : readAmount(mention.tokens),
    terms: listTerms(termTokens),
    isPlural: termTokens.some(
      ({ isPlural, value }) =>
        isPlural && (UNITS.has(value) || match?.name.headTerms.includes(value)),
    ),
  };
  // Stated nutrients come from a label or a menu, and the catalog's would contradict them.
  const item =
    match && !request.amount.nutrients
      ? buildMatchedItem(match, matches, request)
      : buildStatedItem(sliceSource(text, termTokens), request.amount);
  return {
    ...request,
    phrase: sliceSource(text, mention.tokens),
    match,
    item: enforceItemLimits(item),
  };
}
