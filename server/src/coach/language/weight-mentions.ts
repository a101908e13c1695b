import { POUNDS_PER_STONE, toKilograms } from '../../units/weight-units.js';

const DAYS_BY_PERIOD = new Map([
  ['day', 1],
  ['week', 7],
  ['fortnight', 14],
  ['month', 30],
  ['year', 365],
]);

const WEIGHT = /\b(\d+(?:\.\d+)?|half a|a) (kg|lb|stone)\b/;
const DURATION =
  /\b(\d{1,3}|a|per|each|every|this|next|couple of|few) (day|week|fortnight|month|year)s?\b/;
const WITHIN_A_WEEK =
  /\b(overnight|tomorrow|weekend|weekly|(mon|tues|wednes|thurs|fri|satur|sun)day)\b/;
const COUNTS_BY_WORD = new Map([
  ['half a', 0.5],
  ['couple of', 2],
  ['few', 3],
]);

function parseCount(word: string): number {
  return Number(word) || (COUNTS_BY_WORD.get(word) ?? 1);
}

export function findWeightKg(text: string): number | undefined {
  const [, countWord, unit] = WEIGHT.exec(text) ?? [];
  if (!countWord) return undefined;
  const count = parseCount(countWord);
  if (unit === 'kg') return count;
  return toKilograms(unit === 'stone' ? count * POUNDS_PER_STONE : count, 'lb');
}

export function findDurationDays(text: string): number | undefined {
  const [, countWord = '', period = ''] = DURATION.exec(text) ?? [];
  const periodDays = DAYS_BY_PERIOD.get(period);
  if (periodDays) return parseCount(countWord) * periodDays;
  return WITHIN_A_WEEK.test(text) ? 7 : undefined;
}

/** Returns the pace in a phrase such as "10 kg in 2 weeks". */
export function findKgPerWeek(text: string): number | undefined {
  const weightKg = findWeightKg(text);
  const dayCount = findDurationDays(text);
  return weightKg && dayCount ? (weightKg / dayCount) * 7 : undefined;
}
