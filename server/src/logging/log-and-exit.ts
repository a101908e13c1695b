import { pino } from 'pino';
import { serializeError } from './serialize-error.js';

/** Replaces Node's report of an uncaught error, which prints its message and every property. */
export function logAndExit(error: unknown): never {
  pino({ serializers: { err: serializeError } }).fatal({ err: error }, 'Process failed');
  process.exit(1);
}
