import { describe, expect, it } from 'vitest';
import {
  measureRateShare,
  measureSpikeStatusChanges,
  measureSurplusDelay,
} from '../../../benchmarks/forecast/behaviour.js';
import {
  buildForecastInput,
  generateWeighIns,
  runEngine,
  TODAY,
} from '../../../benchmarks/forecast/synthetic-member.js';
import { addDays } from '../../time/local-date.js';

const LOSE = { type: 'lose', startWeightKg: 85, targetWeightKg: 71, targetDate: null };
const GAIN = { ...LOSE, type: 'gain', targetWeightKg: 95 };
const MAINTAIN = { ...LOSE, type: 'maintain', targetWeightKg: 85 };

function forecastPhases(phases, overrides = {}) {
  return runEngine(buildForecastInput({ weighIns: generateWeighIns(phases), ...overrides }));
}

function forecastSteadyPace(kgPerWeek, goal = LOSE, today = TODAY) {
  return forecastPhases([{ dayCount: 112, kgPerWeek }], { goal, today });
}

describe('rate', () => {
  it.each([-0.25, -0.5, -1, 0.25])(
    'is within 15 percent of %f kg a week after 8 noisy weeks',
    (kgPerWeek) => {
      expect(Math.abs(measureRateShare(kgPerWeek, 1) - 1)).toBeLessThan(0.15);
    },
  );

  it('gives a goal date after the first four days of a loss', () => {
    const forecast = forecastPhases([{ dayCount: 4, kgPerWeek: -0.7 }], {
      goal: { ...LOSE, targetWeightKg: 78 },
    });

    expect(forecast).toMatchObject({ status: 'on_track', isProvisional: true });
  });

  it('follows 8 steady weeks after a stable year', () => {
    const forecast = forecastPhases([
      { dayCount: 365, kgPerWeek: 0 },
      { dayCount: 56, kgPerWeek: -0.5 },
    ]);

    expect(forecast.trendKgPerWeek).toBeCloseTo(-0.5, 1);
  });

  it('discounts the same mean pace when it is uneven', () => {
    const forecast = forecastPhases(
      [0.8, -1.8, 0.8, -1.8].map((kgPerWeek) => ({ dayCount: 14, kgPerWeek })),
    );

    expect(forecast.trendKgPerWeek).toBeGreaterThan(-0.25);
  });

  it('is 0 once the last weigh-in is over 60 days old', () => {
    expect(forecastSteadyPace(-0.5, LOSE, addDays(TODAY, 61))).toMatchObject({
      trendKgPerWeek: 0,
      goalDate: null,
    });
  });
});

describe('projected line', () => {
  it('starts at the last trend value', () => {
    const { points, trendKg } = forecastSteadyPace(-0.5);

    expect(points[0]).toMatchObject({ date: TODAY, kg: trendKg });
  });

  it("closes the trend's lag", () => {
    const { points } = forecastSteadyPace(-0.5);

    expect(points.find(({ date }) => date === addDays(TODAY, 28)).kg).toBeCloseTo(75, 1);
  });

  it('crosses the target on the goal date', () => {
    const { points, goalDate } = forecastSteadyPace(-0.5);

    const overshootKg = LOSE.targetWeightKg - points.find(({ date }) => date === goalDate).kg;

    expect(overshootKg).toBeGreaterThanOrEqual(0);
    expect(overshootKg).toBeLessThan(0.5 / 7);
  });

  it('crosses later after a week at 500 kcal above usual with no new weigh-in', () => {
    expect(measureSurplusDelay()).toBeGreaterThan(7);
  });

  it('has a wider band for a noisier scale', () => {
    const [precise, noisy] = [0.1, 0.8].map((noiseSdKg) => {
      const weighIns = generateWeighIns([{ dayCount: 56, kgPerWeek: 0 }], noiseSdKg);
      const { lowKg, highKg } = runEngine(buildForecastInput({ weighIns })).points[1];
      return highKg - lowKg;
    });

    expect(noisy).toBeGreaterThan(precise);
  });
});

describe('status', () => {
  it.each([
    ['losing towards the goal', -0.5, LOSE, 'on_track'],
    ['gaining towards the goal', 0.25, GAIN, 'on_track'],
    ['moving away from the goal', 0.25, LOSE, 'not_on_track'],
    ['over two years from the goal', -0.1, LOSE, 'not_on_track'],
    [
      'later than the target date',
      -0.5,
      { ...LOSE, targetDate: addDays(TODAY, 60) },
      'behind_schedule',
    ],
    ['at the goal', -0.5, { ...LOSE, reachedDate: TODAY }, 'reached'],
    ['within 1 kg of the maintained weight', 0.05, MAINTAIN, 'in_range'],
    ['further from it', 0.1, MAINTAIN, 'out_of_range'],
  ])('describes a member who is %s', (_name, kgPerWeek, goal, status) => {
    expect(forecastSteadyPace(kgPerWeek, goal).status).toBe(status);
  });

  it.each([
    [13, true],
    [14, false],
  ])('with %i days of weigh-ins has isProvisional %s', (dayCount, expected) => {
    expect(forecastPhases([{ dayCount: dayCount - 1, kgPerWeek: -0.5 }]).isProvisional).toBe(
      expected,
    );
  });

  it('is not changed by a single 1.5 kg spike', () => {
    expect(measureSpikeStatusChanges(false)).toBe(0);
  });
});

describe('success probability', () => {
  it('rises with a later target date', () => {
    const [early, onTime, late] = [42, 84, 168].map(
      (dayCount) =>
        forecastSteadyPace(-0.5, { ...LOSE, targetDate: addDays(TODAY, dayCount) })
          .successProbability,
    );

    expect(early).toBeLessThan(onTime);
    expect(onTime).toBeLessThan(late);
  });

  it('is under a half on the goal date, because pace fades', () => {
    const { goalDate } = forecastSteadyPace(-0.5);

    expect(
      forecastSteadyPace(-0.5, { ...LOSE, targetDate: goalDate }).successProbability,
    ).toBeLessThan(0.5);
  });

  it('is lower for a maintaining member who is drifting', () => {
    expect(forecastSteadyPace(0.06, MAINTAIN).successProbability).toBeLessThan(
      forecastSteadyPace(0, MAINTAIN).successProbability,
    );
  });

  it.each([
    ['one_year', 365, LOSE],
    ['one_year', 365, { ...LOSE, targetDate: TODAY }],
    ['target_date', 30, { ...LOSE, targetDate: addDays(TODAY, 30) }],
    ['twelve_weeks', 84, MAINTAIN],
  ])('names its horizon: %s, %i days', (type, dayCount, goal) => {
    expect(forecastSteadyPace(-0.5, goal).probabilityHorizon).toEqual({
      type,
      date: addDays(TODAY, dayCount),
    });
  });
});
