import { timeZoneSchema } from '../../http/field-schemas.js';
import { type DateCandidates, expandNumericTimestamp, parseDate } from './parse-date.js';
import { extractTime, type TimeOfDay } from './parse-time.js';
import { getCell, type TableLayout } from './table-layout.js';

export interface RowTimestamp {
  dateText: string;
  dateCandidates: DateCandidates;
  time?: TimeOfDay;
  timeZone?: string;
}

function findDate(dateTexts: string[]): RowTimestamp | undefined {
  for (const dateText of dateTexts) {
    const dateCandidates = parseDate(dateText);
    if (dateCandidates) return { dateText, dateCandidates };
  }
  return undefined;
}

/** A row with a time or a category but no date continues the day of previousTimestamp. */
export function readTimestamp(
  cells: string[],
  layout: TableLayout,
  previousTimestamp: RowTimestamp | undefined,
): RowTimestamp | undefined {
  const parts = layout.dates.map((column) =>
    extractTime(expandNumericTimestamp(getCell(cells, column))),
  );
  const dateTexts = parts.map((part) => part.remainder);
  if (layout.dateParts) {
    dateTexts.push(layout.dateParts.map((column) => getCell(cells, column)).join('-'));
  }
  const time = parts.find((part) => part.time)?.time;

  const hasCategory = layout.categories.some((column) => getCell(cells, column) !== '');
  const isContinuation = dateTexts.every((text) => text === '') && (time ?? hasCategory);
  const date = isContinuation ? previousTimestamp : findDate(dateTexts);
  if (!date) return undefined;

  return {
    ...date,
    // A table with a separate offset column stores its times in UTC.
    time: time && layout.utcOffset ? { ...time, utcOffset: time.utcOffset ?? 'Z' } : time,
    timeZone: layout.timeZone && timeZoneSchema.safeParse(getCell(cells, layout.timeZone)).data,
  };
}
