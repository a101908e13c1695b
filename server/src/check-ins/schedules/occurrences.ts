import { addDays, getIsoWeekday, toInstant, toLocalDate } from '../../time/local-date.js';
import type { CheckInScheduleRow } from '../check-ins.table.js';

type Recurrence = Pick<CheckInScheduleRow, 'times' | 'days'>;

export interface Occurrence {
  /** The local date and time, which identify the occurrence in every time zone. */
  key: string;
  dueAt: Date;
}

/** Returns the first occurrence after startTime. times and days must not be empty. */
export function findNextOccurrence(
  { times, days }: Recurrence,
  timeZone: string,
  startTime: Date,
): Occurrence {
  for (let date = toLocalDate(startTime, timeZone); ; date = addDays(date, 1)) {
    if (!days.includes(getIsoWeekday(date))) continue;
    const [occurrence] = times
      .map((time) => ({ key: `${date}T${time}`, dueAt: toInstant(date, time, timeZone) }))
      .filter(({ dueAt }) => dueAt > startTime)
      // A time that daylight saving skips moves an hour later, which can change the order.
      .toSorted((first, second) => first.dueAt.getTime() - second.dueAt.getTime());
    if (occurrence) return occurrence;
  }
}

/** Returns the last occurrence in the interval (startTime, endTime]. */
export function findLastOccurrence(
  recurrence: Recurrence,
  timeZone: string,
  startTime: Date,
  endTime: Date,
): Occurrence | undefined {
  const occurrence = findNextOccurrence(recurrence, timeZone, startTime);
  if (occurrence.dueAt > endTime) return undefined;
  return findLastOccurrence(recurrence, timeZone, occurrence.dueAt, endTime) ?? occurrence;
}
