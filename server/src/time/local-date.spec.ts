import { expect, it } from 'vitest';
import { computeAge, getWeekStart, toInstant, toLocalDate } from './local-date.js';

it.each([
  ['America/New_York', '2027-03-01'],
  ['Asia/Tokyo', '2027-03-02'],
])('toLocalDate uses the calendar of %s', (timeZone, expected) => {
  expect(toLocalDate(new Date('2027-03-01T19:00:00Z'), timeZone)).toBe(expected);
});

it('toInstant applies daylight-saving time', () => {
  expect(toInstant('2027-07-01', '07:00', 'Europe/Berlin')).toEqual(new Date('2027-07-01T05:00Z'));
});

it('getWeekStart returns the preceding Monday for a Sunday', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

it.each([
  ['2027-06-14', 17],
  ['2027-06-15', 18],
])('computeAge on %s is %i', (date, expected) => {
  expect(computeAge('2009-06-15', date)).toBe(expected);
});
