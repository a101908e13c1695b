import { GENERIC_HEADS, IMPLIED_MODIFIERS, isModifier } from '../text/term-classes.js';
import { extractTerms, isNameToken, type Token, tokenizeText } from '../text/tokenize.js';
import type { Food } from './food.js';

const IMPLIED_MODIFIER_WEIGHT = 0.08;
const MODIFIER_WEIGHT = 0.35;
/** Either side of "or" suffices, as in "Cake or cupcake". */
const ALTERNATIVE_FACTOR = 0.5;

/** One alias of a food. weights is parallel to terms. */
export interface IndexedName {
  food: Food;
  alias: string;
  terms: string[];
  weights: number[];
  /** The terms that name the kind of food: "cake" in "Carrot cake" and in "Cake with icing". */
  headTerms: string[];
  keywordTerms: string[];
}

export function computeTermWeight(term: string): number {
  if (IMPLIED_MODIFIERS.has(term)) return IMPLIED_MODIFIER_WEIGHT;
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

/** "Cake or cupcake" has two head terms, and so has "Soup, pozole", whose first is generic. */
function findHeadTerms(tokens: Token[]): string[] {
  const headTerms: string[] = [];
  let candidate: string[] = [];
  for (const token of tokens) {
    if (isNameToken(token) && !isModifier(token.value)) candidate = [token.value];
    if (token.type !== 'connector' || candidate.length === 0) continue;
    const isGeneric = headTerms.length === 0 && candidate.some((term) => GENERIC_HEADS.has(term));
    if (!isGeneric && !isAlternative(token)) break;
    headTerms.push(...candidate);
    candidate = [];
  }
  return headTerms.concat(candidate);
}

export function indexNames(food: Food): IndexedName[] {
  const keywordTerms = [...new Set(extractTerms(food.keywords))];
  return food.aliases.map((alias) => {
    const tokens = tokenizeText(alias);
    const weightsByTerm = computeWeights(tokens);
    return {
      food,
      alias,
      terms: [...weightsByTerm.keys()],
      weights: [...weightsByTerm.values()],
      headTerms: findHeadTerms(tokens),
      keywordTerms,
    };
  });
}

/** Maps each head term to the aliases that have it. */
export function groupByHeadTerm(names: IndexedName[]): Map<string, IndexedName[]> {
  const namesByHeadTerm = new Map<string, IndexedName[]>();
  for (const name of names) {
    for (const term of name.headTerms) {
      const group = namesByHeadTerm.get(term) ?? [];
      group.push(name);
      namesByHeadTerm.set(term, group);
    }
  }
  return namesByHeadTerm;
}
