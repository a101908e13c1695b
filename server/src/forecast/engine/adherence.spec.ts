import { describe, expect, it } from 'vitest';
import { buildIntakes, buildTarget, TODAY } from '../../../benchmarks/forecast/synthetic-member.js';
import { addDays } from '../../time/local-date.js';
import { computeAdherence } from './adherence.js';

/** The last of dailyKcal is today's. */
function scoreDays(dailyKcal, targets = [buildTarget({ kcal: 2000 })]) {
  return computeAdherence(buildIntakes(dailyKcal, addDays(TODAY, 1)), targets, TODAY);
}

describe('computeAdherence', () => {
  it('is 0 with no meals', () => {
    expect(scoreDays([]).score).toBe(0);
  });

  it('averages the share of days logged and the share of those within 10% of the target', () => {
    expect(scoreDays([1800, 2200, 1799, 2201])).toEqual({
      score: (4 / 7 + 2 / 4) / 2,
      loggedDayCount: 4,
      judgedDayCount: 4,
      onTargetDayCount: 2,
    });
  });

  it('does not judge today while it is under its target', () => {
    expect(scoreDays([600])).toMatchObject({ score: 1 / 7, judgedDayCount: 0 });
  });

  it('covers only the last seven days', () => {
    expect(scoreDays([5000, ...Array(7).fill(2000)]).score).toBe(1);
  });

  it('judges yesterday on 2,200 kcal after the target drops to 1,900 today', () => {
    const targets = [
      buildTarget({ effectiveDate: addDays(TODAY, -9), kcal: 2200 }),
      buildTarget({ kcal: 1900 }),
    ];

    expect(scoreDays([2200, 300], targets).onTargetDayCount).toBe(1);
  });
});
