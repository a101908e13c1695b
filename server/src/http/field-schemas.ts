import { z } from 'zod';

const EARLIEST_DATE = '1900-01-01';
const LATEST_DATE = '2200-01-01';
const DATE_RANGE_MESSAGE = `Must be between ${EARLIEST_DATE} and ${LATEST_DATE}`;

const canonicalTimeZones = new Set(['UTC', ...Intl.supportedValuesOf('timeZone')]);

function isInDateRange(isoText: string): boolean {
  return isoText >= EARLIEST_DATE && isoText < LATEST_DATE;
}

function isTimeZone(name: string): boolean {
  if (canonicalTimeZones.has(name)) return true;
  // Aliases such as Asia/Kolkata are valid but unlisted. The constructor throws for other names.
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}

/** PostgreSQL stores neither NUL nor unpaired surrogates. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && text.isWellFormed();
}

export const idSchema = z.uuid();
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(isInDateRange, DATE_RANGE_MESSAGE);
export const localDateSchema = z.iso.date().refine(isInDateRange, DATE_RANGE_MESSAGE);
export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'Must be an IANA time zone');
export const isoWeekdaySchema = z.int().min(1).max(7).describe('1 is Monday, 7 is Sunday');
export const weightKgSchema = z.number().min(25).max(350);

/** Non-empty, trimmed text of at most maxLength characters. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine(isStorableText, 'Must not contain NUL characters or unpaired surrogates');
}
