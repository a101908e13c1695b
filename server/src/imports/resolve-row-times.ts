import { type LocalDate, toInstant, toLocalDate } from '../time/local-date.js';
import { isTooFarInFuture } from '../time/log-time.js';
import type { UserRow } from '../users/users.table.js';
import { iterateBatches } from './iterate-batches.js';
import type { DateOrder } from './reader/parse-date.js';
import type { DataRow } from './reader/read-rows.js';
import type { SkippedRows } from './skipped-rows.js';

export interface TimedRow extends DataRow {
  instant: Date;
  timeZone: string;
  localDate: LocalDate;
  /** The date and time as the file states them, which no change of time zone affects. */
  statedTime: string;
}

const DATE_ONLY_CLOCK_TIME = '12:00:00.000';
const MIDNIGHT = '00:00:00.000';

function resolveRowTime(row: DataRow, date: LocalDate, defaultTimeZone: string): TimedRow {
  const { time, timeZone = defaultTimeZone } = row.timestamp;
  const clockTime = time?.clockTime ?? DATE_ONLY_CLOCK_TIME;
  // Exporters write a plain date as midnight UTC. Converting it would move it to the day before.
  const utcOffset = clockTime === MIDNIGHT ? undefined : time?.utcOffset;
  const statedTime = `${date}T${clockTime}${utcOffset ?? ''}`;
  const instant = utcOffset ? new Date(statedTime) : toInstant(date, clockTime, timeZone);
  const localDate = utcOffset ? toLocalDate(instant, timeZone) : date;
  return { ...row, instant, timeZone, localDate, statedTime };
}

/** Gives each row its instant and local date, and skips the rows that user may not import. */
export async function resolveRowTimes(
  rows: DataRow[],
  { dateOrder, user, now }: { dateOrder: DateOrder; user: UserRow; now: Date },
  skippedRows: SkippedRows,
): Promise<TimedRow[]> {
  const signUpDate = toLocalDate(user.createdAt, user.timeZone);
  const timedRows: TimedRow[] = [];
  for await (const batch of iterateBatches(rows)) {
    for (const row of batch) {
      const date = row.timestamp.dateCandidates[dateOrder];
      const timedRow = date && resolveRowTime(row, date, user.timeZone);
      if (!timedRow) {
        skippedRows.add(row.line, 'invalid_date');
      } else if (isTooFarInFuture(timedRow.instant, now)) {
        skippedRows.add(row.line, 'future_date');
      } else if (user.plan === 'free' && timedRow.localDate >= signUpDate) {
        skippedRows.add(row.line, 'requires_pro');
      } else {
        timedRows.push(timedRow);
      }
    }
  }
  return timedRows;
}
