import { millisecondsInDay } from 'date-fns/constants';
import { ValidationError } from '../http/api-error.js';

/** A log may be up to one day ahead of the server, which tolerates a wrong phone clock. */
export function isTooFarInFuture(instant: Date, now: Date): boolean {
  return instant.getTime() - now.getTime() > millisecondsInDay;
}

/** Parses the timestamp of a log. fieldName is the path reported when it is refused. */
export function parseLogTime(timestamp: string, now: Date, fieldName: string): Date {
  const instant = new Date(timestamp);
  if (isTooFarInFuture(instant, now)) {
    const message = `${fieldName} must be at most one day in the future`;
    throw new ValidationError([{ path: fieldName, code: 'future_date', message }]);
  }
  return instant;
}
