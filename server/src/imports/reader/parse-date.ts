import { millisecondsInDay } from 'date-fns/constants';
import { isExists } from 'date-fns/isExists';
import type { LocalDate } from '../../time/local-date.js';
import { DATE_FILLER_WORDS, MONTH_NUMBERS } from './calendar-words.js';
import { splitWords } from './words.js';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that a text denotes under each order. An unambiguous text has one date under all. */
export type DateCandidates = Partial<Record<DateOrder, LocalDate>>;

const MIN_YEAR = 1900;
const MAX_YEAR = 2199;
const TWO_DIGIT_YEAR_PIVOT = 70;
/** Such as "(Central European Time)" or "[Europe/Berlin]". */
const ZONE_NAME_PATTERN = /[([]\D{1,50}[)\]]$/;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);

function expandYear(yearText: string): number {
  const year = Number(yearText);
  if (yearText.length !== 2) return year;
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

function buildDate(yearText: string, month: string, day: string): LocalDate | undefined {
  const year = expandYear(yearText);
  if (year < MIN_YEAR || year > MAX_YEAR || month.length > 2 || day.length > 2) return undefined;
  if (!isExists(year, Number(month) - 1, Number(day))) return undefined;
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function toUnambiguous(date: LocalDate | undefined): DateCandidates | undefined {
  return date ? { dmy: date, mdy: date, ymd: date } : undefined;
}

/** Rewrites a Unix timestamp or a spreadsheet serial number as ISO 8601. Other text is unchanged. */
export function expandNumericTimestamp(text: string): string {
  if (/^1\d{9}(\.\d+)?$/.test(text)) return new Date(Number(text) * 1000).toISOString();
  if (/^1\d{12}$/.test(text)) return new Date(Number(text)).toISOString();
  if (!/^[34]\d{4}([.,]\d+)?$/.test(text)) return text;

  const elapsedSeconds = Math.round((Number(text.replace(',', '.')) * millisecondsInDay) / 1000);
  const timestamp = new Date(SPREADSHEET_EPOCH_MS + elapsedSeconds * 1000).toISOString();
  return timestamp.replace(/(T00:00:00)?\.000Z$/, '');
}

/** Parses a date without a time of day. Returns undefined if it is invalid under every order. */
export function parseDate(text: string): DateCandidates | undefined {
  const words = splitWords(text.replace(ZONE_NAME_PATTERN, ''));
  if (!words.every((word) => MONTH_NUMBERS.has(word) || DATE_FILLER_WORDS.has(word))) {
    return undefined;
  }

  const numbers =
    text.replace(/^(\d{4})(\d\d)(\d\d)(?:\.0+)?(?!\d)/, '$1-$2-$3').match(/\d+/g) ?? [];
  const [first, second, third] = numbers;
  if (!first || !second || numbers.length > 3) return undefined;

  if (!third) {
    // The last match, because "mar" also abbreviates Tuesday in French, Spanish and Italian.
    const month = words.map((word) => MONTH_NUMBERS.get(word)).findLast(Boolean);
    const [year, day] = first.length === 4 ? [first, second] : [second, first];
    return month ? toUnambiguous(buildDate(year, String(month), day)) : undefined;
  }

  const ymd = buildDate(first, second, third);
  if (first.length === 4) return toUnambiguous(ymd);
  const dmy = buildDate(third, second, first);
  const mdy = buildDate(third, first, second);
  return dmy || mdy || ymd ? { dmy, mdy, ymd } : undefined;
}
