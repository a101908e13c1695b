import { formatPace, formatProbability } from './formatFigures';

it.each([
  [0.04, 'under 5'],
  [0.05, '5'],
  [0.72, '70'],
  [0.95, '95'],
  [0.96, 'over 95'],
])('formats a probability of %d as %s', (probability, expected) => {
  expect(formatProbability(probability)).toBe(expected);
});

it.each([
  [-0.45, 'kg', 'down 0.45 kg a week'],
  [0.45, 'lb', 'up 1.0 lb a week'],
  [-0.01, 'kg', 'level'],
])('formats a pace of %d kg a week in %s', (kgPerWeek, unit, expected) => {
  expect(formatPace(kgPerWeek, unit)).toBe(expected);
});
