import { i18n } from '@/locales/i18n';
import { countDaysBetween, getDateTimeFormat, type LocalDate } from './dates';

/** English words, with the day order and clock style of the phone's region. */
const LOCALE = `en${new Intl.DateTimeFormat().resolvedOptions().locale.match(/-[A-Z]{2}\b/)?.[0] ?? ''}`;

export function formatLocalDate(date: LocalDate, options: Intl.DateTimeFormatOptions): string {
  return getDateTimeFormat(LOCALE, { ...options, timeZone: 'UTC' }).format(new Date(date));
}

/** "11 March" or "11 Mar", with the year when it differs from today's. */
export function formatDate(
  date: LocalDate,
  today: LocalDate,
  month: 'long' | 'short' = 'short',
): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatLocalDate(date, {
    day: 'numeric',
    month,
    year: isCurrentYear ? undefined : 'numeric',
  });
}

/** "Today", "Yesterday", the weekday within the past week, and otherwise the date. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const ageDays = countDaysBetween(date, today);
  if (ageDays === 0) return i18n.t('common.today');
  if (ageDays === 1) return i18n.t('common.yesterday');
  if (ageDays > 1 && ageDays < 7) return formatLocalDate(date, { weekday: 'long' });
  return formatDate(date, today);
}

/** The wall-clock time of instant in timeZone. */
export function formatTime(instant: Date | string, timeZone: string): string {
  return getDateTimeFormat(LOCALE, { timeZone, hour: 'numeric', minute: '2-digit' }).format(
    new Date(instant),
  );
}
