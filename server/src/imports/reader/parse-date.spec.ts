import { describe, expect, it } from 'vitest';
import { expandNumericTimestamp, parseDate } from './parse-date.js';

describe('parseDate', () => {
  it.each([
    '2026-03-03',
    '2026/3/3',
    '2026.03.03',
    '20260303',
    '03-Mar-2026',
    '3-MAR-26',
    'Tuesday, March 3rd, 2026',
    '3. März 2026',
    'mar. 3 mars 2026',
    '3 de marzo de 2026',
    '3 mrt 2026',
    'Tue Mar 03 2026 (Central European Time)',
  ])('reads %s as 3 March 2026 under every order', (text) => {
    expect(parseDate(text)).toEqual({ dmy: '2026-03-03', mdy: '2026-03-03', ymd: '2026-03-03' });
  });

  it('returns a date for each order of a two-digit year', () => {
    expect(parseDate('01/02/03')).toEqual({
      dmy: '2003-02-01',
      mdy: '2003-01-02',
      ymd: '2001-02-03',
    });
  });

  it.each(['', '81.6', 'March 3', 'March 2026', '31/02/2026', 'Exported 2026-03-03'])(
    'rejects "%s"',
    (text) => {
      expect(parseDate(text)).toBeUndefined();
    },
  );
});

describe('expandNumericTimestamp', () => {
  it.each([
    ['1772526600', '2026-03-03T08:30:00.000Z'],
    ['1772526600000', '2026-03-03T08:30:00.000Z'],
    ['46084', '2026-03-03'],
    ['46084.25', '2026-03-03T06:00:00'],
  ])('rewrites %s as %s', (text, expected) => {
    expect(expandNumericTimestamp(text)).toBe(expected);
  });
});
