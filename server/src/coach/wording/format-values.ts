import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { LocalDate } from '../../time/local-date.js';
import { fromKilograms, type WeightUnit } from '../../units/weight-units.js';
import type { Nutrient } from '../language/nutrient-mentions.js';

const STEADY_KG_PER_WEEK = 0.05;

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
  return `${Number(Math.abs(fromKilograms(weightKg, unit)).toFixed(decimalCount))} ${unit}`;
}

export function isSteady(kgPerWeek: number): boolean {
  return Math.abs(kgPerWeek) < STEADY_KG_PER_WEEK;
}

/** Completes "Your trend is …". */
export function formatPace(kgPerWeek: number, unit: WeightUnit): string {
  if (isSteady(kgPerWeek)) return 'holding steady';
  const weight = formatWeight(kgPerWeek, unit, unit === 'kg' ? 2 : 1);
  return `going ${kgPerWeek < 0 ? 'down' : 'up'} ${weight} a week`;
}

export function formatDate(date: LocalDate, today: LocalDate): string {
  return format(parseISO(date), date.slice(0, 4) === today.slice(0, 4) ? 'd MMMM' : 'd MMMM yyyy');
}
