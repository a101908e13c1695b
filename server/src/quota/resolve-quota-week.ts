import { addDays, getWeekStart, toInstant, toLocalDate } from '../time/local-date.js';
import type { QuotaWeek } from './quota.table.js';

/** Returns the week to which a log received at now is charged, given the latest charged week. */
export function resolveQuotaWeek(
  latestWeek: QuotaWeek | undefined,
  now: Date,
  timeZone: string,
): QuotaWeek {
  if (latestWeek && now < latestWeek.resetsAt) return latestWeek;

  const localWeekStart = getWeekStart(toLocalDate(now, timeZone));
  // After westward travel, the local calendar can still show the week that has already reset.
  const hasAlreadyReset = latestWeek?.weekStart === localWeekStart;
  const weekStart = hasAlreadyReset ? addDays(localWeekStart, 7) : localWeekStart;
  const resetsAt = toInstant(addDays(weekStart, 7), '00:00', timeZone);
  return { weekStart, used: 0, chargedLogIds: [], resetsAt };
}
