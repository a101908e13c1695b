import { FLAVORS } from '../text/term-classes.js';
import { computeTermWeight, hasTerm, type IndexedName } from './name-index.js';

const HEAD_TERM_WEIGHT = 1.4;
/** The weight of a word that is neither a food nor a listed modifier, such as "Italian". */
const DESCRIPTOR_WEIGHT = 0.6;
const KEYWORD_CREDIT = 0.7;

const SCORE_FACTORS = {
  precision: 0.45,
  extraWeight: -0.03,
  detailRecall: 0.4,
  popularity: 0.25,
  sameHeadTerm: 0.05,
  ownName: 0.09,
};

const MIN_RECALL = 0.3;
const MIN_RECALL_WITHOUT_HEAD_TERM = 0.5;
const MIN_PRECISION = 0.25;
/** Aliases other than USDA descriptions are short, and each of their words is significant. */
const MIN_SHORT_ALIAS_PRECISION = 0.75;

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

export function buildQuery(
  terms: string[],
  detailTerms: string[],
  isFoodTerm: (term: string) => boolean,
): Query {
  const toEntry = (term: string): [string, number] => [
    term,
    isFoodTerm(term) ? 1 : Math.min(computeTermWeight(term), DESCRIPTOR_WEIGHT),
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

/** extraWeight is the weight of the name's terms that the query lacks. */
function computePrecision(
  name: IndexedName,
  query: Query,
): { precision: number; extraWeight: number } {
  let matchedWeight = 0;
  let totalWeight = 0;
  name.terms.forEach((term, index) => {
    const weight = name.weights[index] ?? 0;
    totalWeight += weight;
    if (query.weightsByTerm.has(term) || query.weightsByDetailTerm.has(term))
      matchedWeight += weight;
  });
  return { precision: matchedWeight / totalWeight, extraWeight: totalWeight - matchedWeight };
}

/** Returns undefined when name is not an acceptable match for query. */
export function scoreName(name: IndexedName, query: Query): FoodMatch | undefined {
  const { food, alias, headTerms } = name;
  const isUsdaDescription = alias === food.aliases[0] && food.source !== 'everyday';
  const { precision, extraWeight } = computePrecision(name, query);
  if (precision < (isUsdaDescription ? MIN_PRECISION : MIN_SHORT_ALIAS_PRECISION)) return undefined;
  const recall = computeRecall(name, query.weightsByTerm);
  if (recall < (hasTerm(name, query.headTerm) ? MIN_RECALL : MIN_RECALL_WITHOUT_HEAD_TERM))
    return undefined;

  const score =
    recall +
    SCORE_FACTORS.precision * precision +
    SCORE_FACTORS.extraWeight * extraWeight +
    SCORE_FACTORS.detailRecall * computeRecall(name, query.weightsByDetailTerm) +
    SCORE_FACTORS.popularity * food.popularity +
    SCORE_FACTORS.sameHeadTerm * Number(headTerms.includes(query.headTerm)) +
    SCORE_FACTORS.ownName * Number(name.displayName === food.name);
  return { name, recall, precision, score };
}
