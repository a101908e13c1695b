import { addHours } from 'date-fns/addHours';
import { describe, expect, it } from 'vitest';
import { computeExpectedRange } from './expected-range.js';

const ACCEPTED_AT = new Date('2027-01-06T07:00:00Z');

describe('computeExpectedRange', () => {
  it.each([
    ['is 2 kg either way within 48 hours', 80, 48, { lowKg: 78, highKg: 82 }],
    ['is 3% either way when that is less', 50, 24, { lowKg: 48.5, highKg: 51.5 }],
    ['grows by 0.15 kg for each further day', 80, 12 * 24, { lowKg: 76.5, highKg: 83.5 }],
    ['grows backwards in time too', 80, -12 * 24, { lowKg: 76.5, highKg: 83.5 }],
  ])('%s', (_name, trendKg, gapHours, expected) => {
    expect(computeExpectedRange(trendKg, ACCEPTED_AT, addHours(ACCEPTED_AT, gapHours))).toEqual(
      expected,
    );
  });
});
