import type { Food, Portion } from '../catalog/food.js';
import { extractTerms } from '../text/tokenize.js';
import { UNITS } from '../text/vocabulary.js';

const DEFAULT_SIZES = ['medium', 'regular'];
/** Units that a bare count does not refer to: "12 almonds" is not 12 oz. */
export const BULK_UNITS = ['cup', 'tbsp', 'tsp', 'oz', 'fl oz', 'serving'];

const LABEL_TERM_SCORES = {
  size: 3,
  namedUnit: 2,
  firstTerm: 1.1,
  named: 1,
  defaultSize: 0.5,
  other: -0.2,
  otherUnit: -1.5,
};

/** What the member wrote about a food, apart from numbers and the leading unit. */
export interface PortionHints {
  terms: string[];
  size?: string;
}

function scoreLabelTerm(term: string, { terms, size }: PortionHints): number {
  if (term === size) return LABEL_TERM_SCORES.size;
  if (terms.includes(term)) {
    if (UNITS.has(term)) return LABEL_TERM_SCORES.namedUnit;
    return term === terms[0] ? LABEL_TERM_SCORES.firstTerm : LABEL_TERM_SCORES.named;
  }
  if (UNITS.has(term)) return LABEL_TERM_SCORES.otherUnit;
  return DEFAULT_SIZES.includes(term) ? LABEL_TERM_SCORES.defaultSize : LABEL_TERM_SCORES.other;
}

function selectBestPortion(portions: Portion[], hints: PortionHints): Portion | undefined {
  const scoreLabel = ({ label }: Portion): number =>
    extractTerms(label).reduce((sum, term) => sum + scoreLabelTerm(term, hints), 0);
  return portions.toSorted((left, right) => scoreLabel(right) - scoreLabel(left))[0];
}

export function hasLabelTerm({ label }: Portion, terms: (string | undefined)[]): boolean {
  return extractTerms(label).some((term) => terms.includes(term));
}

export function startsWithUnit({ label }: Portion, unit: string): boolean {
  return extractTerms(label)[0] === unit;
}

export function selectUnitPortion(
  food: Food,
  unit: string,
  hints: PortionHints,
): Portion | undefined {
  for (const name of [unit, ...(UNITS.get(unit)?.substitutes ?? [])]) {
    const portions = food.portions.filter((portion) => hasLabelTerm(portion, [name]));
    // A measuring cup is "cup" or "cup, diced", not "medium ice cream cup".
    const measures = portions.filter((portion) => startsWithUnit(portion, name));
    const isMeasure = BULK_UNITS.includes(name) && measures.length > 0;
    if (portions.length > 0) return selectBestPortion(isMeasure ? measures : portions, hints);
  }
  return undefined;
}

function isPiece({ label }: Portion): boolean {
  const terms = extractTerms(label);
  return terms.length > 0 && terms.every((term) => term === 'piece' || !UNITS.has(term));
}

/** Selects what a count without a unit refers to. */
export function selectPiecePortion(food: Food, hints: PortionHints): Portion | undefined {
  const named = food.portions.filter((portion) =>
    hasLabelTerm(portion, [...hints.terms, hints.size]),
  );
  if (named.length > 0) return selectBestPortion(named, hints);
  if (!hasLabelTerm(food.usualPortion, BULK_UNITS)) return food.usualPortion;
  return selectBestPortion(food.portions.filter(isPiece), hints);
}

/** Selects a portion that the member named without counting it: "chocolate bar", "large fries". */
export function selectNamedPortion(food: Food, hints: PortionHints): Portion | undefined {
  const nameTerms = extractTerms(food.name);
  const terms = hints.terms.filter((term) => !nameTerms.includes(term));
  const named = food.portions.filter((portion) => hasLabelTerm(portion, [...terms, hints.size]));
  return selectBestPortion(named, hints);
}
