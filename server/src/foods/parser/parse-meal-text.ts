import type { FoodCatalog } from '../catalog/food-catalog.js';
import type { IndexedName } from '../catalog/name-index.js';
import type { FoodMatch } from '../catalog/score-name.js';
import { type FoodItem, MAX_PHRASE_LENGTH } from '../foods.dto.js';
import { capitalize } from '../text/capitalize.js';
import { HOT_DRINKS } from '../text/term-classes.js';
import { extractTerms, type Token } from '../text/tokenize.js';
import { UNITS } from '../text/vocabulary.js';
import { buildBlankItem, buildFoodItem, enforceItemLimits, scaleItem } from './food-items.js';
import { groupDishes, type Mention } from './group-dishes.js';
import { type Amount, readAmount } from './read-amount.js';
import { resolveServing, type ServingRequest } from './resolve-serving.js';
import { hasExplicitAmount, listTerms } from './segment.js';
import { selectMentions } from './select-mentions.js';
import { splitFoodRun } from './split-food-run.js';
import { splitSegments } from './split-segments.js';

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
function readAmountInContext(mention: Mention, previous?: Mention): Amount {
  const isSplash =
    mention.connector !== 'boundary' &&
    !hasExplicitAmount(mention.tokens) &&
    listTerms(previous?.tokens ?? []).some((term) => HOT_DRINKS.has(term)) &&
    mention.matches.some(({ name }) =>
      name.food.portions.some(({ label }) => label === SPLASH_UNIT),
    );
  return isSplash ? { unit: SPLASH_UNIT } : readAmount(mention.tokens);
}

/** "rice" shows as "White rice, cooked", but "flan" does not become "Custard". */
function selectItemName({ food, alias, terms }: IndexedName): string {
  const nameTerms = extractTerms(food.name);
  const isDistinctAlias =
    alias !== food.aliases[0] && terms.some((term) => !nameTerms.includes(term));
  return isDistinctAlias ? capitalize(alias) : food.name;
}

function buildMatchedItem(
  { name }: FoodMatch,
  otherMatches: FoodMatch[],
  request: ServingRequest,
): FoodItem {
  const similarFoods = otherMatches.map((match) => match.name.food);
  const item = buildFoodItem(name.food, resolveServing(name.food, similarFoods, request));
  return { ...item, name: selectItemName(name) };
}

function buildUnmatchedItem(name: string, { count, unit, measure, kcal }: Amount): FoodItem {
  const quantity = measure?.quantity ?? count ?? 1;
  const unitGrams = measure && UNITS[measure.unit]?.grams;
  const item = {
    ...buildBlankItem(capitalize(name) || ENERGY_ONLY_NAME),
    portion: measure?.unit ?? unit ?? 'serving',
    quantity,
    grams: unitGrams ? unitGrams * quantity : null,
    kcal: kcal ?? null,
  };
  return scaleItem(item, 1);
}

function parseMention(text: string, mention: Mention, previous?: Mention): ParsedFood {
  const { tokens, matches } = mention;
  const termTokens = tokens.filter((token) => token.type === 'term');
  const request = {
    amount: readAmountInContext(mention, previous),
    terms: listTerms(tokens),
    isPlural: termTokens.some(
      (token) => token.isPlural && matches[0]?.name.headTerms.includes(token.value),
    ),
  };
  const [match, ...otherMatches] = matches.slice(0, MAX_SIMILAR_FOOD_COUNT);
  // Stated kcal come from a label or a menu, so the catalog's numbers would contradict them.
  const item =
    match && request.amount.kcal === undefined
      ? buildMatchedItem(match, otherMatches, request)
      : buildUnmatchedItem(sliceSource(text, termTokens), request.amount);
  return {
    ...request,
    phrase: sliceSource(text, tokens),
    match,
    item: enforceItemLimits(item),
  };
}

/** Finds the foods and amounts in a member's description of a meal. */
export function parseMealText(text: string, catalog: FoodCatalog): ParsedFood[] {
  const segments = splitSegments(catalog.tokenizeInput(text), catalog);
  const mentions = selectMentions(groupDishes(segments, catalog)).flatMap((mention) =>
    splitFoodRun(mention, catalog),
  );
  return mentions.map((mention, index) => parseMention(text, mention, mentions[index - 1]));
}
