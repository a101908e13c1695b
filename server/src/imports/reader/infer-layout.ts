import { expandNumericTimestamp, parseDate } from './parse-date.js';
import { splitQuantity } from './parse-quantity.js';
import { extractTime } from './parse-time.js';
import type { Column, TableLayout } from './table-layout.js';

function classifyCells(cells: string[]): {
  dates: Column[];
  numbers: Column[];
  columnCount: number;
} {
  const dates: Column[] = [];
  const numbers: Column[] = [];
  for (const [index, cell] of cells.entries()) {
    const { time, remainder } = extractTime(expandNumericTimestamp(cell));
    if (time || parseDate(remainder)) dates.push({ index, words: [] });
    else if (splitQuantity(cell)) numbers.push({ index, words: [] });
  }
  return { dates, numbers, columnCount: cells.length };
}

/** Infers the layout of a file without a header, whose rows have a date and exactly one number. */
export function inferLayout(rows: string[][]): TableLayout | undefined {
  const classifiedRows = rows
    .filter((cells) => !cells[0]?.startsWith('#') && cells.filter(Boolean).length > 1)
    .map(classifyCells);
  // A first row without a date is a header that names some other measurement.
  if (classifiedRows[0]?.dates.length === 0) return undefined;

  const row = classifiedRows.find(({ dates, numbers }) => dates.length > 0 && numbers.length > 0);
  if (row?.numbers.length !== 1) return undefined;
  return { columnCount: row.columnCount, dates: row.dates, categories: [], weight: row.numbers[0] };
}
