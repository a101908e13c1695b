import type { Food, Portion } from '../catalog/food.js';
import { AMOUNTS, UNITS } from '../text/vocabulary.js';
import type { Amount } from './read-amount.js';
import {
  BULK_UNITS,
  findQualifiedPortion,
  hasLabelTerm,
  type PortionHints,
  selectNamedPortion,
  selectPiecePortion,
  selectUnitPortion,
  startsWithUnit,
} from './select-portion.js';

const DENSITY_UNITS = ['cup', 'fl oz', 'tbsp', 'tsp'];
const MENU_UNITS = ['serving', 'cup'];
const MENU_LABEL_SUFFIX = / (drink|fast food order|ice cream cup)$/;
const MIN_MENU_PORTION_GRAMS = 60;
const MIN_UNITLESS_GRAMS = 30;
const MAX_COUNTED_GRAMS = 1500;
const WATER_GRAMS_PER_ML = 1;
const UNCOUNTED_PLURAL_QUANTITY = 2;

export interface Serving {
  portion: string;
  quantity: number;
  grams: number;
}

export interface ServingRequest {
  amount: Amount;
  terms: string[];
  isPlural: boolean;
}

export function toServing({ label, grams }: Portion, quantity: number): Serving {
  return { portion: label, quantity, grams: grams * quantity };
}

export function toGramServing(grams: number): Serving {
  return { portion: 'g', quantity: grams, grams };
}

function computeDensity(foods: Food[], hints: PortionHints): number {
  for (const food of foods) {
    for (const unit of DENSITY_UNITS) {
      const portion = selectUnitPortion(food, unit, hints);
      const milliliters = UNITS.get(unit)?.milliliters;
      if (portion && milliliters && startsWithUnit(portion, unit))
        return portion.grams / milliliters;
    }
  }
  return WATER_GRAMS_PER_ML;
}

/** Converts a unit of mass or volume. The first of foods with a known density supplies it. */
function convertUnit(unit: string, foods: Food[], terms: string[]): Portion | undefined {
  const { grams, milliliters } = UNITS.get(unit) ?? {};
  if (grams) return { label: unit, grams };
  return milliliters
    ? { label: unit, grams: milliliters * computeDensity(foods, { terms }) }
    : undefined;
}

function findUnitPortion(
  food: Food,
  similarFoods: Food[],
  unit: string,
  hints: PortionHints,
): Portion | undefined {
  // "a large order of fries" and "a small cup of coffee" are sizes on a menu.
  const menuPortion = food.portions.find(
    ({ label, grams }) =>
      label.replace(MENU_LABEL_SUFFIX, '') === hints.size && grams >= MIN_MENU_PORTION_GRAMS,
  );
  if (menuPortion && MENU_UNITS.includes(unit)) return menuPortion;

  const foods = [food, ...similarFoods];
  const portions = (BULK_UNITS.includes(unit) ? [food] : foods).flatMap(
    (source) =>
      selectUnitPortion(source, unit, hints) ??
      (unit === 'piece' ? selectPiecePortion(source, hints) : undefined) ??
      [],
  );
  // A similar food may list the "thick slice" or "school carton" that food lacks.
  return (
    findQualifiedPortion(portions, hints) ?? portions[0] ?? convertUnit(unit, foods, hints.terms)
  );
}

function applySize(portion: Portion, size = 'medium'): Portion {
  const factor = AMOUNTS.sizes[size]?.factor ?? 1;
  if (factor === 1 || hasLabelTerm(portion, [size])) return portion;
  const label = AMOUNTS.sizes[portion.label] ? size : `${size} ${portion.label}`;
  return { label, grams: portion.grams * factor };
}

/** "eggs" is two eggs, but "grapes" is one cup and "large fries" is one order. */
function computeUncountedQuantity(food: Food, portion: Portion, isPlural: boolean): number {
  if (portion === food.usualPortion && food.usualQuantity !== 1) return food.usualQuantity;
  const isCountable =
    !/s\b/.test(food.name) &&
    !hasLabelTerm(portion, BULK_UNITS) &&
    !UNITS.get(portion.label)?.milliliters;
  return isPlural && isCountable ? UNCOUNTED_PLURAL_QUANTITY : 1;
}

/** Converts an amount of food to grams. similarFoods supply the units that food lacks. */
export function resolveServing(food: Food, similarFoods: Food[], request: ServingRequest): Serving {
  const { amount, terms, isPlural } = request;
  const { count, unit, size, measure } = amount;
  const hints = { terms, size };
  const exactPortion = measure && convertUnit(measure.unit, [food, ...similarFoods], terms);
  if (exactPortion) return toServing(exactPortion, measure.quantity);

  // "half my fries" counts servings, not pieces.
  const countsPieces = count !== undefined && (count >= 2 || !isPlural);
  if (unit || countsPieces) {
    const portion = unit
      ? findUnitPortion(food, similarFoods, unit, hints)
      : selectPiecePortion(food, hints);
    const quantity = (count ?? 1) * (portion ? 1 : food.usualQuantity);
    const serving = toServing(applySize(portion ?? food.usualPortion, size), quantity);
    // "rice 150" is 150 g, not 150 cups.
    const isWeight =
      !unit && count && count >= MIN_UNITLESS_GRAMS && serving.grams > MAX_COUNTED_GRAMS;
    return isWeight ? toGramServing(count) : serving;
  }

  // "broccoli florets" is a usual portion, not one floret.
  const portion =
    selectNamedPortion(food, { size, terms: isPlural ? [] : terms }) ?? food.usualPortion;
  return toServing(
    applySize(portion, size),
    (count ?? 1) * computeUncountedQuantity(food, portion, isPlural && count === undefined),
  );
}
