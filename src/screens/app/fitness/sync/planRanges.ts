import { addDays } from 'date-fns/addDays';
import { clamp } from 'date-fns/clamp';
import { formatISO } from 'date-fns/formatISO';
import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';
import { subYears } from 'date-fns/subYears';
import type { HealthRecordType } from '@/services/health/health.types';

const MAX_RANGE_DAYS = 180;
const HISTORY_YEARS: Record<HealthRecordType, number> = { weighIns: 10, workouts: 10, steps: 1 };
/** A scale or watch can deliver its records weeks after it made them. */
const REREAD_DAYS = 30;

/** Local dates, so that a stored range still covers whole days after travel. endDate is excluded. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

function splitRange(start: Date, end: Date): DateRange[] {
  const ranges: DateRange[] = [];
  for (let day = start; day < end; day = addDays(day, MAX_RANGE_DAYS)) {
    ranges.push({
      startDate: formatISO(day, { representation: 'date' }),
      endDate: formatISO(min([addDays(day, MAX_RANGE_DAYS), end]), { representation: 'date' }),
    });
  }
  return ranges;
}

function getNextMidnight(now: Date): Date {
  return startOfDay(addDays(now, 1));
}

/**
 * Orders the history outwards from signedUpAt, the time of the member's own first weigh-in. The
 * server then compares each reading with accepted weigh-ins that are close to it in time.
 */
export function planHistoryRanges(
  recordType: HealthRecordType,
  signedUpAt: Date,
  now: Date,
): DateRange[] {
  const end = getNextMidnight(now);
  const start = subYears(end, HISTORY_YEARS[recordType]);
  const pivot = clamp(startOfDay(signedUpAt), { start, end });
  return [...splitRange(pivot, end), ...splitRange(start, pivot).reverse()];
}

export function planRecentRanges(lastReadAt: Date, now: Date): DateRange[] {
  return splitRange(startOfDay(addDays(lastReadAt, -REREAD_DAYS)), getNextMidnight(now));
}
