import { describe, expect, it } from 'vitest';
import { computeTrend, getCurrentSegment } from './trend.js';

const first = { date: '2026-01-01', weightKg: 80 };

describe('computeTrend', () => {
  it('moves a tenth of the way to each daily weight', () => {
    const trend = computeTrend([first, { date: '2026-01-02', weightKg: 81 }]);

    expect(trend.map((point) => point.trendKg)).toEqual([80, 80.1]);
  });

  it('takes one step, to the mean, for six weigh-ins on one day', () => {
    const weighIns = [80, 81.5, 81.5, 81.5, 81.5, 81.5].map((weightKg) => ({
      date: '2026-01-02',
      weightKg,
    }));

    expect(computeTrend([first, ...weighIns]).map((point) => point.trendKg)).toEqual([80, 80.125]);
  });

  it('interpolates the days between two weigh-ins', () => {
    const trend = computeTrend([first, { date: '2026-01-08', weightKg: 79 }]);

    expect(trend.at(-1).trendKg).toBeCloseTo(79.67, 2);
  });

  it("restarts after a year's gap", () => {
    const trend = computeTrend([
      { date: '2026-01-01', weightKg: 100 },
      { date: '2027-01-01', weightKg: 85 },
    ]);

    expect(trend.map((point) => point.trendKg)).toEqual([100, 85]);
  });
});

describe('getCurrentSegment', () => {
  it.each([
    [60, '2026-03-02', 61],
    [61, '2026-03-03', 1],
  ])('after a gap of %i days, to %s, has %i points', (_gapDays, date, pointCount) => {
    expect(getCurrentSegment(computeTrend([first, { date, weightKg: 78 }]))).toHaveLength(
      pointCount,
    );
  });
});
