import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** A calendar date with no time zone, as YYYY-MM-DD. String order is date order. */
export type LocalDate = string;

function getOffsetMs(epochMs: number, timeZone: string): number {
  return tzOffset(timeZone, new Date(epochMs)) * millisecondsInMinute;
}

export function toLocalDate(instant: Date, timeZone: string): LocalDate {
  const wallClockMs = instant.getTime() + getOffsetMs(instant.getTime(), timeZone);
  return fromDayNumber(Math.floor(wallClockMs / millisecondsInDay));
}

/**
 * Returns the instant at which clocks in timeZone show date and time (HH:mm or HH:mm:ss). At a
 * daylight-saving change, a repeated time is its first occurrence and a skipped time moves forward.
 */
export function toInstant(date: LocalDate, time: string, timeZone: string): Date {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  const earlierOffsetMs = getOffsetMs(wallClockMs - millisecondsInDay, timeZone);
  const offsetMs = getOffsetMs(wallClockMs - earlierOffsetMs, timeZone);
  const isSkippedTime =
    offsetMs !== earlierOffsetMs && getOffsetMs(wallClockMs - offsetMs, timeZone) !== offsetMs;
  return new Date(wallClockMs - (isSkippedTime ? earlierOffsetMs : offsetMs));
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

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay() || 7;
}

/** Returns the Monday of the week that contains date. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, 1 - getIsoWeekday(date));
}

/** Returns the age in completed years on the given date. */
export function computeAge(birthDate: LocalDate, date: LocalDate): number {
  const yearDifference = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasHadBirthday = date.slice(5) >= birthDate.slice(5);
  return hasHadBirthday ? yearDifference : yearDifference - 1;
}
