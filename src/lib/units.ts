import type { WeightUnit } from '@/api/generated/client.schemas';

const KG_PER_LB = 0.45359237;
const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

export function roundTo(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  return Math.round(value * factor) / factor;
}

export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return unit === 'kg' ? weightKg : weightKg / KG_PER_LB;
}

/** Rounds to the three decimals that the server stores. */
export function convertToKg(weight: number, unit: WeightUnit): number {
  return roundTo(unit === 'kg' ? weight : weight * KG_PER_LB, 3);
}

/** Subtracts the weights as they are displayed in unit, so that the three figures add up. */
export function computeDisplayedChangeKg(fromKg: number, toKg: number, unit: WeightUnit): number {
  const change = roundTo(convertFromKg(toKg, unit), 1) - roundTo(convertFromKg(fromKg, unit), 1);
  return convertToKg(change, unit);
}

export function convertToCm(feet: number, inches: number): number {
  return roundTo((feet * INCHES_PER_FOOT + inches) * CM_PER_INCH, 2);
}

export function convertToFeetAndInches(heightCm: number): { feet: number; inches: number } {
  const totalInches = roundTo(heightCm / CM_PER_INCH, 1);
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: roundTo(totalInches % INCHES_PER_FOOT, 1),
  };
}

/** Reads a typed number with a decimal point or comma. Returns NaN for any other text. */
export function parseDecimal(text: string): number {
  const normalized = text.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : NaN;
}
