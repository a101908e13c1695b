import { describe, expect, it } from 'vitest';
import { resolveGoalTerms } from './goal-rules.js';

const context = { currentWeightKg: 64.1, heightCm: 175, today: '2027-01-06' };

describe('resolveGoalTerms', () => {
  it.each([
    [60, 'lose'],
    [70, 'gain'],
  ])('classifies a target of %d kg as %s', (targetWeightKg, type) => {
    expect(resolveGoalTerms({ targetWeightKg }, context).type).toBe(type);
  });

  it('targets the current weight for maintenance', () => {
    expect(resolveGoalTerms({ isMaintenance: true }, context)).toMatchObject({
      type: 'maintain',
      targetWeightKg: 64.1,
    });
  });

  it('accepts a difference of exactly 0.5 kg', () => {
    expect(resolveGoalTerms({ targetWeightKg: 63.6 }, context).targetWeightKg).toBe(63.6);
  });

  it('refuses a difference under 0.5 kg', () => {
    expect(() => resolveGoalTerms({ targetWeightKg: 63.7 }, context)).toThrow('at least 0.5 kg');
  });

  it('names the lowest allowed target when the BMI is under 18.5', () => {
    expect(() => resolveGoalTerms({ targetWeightKg: 56 }, context)).toThrow('at least 56.7 kg');
  });

  it('refuses a target date that is not in the future', () => {
    expect(() =>
      resolveGoalTerms({ targetWeightKg: 60, targetDate: '2027-01-06' }, context),
    ).toThrow('targetDate');
  });
});
