import type { Nutrients } from '../catalog/food.js';
import type { Token } from '../text/tokenize.js';
import { AMOUNTS, UNITS } from '../text/vocabulary.js';

export interface Amount {
  /** The number of units or, without a unit, of pieces. */
  count?: number;
  /** A household unit, such as "cup" or "slice". */
  unit?: string;
  size?: string;
  /** The total in an exact unit, such as "g" or "fl oz". It overrides count and unit. */
  measure?: { quantity: number; unit: string };
  /** The totals that the text states. */
  nutrients?: Partial<Nutrients>;
}

const NUMERIC_TYPES = new Set<Token['type']>(['number', 'numberWord', 'multiplier', 'article']);

export function isNumericToken(token: Token): boolean {
  return NUMERIC_TYPES.has(token.type);
}

/** Returns undefined when the two numbers are separate, as in "two 12 oz cans". */
function combineNumbers(left: Token, right: Token): number | undefined {
  const leftValue = Number(left.value);
  const rightValue = Number(right.value);
  if (left.type === 'article' || right.type === 'article' || right.type === 'multiplier') {
    return leftValue * rightValue;
  }
  const isMixedFraction = leftValue >= 1 && rightValue < 1;
  const isCompoundWord = left.type !== 'number' && right.type === 'numberWord' && leftValue >= 20;
  return isMixedFraction || isCompoundWord ? leftValue + rightValue : undefined;
}

/** Reduces "1 1/2", "half a dozen" and "two hundred and fifty" to one token each. */
function mergeNumbers(tokens: Token[]): Token[] {
  const merged: Token[] = [];
  for (const token of tokens) {
    const previous = merged.at(-1);
    const isPair = previous && isNumericToken(previous) && isNumericToken(token);
    const value = isPair ? combineNumbers(previous, token) : undefined;
    if (value === undefined) merged.push(token);
    else merged.splice(-1, 1, { ...token, value: String(value) });
  }
  return merged;
}

/** A later fraction adds ("a cup and a half"); a later whole number multiplies ("an egg x2"). */
function combineCounts(count: number | undefined, laterCount: number): number {
  if (count === undefined) return laterCount;
  return laterCount < 1 ? count + laterCount : count * laterCount;
}

/** Reads the amount from all tokens of one food. */
export function readAmount(foodTokens: Token[]): Amount {
  const tokens = mergeNumbers(foodTokens);
  const amount: Amount = {};
  let isMeasurePerPiece = tokens.some((token) => token.type === 'each');

  for (const [index, token] of tokens.entries()) {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    if (token.type === 'size') amount.size ??= token.value;
    if (token.type === 'unit' && !UNITS.get(token.value)?.isExact) {
      // "serving" yields to a more specific unit, as in "a single serving bag".
      if (!amount.unit || amount.unit === 'serving') amount.unit = token.value;
    }
    if (!isNumericToken(token)) continue;

    const value = Number(token.value);
    const macro = next?.type === 'macroUnit' && AMOUNTS.macros[next.value];
    if (macro) {
      amount.nutrients = { ...amount.nutrients, [macro]: value };
    } else if (next?.type === 'energyUnit') {
      amount.nutrients = { ...amount.nutrients, kcal: value * Number(next.value) };
    } else if (next?.type === 'unit' && UNITS.get(next.value)?.isExact) {
      amount.measure ??= { quantity: value, unit: next.value };
      isMeasurePerPiece ||= previous !== undefined && isNumericToken(previous);
    } else {
      // "a box of 6 nuggets" counts nuggets, not boxes.
      if (previous?.type === 'unit' && next?.type === 'term' && value > 1) delete amount.unit;
      amount.count = combineCounts(amount.count, value);
      isMeasurePerPiece ||= amount.measure !== undefined && next === undefined;
    }
  }

  if (amount.measure && isMeasurePerPiece) amount.measure.quantity *= amount.count ?? 1;
  return amount;
}
