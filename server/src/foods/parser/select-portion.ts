import type { Food, Portion } from '../catalog/food.js';
import { isModifier } from '../text/term-classes.js';
import { extractTerms } from '../text/tokenize.js';
import { AMOUNTS, UNITS } from '../text/vocabulary.js';

const DEFAULT_SIZES = ['medium', 'regular'];
/** Units that a bare count does not refer to: "12 almonds" is not 12 oz. */
export const BULK_UNITS = ['cup', 'tbsp', 'tsp', 'oz', 'fl oz', 'serving'];

const LABEL_TERM_SCORES = {
  size: 3,
  namedUnit: 2,
  firstTerm: 1.1,
  named: 1,
  defaultSize: 0.1,
  other: -0.2,
  otherSize: -0.5,
  otherUnit: -1.5,
};
/** Separates the alternatives of a label such as "large or thick slice" or "juice box/pouch". */
const ALTERNATIVE_SEPARATOR = /\/| or /;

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
  if (DEFAULT_SIZES.includes(term)) return LABEL_TERM_SCORES.defaultSize;
  return term in AMOUNTS.sizes ? LABEL_TERM_SCORES.otherSize : LABEL_TERM_SCORES.other;
}

function scoreLabel({ label }: Portion, hints: PortionHints): number {
  const scores = label
    .split(ALTERNATIVE_SEPARATOR)
    .map((part) => extractTerms(part).reduce((sum, term) => sum + scoreLabelTerm(term, hints), 0));
  return Math.max(...scores);
}

function selectBestPortion(portions: Portion[], hints: PortionHints): Portion | undefined {
  return portions.toSorted((left, right) => scoreLabel(right, hints) - scoreLabel(left, hints))[0];
}

/** Omits the terms that are in the name of food, which do not tell its portions apart. */
function omitNameTerms(food: Food, terms: string[]): string[] {
  const nameTerms = extractTerms(food.name);
  return terms.filter((term) => !nameTerms.includes(term));
}

export function hasLabelTerm({ label }: Portion, terms: (string | undefined)[]): boolean {
  return extractTerms(label).some((term) => terms.includes(term));
}

export function startsWithUnit({ label }: Portion, unit: string): boolean {
  return extractTerms(label)[0] === unit;
}

function listUnitPortions(food: Food, unit: string): Portion[] {
  const portions = food.portions.filter((portion) => hasLabelTerm(portion, [unit]));
  // A measuring cup is "cup" or "cup, diced", not "medium ice cream cup".
  const measures = portions.filter((portion) => startsWithUnit(portion, unit));
  if (BULK_UNITS.includes(unit)) return measures.length > 0 ? measures : portions;
  // "cup, pieces" is not a piece.
  return portions.filter((portion) => !startsWithUnit(portion, 'cup'));
}

export function selectUnitPortion(
  food: Food,
  unit: string,
  hints: PortionHints,
): Portion | undefined {
  for (const name of [unit, ...(UNITS.get(unit)?.substitutes ?? [])]) {
    const portions = listUnitPortions(food, name);
    if (portions.length === 0) continue;
    const terms = [...omitNameTerms(food, hints.terms), name];
    // The serving on a snack's label is its "small single serving bag".
    const size = hints.size ?? (name === 'serving' ? 'small' : undefined);
    return selectBestPortion(portions, { terms, size });
  }
  return undefined;
}

/** Finds a portion that differs from the default by a modifier in hints, such as "thick". */
export function findQualifiedPortion(
  portions: Portion[],
  hints: PortionHints,
): Portion | undefined {
  const modifiers = hints.terms.filter((term) => isModifier(term) && !UNITS.has(term));
  return portions.find(
    (portion) => hasLabelTerm(portion, modifiers) && !hasLabelTerm(portion, DEFAULT_SIZES),
  );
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
  const isFraction = food.usualPortion.label in AMOUNTS.numbers;
  if (!isFraction && !hasLabelTerm(food.usualPortion, BULK_UNITS)) return food.usualPortion;
  return selectBestPortion(food.portions.filter(isPiece), hints);
}

/** Selects a portion that the member named without counting it: "chocolate bar", "large fries". */
export function selectNamedPortion(food: Food, hints: PortionHints): Portion | undefined {
  const terms = omitNameTerms(food, hints.terms);
  const named = food.portions.filter((portion) => hasLabelTerm(portion, [...terms, hints.size]));
  return selectBestPortion(named, hints);
}
