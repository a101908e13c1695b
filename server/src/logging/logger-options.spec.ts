import { pino } from 'pino';
import { expect, it } from 'vitest';
import { createLoggerOptions } from './logger-options.js';

const error = new Error('params: 81.237');

it.each([
  ['an error', error],
  ['an entry with an error', { err: error }],
])('does not take the log message from %s', (_description, entry) => {
  const lines = [];
  const { pinoHttp: options } = createLoggerOptions({ LOG_LEVEL: 'info' });

  pino(options, { write: (line) => lines.push(line) }).error(entry);

  expect(lines).toEqual([expect.not.stringContaining('81.237')]);
});
