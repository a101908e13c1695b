import { describe, expect, it } from 'vitest';
import { extractTime } from './parse-time.js';

describe('extractTime', () => {
  it.each([
    ['8:30:00 AM', '08:30:00.000', undefined],
    ['12:05 am', '00:05:00.000', undefined],
    ['12:05PM', '12:05:00.000', undefined],
    ['8:30 p. m.', '20:30:00.000', undefined],
    ['21/01/2026 9.33.45', '09:33:45.000', undefined],
    ['07h30', '07:30:00.000', undefined],
    ['2026-03-03T08:30:15.5Z', '08:30:15.500', 'Z'],
    ['2026-03-03 08:30:15 -0500', '08:30:15.000', '-05:00'],
    ['08:30 GMT+0530', '08:30:00.000', '+05:30'],
  ])('reads %s', (text, clockTime, utcOffset) => {
    expect(extractTime(text).time).toEqual({ clockTime, utcOffset });
  });

  it('leaves an invalid time in the remainder', () => {
    expect(extractTime('2026-03-03 25:00')).toEqual({ remainder: '2026-03-03 25:00' });
  });
});
