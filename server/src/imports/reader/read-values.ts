import { POUNDS_PER_STONE } from '../../units/weight-units.js';
import type { SkipReason } from '../imports.dto.js';
import { hasRole, splitHeaderWords } from './header-vocabulary.js';
import { isMissingValue, parseDecimal, splitQuantity } from './parse-quantity.js';
import { getCell, type TableLayout } from './table-layout.js';
import { findEnergyUnit, findMassUnit, KCAL_PER_UNIT, type MassUnit } from './units.js';
import { createWordSet, hasAnyWord, splitWords } from './words.js';

interface WeightValue {
  amount: number;
  /** Undefined where the row and its header state none. */
  unit?: MassUnit;
}

interface EnergyValue {
  numberText: string;
  kcalPerUnit: number;
  /** The row sums the other rows of its day. */
  isDayTotal: boolean;
}

export interface RowValues {
  weight?: WeightValue;
  energy?: EnergyValue;
  /** Why the row, or one of its two values, cannot be imported. */
  skipReason?: SkipReason;
}

/** A cell with the words of its header or, in a one-row-per-measurement table, of its metric. */
interface LabelledCell {
  text: string;
  labelWords: string[];
}

const EXERCISE_WORDS = createWordSet('exercise workout');
const TOTAL_WORDS = createWordSet('total totals totale gesamt summe');
const EXCLUDED_STATUS_WORDS = createWordSet('ignored pending deleted draft');

function isExcluded(cells: string[], layout: TableLayout, categoryWords: string[]): boolean {
  return (
    /^(true|yes|1)$/i.test(getCell(cells, layout.exclusionFlag)) ||
    hasAnyWord(splitWords(getCell(cells, layout.status)), EXCLUDED_STATUS_WORDS) ||
    hasAnyWord(categoryWords, EXERCISE_WORDS)
  );
}

function getWeightText(cells: string[], layout: TableLayout): string {
  const text = getCell(cells, layout.weight);
  const stones = getCell(cells, layout.stones);
  return stones && parseDecimal(text) < POUNDS_PER_STONE ? `${stones} st ${text || 0}` : text;
}

function findCell(
  role: 'weight' | 'energy',
  cells: string[],
  layout: TableLayout,
  categories: string[][],
): LabelledCell | undefined {
  if (layout.weight ?? layout.energy) {
    const text = role === 'weight' ? getWeightText(cells, layout) : getCell(cells, layout.energy);
    return isMissingValue(text) ? undefined : { text, labelWords: layout[role]?.words ?? [] };
  }

  const text = getCell(cells, layout.value);
  const isUnlabelledWeight = role === 'weight' && categories.length === 0;
  const labelWords = isUnlabelledWeight ? [] : categories.find((words) => hasRole(words, role));
  return labelWords && !isMissingValue(text) ? { text, labelWords } : undefined;
}

function parseWeight(
  { text, labelWords }: LabelledCell,
  unitCell: string,
): WeightValue | undefined {
  const quantity = splitQuantity(text);
  if (!quantity) return undefined;

  const amount = parseDecimal(quantity.numberText);
  const rowUnitWords = quantity.unitWords.length > 0 ? quantity.unitWords : splitWords(unitCell);
  const rowUnit = findMassUnit(rowUnitWords);
  const hasUnknownUnit = !rowUnit && (quantity.unitWords.length > 0 || unitCell !== '');
  if (Number.isNaN(amount) || hasUnknownUnit) return undefined;
  return { amount, unit: rowUnit ?? findMassUnit(labelWords) };
}

function parseEnergy(
  { text, labelWords }: LabelledCell,
  unitCell: string,
  isDayTotal: boolean,
): EnergyValue | undefined {
  const quantity = splitQuantity(text);
  if (!quantity) return undefined;

  const unit =
    quantity.unitWords.length > 0
      ? findEnergyUnit(quantity.unitWords)
      : (findEnergyUnit(splitWords(unitCell)) ?? findEnergyUnit(labelWords) ?? 'kcal');
  return unit && { numberText: quantity.numberText, kcalPerUnit: KCAL_PER_UNIT[unit], isDayTotal };
}

/** Reads a row's weight and energy. A unit in the cell overrides the unit column and the header. */
export function readValues(cells: string[], layout: TableLayout): RowValues {
  const categories = layout.categories.map((column) => splitHeaderWords(getCell(cells, column)));
  const weightCell = findCell('weight', cells, layout, categories);
  const energyCell = findCell('energy', cells, layout, categories);
  if (!weightCell && !energyCell) return { skipReason: 'no_value' };
  if (isExcluded(cells, layout, categories.flat())) return { skipReason: 'excluded' };

  const unitCell = getCell(cells, layout.unit);
  const isDayTotal = hasAnyWord(categories.flat(), TOTAL_WORDS);
  const weight = weightCell && parseWeight(weightCell, unitCell);
  const energy = energyCell && parseEnergy(energyCell, unitCell, isDayTotal);
  const hasInvalidValue = (weightCell && !weight) || (energyCell && !energy);
  return { weight, energy, skipReason: hasInvalidValue ? 'invalid_value' : undefined };
}
