import { POUNDS_PER_STONE, toKilograms } from '../../units/weight-units.js';
import { createWordSet, hasAnyWord } from './words.js';

export const KG_PER_UNIT = {
  g: 0.001,
  kg: 1,
  lb: toKilograms(1, 'lb'),
  st: toKilograms(POUNDS_PER_STONE, 'lb'),
};
export const KCAL_PER_UNIT = { kcal: 1, kJ: 1 / 4.184 };

export type MassUnit = keyof typeof KG_PER_UNIT;
type EnergyUnit = keyof typeof KCAL_PER_UNIT;

const KG_WORDS = createWordSet('kg kgs kilo kilos kilogram kilograms kilogramm kilogrammes кг');
const POUND_WORDS = createWordSet('lb lbs pound pounds libras');
const STONE_WORDS = createWordSet('st stone stones');
const KJ_WORDS = createWordSet('kj kilojoule kilojoules');
const KCAL_WORDS = createWordSet(
  'kcal kcals cal cals calorie calories caloric kilocalories',
  'kalorien kilokalorien calorías calorieën kalorier kalorie kalorit ккал калории',
);

export const MASS_UNIT_WORDS = new Set([...KG_WORDS, ...POUND_WORDS, ...STONE_WORDS]);
export const ENERGY_UNIT_WORDS = new Set([...KJ_WORDS, ...KCAL_WORDS]);

export function findMassUnit(words: string[]): MassUnit | undefined {
  if (hasAnyWord(words, STONE_WORDS)) return 'st';
  if (words.includes('grams')) return 'g';
  const isKg = hasAnyWord(words, KG_WORDS);
  // A header such as "Weight (kg/lb)" states no unit.
  if (isKg === hasAnyWord(words, POUND_WORDS)) return undefined;
  return isKg ? 'kg' : 'lb';
}

export function findEnergyUnit(words: string[]): EnergyUnit | undefined {
  if (hasAnyWord(words, KJ_WORDS)) return 'kJ';
  return hasAnyWord(words, KCAL_WORDS) ? 'kcal' : undefined;
}
