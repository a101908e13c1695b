import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildForecastInput,
  buildIntakes,
  runEngine,
  TODAY,
} from '../../../benchmarks/forecast/synthetic-member.js';
import { addDays } from '../../time/local-date.js';
import { INTAKE_FLOORS_KCAL } from './intake-target.js';
import { computeProjection } from './projection.js';
import { listScenarios } from './scenarios.js';
import { computeGoalDateRange } from './success-probability.js';

function generateDate(min, max) {
  return fc.integer({ min, max }).map((offsetDays) => addDays(TODAY, offsetDays));
}

function generateWeight(minKg, maxKg) {
  return fc.integer({ min: minKg * 1000, max: maxKg * 1000 }).map((grams) => grams / 1000);
}

const historyArbitrary = fc
  .tuple(fc.constantFrom(3, 60, 400, 40_000), fc.constantFrom([25, 350], [78, 82]))
  .chain(([spanDays, [minKg, maxKg]]) =>
    fc.record({
      weighIns: fc.array(
        fc.record({ date: generateDate(-spanDays, 1), weightKg: generateWeight(minKg, maxKg) }),
        { minLength: 2, maxLength: 80, size: 'max' },
      ),
      intakes: fc
        .array(fc.nat(20_000), { maxLength: 35, size: 'max' })
        .map((dailyKcal) => buildIntakes(dailyKcal)),
      goal: fc.record({
        type: fc.constantFrom('lose', 'gain', 'maintain'),
        startWeightKg: generateWeight(minKg, maxKg),
        targetWeightKg: generateWeight(minKg, maxKg),
        targetDate: fc.option(generateDate(-30, 60_000)),
      }),
    }),
  );

function checkHistories(assertProperty) {
  fc.assert(fc.property(historyArbitrary, assertProperty), { seed: 1, numRuns: 200 });
}

function listNumbers(value) {
  if (typeof value === 'number') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(listNumbers) : [];
}

describe('for any valid history', () => {
  it('every number is finite', () => {
    checkHistories((history) => {
      const numbers = listNumbers(runEngine(buildForecastInput(history)));

      expect(numbers.filter((number) => !Number.isFinite(number))).toEqual([]);
    });
  });

  it('0 ≤ lowKg ≤ kg ≤ highKg', () => {
    checkHistories((history) => {
      const { points } = runEngine(buildForecastInput(history));

      expect(
        points.filter(({ lowKg, kg, highKg }) => lowKg < 0 || lowKg > kg || kg > highKg),
      ).toEqual([]);
    });
  });

  it('the order of the weigh-ins has no effect', () => {
    checkHistories((history) => {
      const weighIns = history.weighIns.toSorted(
        (first, second) => first.weightKg - second.weightKg,
      );

      expect(runEngine(buildForecastInput({ ...history, weighIns }))).toEqual(
        runEngine(buildForecastInput(history)),
      );
    });
  });

  it('the likely range holds the goal date and is not in the past', () => {
    checkHistories((history) => {
      const input = buildForecastInput(history);
      const { goalDate } = runEngine(input);
      fc.pre(goalDate !== null);

      const { earliestDate, latestDate } = computeGoalDateRange(
        computeProjection(input),
        input.goal,
        goalDate,
      );

      expect(TODAY <= earliestDate && earliestDate <= goalDate && goalDate <= latestDate).toBe(
        true,
      );
    });
  });

  it('no scenario is under the intake floor', () => {
    checkHistories((history) => {
      const input = buildForecastInput(history);

      const scenarios = listScenarios(input, computeProjection(input), addDays(TODAY, 84));

      expect(scenarios.filter(({ intakeKcal }) => intakeKcal < INTAKE_FLOORS_KCAL.other)).toEqual(
        [],
      );
    });
  });
});
