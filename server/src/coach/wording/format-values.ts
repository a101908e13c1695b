import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { roundToDecimals } from '../../forecast/engine/numbers.js';
import type { LocalDate } from '../../time/local-date.js';
import { fromKilograms, toKilograms, type WeightUnit } from '../../units/weight-units.js';
import type { Nutrient } from '../language/nutrient-mentions.js';

/** The app shows a slower pace as level. */
const STEADY_KG_PER_WEEK = 0.025;

export const NUTRIENT_NAMES = {
  kcal: 'calories',
  proteinG: 'protein',
  carbsG: 'carbs',
  fatG: 'fat',
};

const integerFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 0 });
const listFormat = new Intl.ListFormat('en-GB');

export function formatList(parts: string[]): string {
  return listFormat.format(parts);
}

export function formatBullets(lines: string[]): string {
  return lines.map((line) => `- ${line}`).join('\n');
}

export function joinSentences(...sentences: (string | false | null | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function joinParagraphs(...paragraphs: (string | false | null | undefined)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

export function escapeMarkdown(text: string): string {
  return text.replaceAll(/[\\`*_[\]<>#|~]/g, '\\$&').replaceAll(/\s+/g, ' ');
}

export function formatKcal(kcal: number): string {
  return formatQuantity('kcal', kcal);
}

/** Returns "30 g" or "1,500 kcal". */
export function formatQuantity(nutrient: Nutrient, value: number): string {
  return `${integerFormat.format(value)} ${nutrient === 'kcal' ? 'kcal' : 'g'}`;
}

export function formatRange(nutrient: Nutrient, minValue: number, maxValue: number): string {
  return `${integerFormat.format(minValue)} to ${formatQuantity(nutrient, maxValue)}`;
}

/** Returns "30 g protein" or "1,500 kcal". */
export function formatAmount(nutrient: Nutrient, value: number): string {
  const quantity = formatQuantity(nutrient, value);
  return nutrient === 'kcal' ? quantity : `${quantity} ${NUTRIENT_NAMES[nutrient]}`;
}

/** Formats the magnitude of weightKg. */
export function formatWeight(weightKg: number, unit: WeightUnit, decimalCount = 1): string {
  return `${roundToDecimals(Math.abs(fromKilograms(weightKg, unit)), decimalCount)} ${unit}`;
}

/** Subtracts the weights as they are displayed in unit, so that the three figures add up. */
export function computeDisplayedChangeKg(fromKg: number, toKg: number, unit: WeightUnit): number {
  const roundWeight = (weightKg: number): number =>
    roundToDecimals(fromKilograms(weightKg, unit), 1);
  return toKilograms(roundWeight(toKg) - roundWeight(fromKg), unit);
}

/** Returns "down 1.2 kg" or "up 1.2 kg". */
export function formatChange(changeKg: number, unit: WeightUnit, decimalCount = 1): string {
  return `${changeKg < 0 ? 'down' : 'up'} ${formatWeight(changeKg, unit, decimalCount)}`;
}

export function isSteady(kgPerWeek: number): boolean {
  return Math.abs(kgPerWeek) < STEADY_KG_PER_WEEK;
}

/** Completes "Your trend is …". */
export function formatPace(kgPerWeek: number, unit: WeightUnit): string {
  if (isSteady(kgPerWeek)) return 'showing no steady rise or fall';
  return `going ${formatChange(kgPerWeek, unit, unit === 'kg' ? 2 : 1)} a week`;
}

export function formatDate(date: LocalDate, today: LocalDate): string {
  return format(parseISO(date), date.slice(0, 4) === today.slice(0, 4) ? 'd MMMM' : 'd MMMM yyyy');
}
