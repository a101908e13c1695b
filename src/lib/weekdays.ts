import { addDays } from './dates';
import { formatLocalDate } from './formatDate';

/** Monday to Sunday, as the API numbers them. */
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const REFERENCE_MONDAY = '2024-01-01';

export function formatWeekday(isoWeekday: number, width: 'long' | 'short' | 'narrow'): string {
  return formatLocalDate(addDays(REFERENCE_MONDAY, isoWeekday - 1), { weekday: width });
}
