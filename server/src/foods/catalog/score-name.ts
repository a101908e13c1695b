import { isFrequentWord } from '../text/english-words.js';
import { FLAVORS } from '../text/term-classes.js';
import { computeTermWeight, hasTerm, type IndexedName } from './name-index.js';

const HEAD_TERM_WEIGHT = 1.4;
/** Bounds on the weight of a query term that is not a food, such as "raw" or "Italian". */
const MIN_DESCRIPTOR_WEIGHT = 0.2;
const MAX_DESCRIPTOR_WEIGHT = 0.6;
const KEYWORD_CREDIT = 0.7;

const SCORE_FACTORS = {
  precision: 0.45,
  extraWeight: -0.03,
  detailRecall: 0.4,
  popularity: 0.25,
  sameHeadTerm: 0.1,
  ownName: 0.09,
};

const MIN_RECALL = 0.3;
const MIN_RECALL_WITHOUT_HEAD_TERM = 0.5;
const MIN_PRECISIONS = {
  usdaDescription: 0.25,
  /** One frequent word, such as "ball", must not match "Melon balls, frozen". */
  frequentWord: 0.6,
  /** Every word of an everyday name or a brand name is significant. */
  shortAlias: 0.75,
};

export interface Query {
  weightsByTerm: Map<string, number>;
  /** Terms of the phrases that follow the food, such as "with icing". A match need not have them. */
  weightsByDetailTerm: Map<string, number>;
  /** The last food term, other than a trailing flavor as in "Gatorade grape". */
  headTerm: string;
}

export interface FoodMatch {
  name: IndexedName;
  /** The share of the query's weight that the food explains. */
  recall: number;
  /** The share of the name's weight that the query contains. */
  precision: number;
  score: number;
}

function computeDescriptorWeight(term: string): number {
  return Math.min(MAX_DESCRIPTOR_WEIGHT, Math.max(MIN_DESCRIPTOR_WEIGHT, computeTermWeight(term)));
}

export function buildQuery(
  terms: string[],
  detailTerms: string[],
  isFoodTerm: (term: string) => boolean,
): Query {
  const toEntry = (term: string): [string, number] => [
    term,
    isFoodTerm(term) ? 1 : computeDescriptorWeight(term),
  ];
  const foodTerms = terms.filter(isFoodTerm);
  const headTerm = foodTerms.findLast((term) => !FLAVORS.has(term)) ?? foodTerms.at(-1) ?? '';
  return {
    weightsByTerm: new Map(terms.map(toEntry)).set(headTerm, HEAD_TERM_WEIGHT),
    weightsByDetailTerm: new Map(detailTerms.map(toEntry)),
    headTerm,
  };
}

function computeRecall(name: IndexedName, weightsByTerm: Map<string, number>): number {
  let matchedWeight = 0;
  let totalWeight = 0;
  for (const [term, weight] of weightsByTerm) {
    totalWeight += weight;
    if (name.terms.includes(term)) matchedWeight += weight;
    else if (name.keywordTerms.includes(term)) matchedWeight += weight * KEYWORD_CREDIT;
  }
  return matchedWeight / Math.max(1, totalWeight);
}

function sumNameWeights(
  name: IndexedName,
  query: Query,
): { matchedWeight: number; totalWeight: number } {
  let matchedWeight = 0;
  let totalWeight = 0;
  name.terms.forEach((term, index) => {
    const weight = name.weights[index] ?? 0;
    const isMatched = query.weightsByTerm.has(term) || query.weightsByDetailTerm.has(term);
    totalWeight += weight;
    if (isMatched) matchedWeight += weight;
  });
  return { matchedWeight, totalWeight };
}

function selectMinPrecision(
  { food, alias }: IndexedName,
  query: Query,
  matchedWeight: number,
): number {
  const isUsdaDescription = food.source !== 'everyday' && alias === food.aliases[0];
  if (!isUsdaDescription) return MIN_PRECISIONS.shortAlias;
  const isAmbiguous = matchedWeight < 2 && isFrequentWord(query.headTerm);
  return isAmbiguous ? MIN_PRECISIONS.frequentWord : MIN_PRECISIONS.usdaDescription;
}

/** Returns undefined when name is not an acceptable match for query. */
export function scoreName(name: IndexedName, query: Query): FoodMatch | undefined {
  const { matchedWeight, totalWeight } = sumNameWeights(name, query);
  const precision = matchedWeight / totalWeight;
  if (precision < selectMinPrecision(name, query, matchedWeight)) return undefined;
  const recall = computeRecall(name, query.weightsByTerm);
  const minRecall = hasTerm(name, query.headTerm) ? MIN_RECALL : MIN_RECALL_WITHOUT_HEAD_TERM;
  if (recall < minRecall) return undefined;

  const score =
    recall +
    SCORE_FACTORS.precision * precision +
    SCORE_FACTORS.extraWeight * (totalWeight - matchedWeight) +
    SCORE_FACTORS.detailRecall * computeRecall(name, query.weightsByDetailTerm) +
    SCORE_FACTORS.popularity * name.food.popularity +
    SCORE_FACTORS.sameHeadTerm * Number(name.headTerms.includes(query.headTerm)) +
    SCORE_FACTORS.ownName * Number(name.displayName === name.food.name);
  return { name, recall, precision, score };
}
