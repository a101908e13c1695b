import { POUNDS_PER_STONE } from '../../units/weight-units.js';
import { splitWords } from './words.js';

export interface Quantity {
  /** Digits with the file's own decimal and grouping marks. */
  numberText: string;
  unitWords: string[];
}

const MAX_QUANTITY_LENGTH = 40;
const MISSING_VALUE_PATTERN = /^(?:[-–—?.]*|#?n\/?a|nan|null|none|0+(?:[.,]0+)? ?\p{L}*)$/iu;
const QUANTITY_PATTERN = /^([+-]?\d[\d.,]*(?:e[+-]?\d+)?) ?(\p{L}*)\.?$/iu;
const GROUPING_SPACE_PATTERN = /(?<=\d)[ '’](?=\d{3}(?!\d))/g;
const STONES_AND_POUNDS_PATTERN = /^(\d+) ?st(?:ones?)?[ :,]*(\d+(?:[.,]\d+)?) ?(?:lbs?)?$/i;

/** Trackers write 0 or a placeholder for a day without a measurement. */
export function isMissingValue(cell: string): boolean {
  return MISSING_VALUE_PATTERN.test(cell);
}

/** Splits a cell such as "81,6 kg", "2 345" or "12 st 7 lb" into its number and unit. */
export function splitQuantity(cell: string): Quantity | undefined {
  if (cell.length > MAX_QUANTITY_LENGTH) return undefined;

  const [, stones, pounds] = STONES_AND_POUNDS_PATTERN.exec(cell) ?? [];
  if (stones && pounds) {
    const totalPounds = Number(stones) * POUNDS_PER_STONE + parseDecimal(pounds);
    return { numberText: String(totalPounds), unitWords: ['lb'] };
  }

  const [, numberText, unit = ''] =
    QUANTITY_PATTERN.exec(cell.replaceAll(GROUPING_SPACE_PATTERN, '')) ?? [];
  return numberText ? { numberText, unitWords: splitWords(unit) } : undefined;
}

/** Parses a number without grouping marks, such as a weight. Returns NaN if it is malformed. */
export function parseDecimal(numberText: string): number {
  return Number(numberText.replace(',', '.'));
}

/**
 * Returns a parser for a column of energy values. "2,345" and "2.345" are thousands, unless
 * another of numberTexts uses the same mark in a way that can only be decimal.
 */
export function createEnergyParser(numberTexts: string[]): (numberText: string) => number {
  const canBeGrouped = (numberText: string): boolean => /^[1-9]\d?[.,]\d{3}$/.test(numberText);
  const getLastMark = (numberText: string): string | undefined =>
    /([.,])\d*$/.exec(numberText)?.[1];
  const decimalMarks = new Set(numberTexts.filter((text) => !canBeGrouped(text)).map(getLastMark));

  return (numberText) => {
    const hasBothMarks = numberText.includes('.') && numberText.includes(',');
    const isGrouped =
      hasBothMarks || (canBeGrouped(numberText) && !decimalMarks.has(getLastMark(numberText)));
    return parseDecimal(isGrouped ? numberText.replace(/[.,]/, '') : numberText);
  };
}
