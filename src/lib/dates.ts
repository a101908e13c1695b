import { millisecondsInDay } from 'date-fns/constants';

/** A calendar date with no time zone, as YYYY-MM-DD. String order is date order. */
export type LocalDate = string;

const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

/** Caches formats, which are slow to construct on Hermes. */
export function getDateTimeFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const key = locale + JSON.stringify(options);
  const format = dateTimeFormats.get(key) ?? new Intl.DateTimeFormat(locale, options);
  dateTimeFormats.set(key, format);
  return format;
}

export function toLocalDate(instant: Date | string, timeZone: string): LocalDate {
  const format = getDateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const [month, day, year] = format.format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the number of days from 1970-01-01 to date. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / millisecondsInDay;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * millisecondsInDay).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return toDayNumber(toDate) - toDayNumber(fromDate);
}
