import { getCalendars } from 'expo-localization';
import type { Clock } from './clock.types';

export function createClockAdapter(): Clock {
  return { now: () => new Date(), getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC' };
}
