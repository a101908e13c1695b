import { createWordSet, splitWords } from './words.js';

const LOCALES = 'en-US en-GB de fr es it pt nl sv da nb fi pl cs ru'.split(' ');
const NAME_WIDTHS = ['long', 'short'] as const;

/** Returns the names of date's month or weekday, both standalone and as inflected in a date. */
function listNames(field: 'month' | 'weekday', dates: Date[]): string[][] {
  const formats = LOCALES.flatMap((locale) =>
    NAME_WIDTHS.flatMap((width) => [
      new Intl.DateTimeFormat(locale, { [field]: width }),
      new Intl.DateTimeFormat(locale, { [field]: width, day: 'numeric' }),
    ]),
  );
  return dates.map((date) =>
    formats
      .flatMap((format) => format.formatToParts(date))
      .filter((part) => part.type === field)
      .flatMap((part) => splitWords(part.value)),
  );
}

const monthDates = Array.from({ length: 12 }, (_, index) => new Date(2024, index, 15));
const weekdayDates = Array.from({ length: 7 }, (_, index) => new Date(2024, 0, index + 1));

/** Maps a month's name to its number, 1 to 12. */
export const MONTH_NUMBERS: ReadonlyMap<string, number> = new Map<string, number>(
  listNames('month', monthDates).flatMap((names, index) => names.map((name) => [name, index + 1])),
).set('mrz', 3);

/** Weekdays, ordinal suffixes, prepositions and zone abbreviations: none changes the date. */
export const DATE_FILLER_WORDS = createWordSet(
  ...listNames('weekday', weekdayDates).flat(),
  'tues thur thurs st nd rd th er t at of de del à um uhr om kl г',
  'est edt cst cdt mst mdt pst pdt bst cet cest',
);
