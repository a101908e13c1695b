import { describe, expect, it } from 'vitest';
import {
  buildForecastInput,
  buildTarget,
  TODAY,
} from '../../../benchmarks/forecast/synthetic-member.js';
import { addDays } from '../../time/local-date.js';
import { applyAllowance, getDayTarget, planIntake } from './intake-target.js';

function buildInput(goalOverrides = {}) {
  const goal = { type: 'lose', startWeightKg: 80, targetWeightKg: 74, targetDate: null };
  return buildForecastInput({ goal: { ...goal, ...goalOverrides } });
}

describe('planIntake', () => {
  const gain = { type: 'gain', targetWeightKg: 86 };

  it.each([
    ['a loss', {}, -0.4, false],
    ['a gain', gain, 0.2, false],
    ['maintenance', { type: 'maintain', targetWeightKg: 80 }, 0, false],
    ['a target date', { targetDate: addDays(TODAY, 70) }, -0.6, false],
    ['too early a date to lose by', { targetDate: addDays(TODAY, 14) }, -0.8, true],
    ['too early a date to gain by', { ...gain, targetDate: addDays(TODAY, 14) }, 0.4, true],
    ['a target date that has come', { targetDate: TODAY }, -0.4, false],
    ['a reached goal', { reachedDate: TODAY }, 0, false],
  ])('sets the pace for %s', (_name, goal, kgPerWeek, isPaceCapped) => {
    expect(planIntake(buildInput(goal))).toMatchObject({
      paceKgPerWeek: expect.closeTo(kgPerWeek),
      isPaceCapped,
    });
  });

  it("adds the pace's energy to the TDEE", () => {
    expect(planIntake(buildInput()).targetKcal).toBe(2461 - 440);
  });

  it.each([
    ['f', 1200],
    ['m', 1500],
    ['other', 1350],
  ])('never sets sex %s under %i kcal', (sex, floorKcal) => {
    const input = buildInput({ targetDate: addDays(TODAY, 14) });

    const plan = planIntake({ ...input, profile: { ...input.profile, sex, activity: 'low' } });

    expect(plan).toMatchObject({ targetKcal: floorKcal, isAtIntakeFloor: true });
  });
});

describe('applyAllowance', () => {
  it('leaves 1,840 kcal for weekdays when 14,000 a week has weekend days of 2,400', () => {
    expect(applyAllowance(buildTarget({ allowanceKcal: 400 }))).toEqual({
      allowanceDayKcal: 2400,
      otherDayKcal: 1840,
    });
  });

  it('shrinks the allowance to keep the floor and the weekly total', () => {
    expect(applyAllowance(buildTarget({ kcal: 1450, allowanceKcal: 1000 }))).toEqual({
      allowanceDayKcal: 1700,
      otherDayKcal: 1350,
    });
  });

  it('moves nothing when no weekday is chosen', () => {
    const target = buildTarget({ kcal: 1350, allowanceKcal: 400, allowanceWeekdays: [] });

    expect(applyAllowance(target).otherDayKcal).toBe(1350);
  });
});

describe('getDayTarget', () => {
  it('sets protein by the goal weight, fat at 30% and carbs as the remainder', () => {
    expect(getDayTarget([buildTarget({})], TODAY)).toEqual({
      kcal: 2000,
      proteinG: 112,
      fatG: 67,
      carbsG: 238,
    });
  });

  it('limits protein to 35% of kcal', () => {
    expect(getDayTarget([buildTarget({ kcal: 1600, goalWeightKg: 120 })], TODAY).proteinG).toBe(
      140,
    );
  });
});
