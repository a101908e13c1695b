import type { LocalDate } from '../../time/local-date.js';
import type { DateOrderQuestion, UnitQuestion } from '../imports.dto.js';
import { DATE_ORDERS, type DateOrder } from './parse-date.js';
import type { DataRow } from './read-rows.js';

/** Exactly one of the two is set. */
interface DateOrderInference {
  dateOrder: DateOrder | null;
  question: DateOrderQuestion | null;
}

export function findUnitQuestion(rows: DataRow[]): UnitQuestion | null {
  const row = rows.find(({ weight }) => weight && !weight.unit);
  return row?.weight ? { lineNumber: row.line.lineNumber, amount: row.weight.amount } : null;
}

function dependsOnOrder({ timestamp }: DataRow): boolean {
  const { dmy, mdy, ymd } = timestamp.dateCandidates;
  return dmy !== mdy || dmy !== ymd;
}

/**
 * Returns the order that the file's own dates establish, or the question to ask. An order is
 * ruled out by a date that is invalid, or after the current year, only under that order.
 */
export function inferDateOrder(rows: DataRow[], today: LocalDate): DateOrderInference {
  const endOfYear = `${today.slice(0, 4)}-12-31`;
  const getDate = ({ timestamp }: DataRow, order: DateOrder): LocalDate | undefined => {
    const date = timestamp.dateCandidates[order];
    return date && date <= endOfYear ? date : undefined;
  };

  const datedRows = rows.filter(
    (row) => dependsOnOrder(row) && DATE_ORDERS.some((order) => getDate(row, order)),
  );
  const consistentOrders = DATE_ORDERS.filter((order) =>
    datedRows.every((row) => getDate(row, order)),
  );
  // A file that mixes orders has no consistent one, so each remains possible.
  const orders = consistentOrders.length > 0 ? consistentOrders : DATE_ORDERS;

  for (const row of datedRows) {
    const options = orders.flatMap((dateOrder) => {
      const date = getDate(row, dateOrder);
      return date ? [{ dateOrder, date }] : [];
    });
    if (options.some(({ date }) => date !== options[0]?.date)) {
      const question = {
        lineNumber: row.line.lineNumber,
        dateText: row.timestamp.dateText,
        options,
      };
      return { dateOrder: null, question };
    }
  }
  const dateOrder = orders.find((order) => datedRows.some((row) => getDate(row, order))) ?? 'ymd';
  return { dateOrder, question: null };
}
