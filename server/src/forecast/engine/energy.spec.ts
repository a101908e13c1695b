import { describe, expect, it } from 'vitest';
import {
  buildForecastInput,
  buildIntakes,
  generateWeighIns,
  TODAY,
} from '../../../benchmarks/forecast/synthetic-member.js';
import { estimateExpenditure, estimateRecentIntake, isCompleteDay } from './energy.js';

function buildInput(dailyKcal, kgPerWeek = 0) {
  const weighIns = generateWeighIns([{ dayCount: 140, kgPerWeek }]);
  return buildForecastInput({ weighIns, intakes: buildIntakes(dailyKcal) });
}

describe('estimateExpenditure', () => {
  it.each([
    ['m', 'low', 2306],
    ['other', 'moderate', 2536],
    ['f', 'high', 2733],
  ])('uses the formula under 7 complete days: %s, %s is %i kcal', (sex, activity, expectedKcal) => {
    const input = buildInput(Array(6).fill(2000));

    const { tdeeKcal } = estimateExpenditure({
      ...input,
      profile: { ...input.profile, sex, activity },
    });

    expect(tdeeKcal).toBeCloseTo(expectedKcal, 0);
  });

  it('divides the trend change by calendar days, not logged days', () => {
    const expenditure = estimateExpenditure(buildInput(Array(7).fill(2000), -0.5));

    expect(expenditure).toEqual({
      tdeeKcal: expect.closeTo(2550, 0),
      isLearned: true,
      completeDayCount: 7,
    });
  });

  it('leaves partly logged days out of the mean', () => {
    expect(estimateExpenditure(buildInput([300, 400, ...Array(7).fill(2000)])).tdeeKcal).toBe(2000);
  });

  it.each([
    [1600, 1, 1100],
    [4400, -1, 4500],
  ])('clamps %i kcal at %i kg a week to %i kcal', (kcal, kgPerWeek, expectedKcal) => {
    expect(estimateExpenditure(buildInput(Array(21).fill(kcal), kgPerWeek)).tdeeKcal).toBe(
      expectedKcal,
    );
  });
});

describe('isCompleteDay', () => {
  it.each([
    ['half of the formula TDEE', { kcal: 1269 }, true],
    ['less than half', { kcal: 1267 }, false],
    ['today', { kcal: 2500, date: TODAY }, false],
    ['a small day marked complete', { kcal: 500, completenessOverride: true }, true],
    ['a large day marked incomplete', { kcal: 2500, completenessOverride: false }, false],
  ])('judges %s', (_name, overrides, expected) => {
    const input = buildInput([0]);

    expect(isCompleteDay(input, { ...input.intakes[0], ...overrides })).toBe(expected);
  });
});

describe('estimateRecentIntake', () => {
  it('is the intake that the weigh-ins imply when no day is complete', () => {
    expect(estimateRecentIntake(buildInput([]), 2500, -0.05)).toBe(2115);
  });

  it('is not moved by habitual under-reporting', () => {
    expect(estimateRecentIntake(buildInput(Array(28).fill(1400)), 2500, -0.05)).toBe(2115);
  });
});
