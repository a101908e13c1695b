import { capitalize } from '../text/capitalize.js';
import { isEnglishWord } from '../text/english-words.js';
import {
  GENERIC_HEADS,
  IMPLIED_MODIFIERS,
  isModifier,
  STRONG_MODIFIERS,
} from '../text/term-classes.js';
import { extractTerms, isNameToken, type Token, tokenizeText } from '../text/tokenize.js';
import type { Food } from './food.js';

const IMPLIED_MODIFIER_WEIGHT = 0.08;
const MODIFIER_WEIGHT = 0.35;
const STRONG_MODIFIER_WEIGHT = 0.6;
/** Either side of "or" suffices, as in "Cake or cupcake". */
const ALTERNATIVE_FACTOR = 0.5;

/** Bounds the time of a match. SR28 has 961 cuts of beef; search still finds them all. */
const MAX_NAMES_PER_HEAD_TERM = 300;

/** One alias of a food. weights is parallel to terms. */
export interface IndexedName {
  food: Food;
  alias: string;
  /** "rice" shows as "White rice, cooked", but "flan" does not become "Custard". */
  displayName: string;
  terms: string[];
  weights: number[];
  /** The terms that name the kind of food: "cake" in "Carrot cake" and in "Cake with icing". */
  headTerms: string[];
  keywordTerms: string[];
}

export function computeTermWeight(term: string): number {
  if (IMPLIED_MODIFIERS.has(term)) return IMPLIED_MODIFIER_WEIGHT;
  if (STRONG_MODIFIERS.has(term)) return STRONG_MODIFIER_WEIGHT;
  return isModifier(term) ? MODIFIER_WEIGHT : 1;
}

export function hasTerm({ terms, keywordTerms }: IndexedName, term: string): boolean {
  return terms.includes(term) || keywordTerms.includes(term);
}

function isAlternative(token?: Token): boolean {
  return token?.type === 'connector' && token.value === 'alternative';
}

function computeWeights(tokens: Token[]): Map<string, number> {
  const weightsByTerm = new Map<string, number>();
  for (const [index, token] of tokens.entries()) {
    if (!isNameToken(token) || weightsByTerm.has(token.value)) continue;
    const hasAlternative = isAlternative(tokens[index - 1]) || isAlternative(tokens[index + 1]);
    const factor = hasAlternative ? ALTERNATIVE_FACTOR : 1;
    weightsByTerm.set(token.value, computeTermWeight(token.value) * factor);
  }
  return weightsByTerm;
}

/** "Cake or cupcake" has two head terms. So has "Soup, pozole", but not "Soup, tomato". */
function findHeadTerms(tokens: Token[]): string[] {
  const isNoun = (token: Token): boolean => isNameToken(token) && !isModifier(token.value);
  const startIndex = tokens.findIndex(isNoun);
  const connectorIndex = tokens.findIndex(
    ({ type }, index) => index > startIndex && type === 'connector',
  );
  const endIndex = connectorIndex < 0 ? tokens.length : connectorIndex;
  const headTerm = tokens.slice(0, endIndex).findLast(isNoun)?.value;
  if (!headTerm) return [];

  const findNextHeadTerms = (): string[] => findHeadTerms(tokens.slice(endIndex + 1));
  const connector = tokens[endIndex]?.value;
  if (connector === 'alternative' || connector === 'conjunction') {
    return [headTerm, ...findNextHeadTerms()];
  }
  if (!GENERIC_HEADS.has(headTerm)) return [headTerm];
  return [headTerm, ...findNextHeadTerms().filter((term) => !isEnglishWord(term))];
}

export function indexNames(food: Food): IndexedName[] {
  const keywordTerms = [...new Set(extractTerms(food.keywords))];
  const primaryTerms = food.aliases.length > 1 ? extractTerms(food.name) : [];
  return food.aliases.map((alias, index) => {
    const tokens = tokenizeText(alias);
    const weightsByTerm = computeWeights(tokens);
    const terms = [...weightsByTerm.keys()];
    const isOwnName = index === 0 || terms.every((term) => primaryTerms.includes(term));
    return {
      food,
      alias,
      displayName: isOwnName ? food.name : capitalize(alias),
      terms,
      weights: [...weightsByTerm.values()],
      headTerms: findHeadTerms(tokens),
      keywordTerms,
    };
  });
}

/** Maps each head term to the aliases that have it, the popular and short ones first. */
export function groupByHeadTerm(names: IndexedName[]): Map<string, IndexedName[]> {
  const namesByHeadTerm = new Map<string, IndexedName[]>();
  const sortedNames = names.toSorted(
    (left, right) =>
      right.food.popularity - left.food.popularity || left.terms.length - right.terms.length,
  );
  for (const name of sortedNames) {
    for (const term of name.headTerms) {
      const group = namesByHeadTerm.get(term) ?? [];
      if (group.length < MAX_NAMES_PER_HEAD_TERM) group.push(name);
      namesByHeadTerm.set(term, group);
    }
  }
  return namesByHeadTerm;
}
