import { describe, expect, it } from 'vitest';
import {
  measureDriftDelay,
  measureFalseDriftShare,
} from '../../../../benchmarks/forecast/behaviour.js';
import {
  buildForecastInput,
  buildIntakes,
  generateWeighIns,
  runEngine,
  TODAY,
} from '../../../../benchmarks/forecast/synthetic-member.js';
import { addDays, getIsoWeekday } from '../../../time/local-date.js';

const LOSE = { type: 'lose', startWeightKg: 85, targetWeightKg: 70, targetDate: null };
const GAIN = { ...LOSE, type: 'gain', targetWeightKg: 95 };
const MAINTAIN = { ...LOSE, type: 'maintain', targetWeightKg: 85 };
const STEADY_LOSS = [[56, -0.5]];

/** Each phase is [dayCount, kgPerWeek]. */
function buildWeighIns(phases) {
  return generateWeighIns(phases.map(([dayCount, kgPerWeek]) => ({ dayCount, kgPerWeek })));
}

function getTopInsight(phases, { targetKcal = 2000, ...overrides } = {}) {
  return runEngine(
    buildForecastInput({ weighIns: buildWeighIns(phases), ...overrides }),
    targetKcal,
  ).insights[0];
}

describe('insights from weigh-ins', () => {
  it.each([
    ['steady_progress', STEADY_LOSS, LOSE],
    ['rapid_loss', [[28, -1.6]], LOSE],
    ['pace_slowing', [...STEADY_LOSS, [16, 0]], LOSE],
    ['pace_reversing', [...STEADY_LOSS, [21, 0.5]], LOSE],
    [
      'pace_reversing',
      [
        [56, 0.3],
        [21, -0.5],
      ],
      GAIN,
    ],
    ['plateau', [...STEADY_LOSS, [28, 0]], LOSE],
    ['not_on_track', [[56, 0.3]], LOSE],
    [
      'uneven_progress',
      [
        [35, 0.4],
        [28, -0.6],
      ],
      LOSE,
    ],
    ['holding_steady', [[56, 0]], MAINTAIN],
    ['leaving_range', [[28, 0.2]], MAINTAIN],
    ['outside_range', [[56, 0.3]], MAINTAIN],
  ])('leads with %s after phases %j', (code, phases, goal) => {
    expect(getTopInsight(phases, { goal }).code).toBe(code);
  });

  it('reports drift within 21 days of a stop', () => {
    expect(measureDriftDelay()).toBeLessThanOrEqual(21);
  });

  it('rarely reports drift during a steady loss', () => {
    expect(measureFalseDriftShare()).toBeLessThan(0.05);
  });

  it('says nothing about pace in the first two weeks', () => {
    expect(getTopInsight([[7, -2]])).toBeUndefined();
  });

  it('counts the days since the last weigh-in', () => {
    expect(getTopInsight(STEADY_LOSS, { today: addDays(TODAY, 10) })).toMatchObject({
      code: 'stale_weigh_ins',
      dayCount: 10,
    });
  });

  it('reports a three-week gap instead of advising on its pace', () => {
    const weighIns = buildWeighIns([
      [35, -0.5],
      [21, 0.4],
      [7, -0.5],
    ]).toSpliced(36, 21);

    const { insights } = runEngine(buildForecastInput({ weighIns, goal: LOSE }));

    expect(insights).toEqual([{ code: 'resumed_weigh_ins', tone: 'neutral', gapDays: 22 }]);
  });

  it('still advises a member who always weighs in three weeks apart', () => {
    const weighIns = buildWeighIns([[63, 0.3]]).filter((_weighIn, day) => day % 21 === 0);

    const { insights } = runEngine(buildForecastInput({ weighIns, goal: LOSE }));

    expect(insights[0].code).toBe('not_on_track');
  });

  it('explains a 1.5 kg spike as water and stays on schedule', () => {
    const weighIns = buildWeighIns([...STEADY_LOSS, [1, 1.5 * 7]]);
    const goal = { ...LOSE, targetWeightKg: 79, targetDate: addDays(TODAY, 30) };

    const { status, insights } = runEngine(buildForecastInput({ weighIns, goal }));

    expect([status, insights[0].code, insights[0].riseKg]).toEqual([
      'on_track',
      'water_spike',
      1.5,
    ]);
  });
});

describe('insights from meals', () => {
  it.each([
    ['intake_above_target', 2500, 2000, LOSE, -500],
    ['intake_above_usual', 2500, 2500, LOSE, -500],
    ['intake_below_target', 1500, 2000, GAIN, 500],
    ['intake_below_usual', 1500, 1500, GAIN, 500],
  ])(
    'reports %s for a week at %i kcal with a target of %i',
    (code, recentKcal, targetKcal, goal, adjustmentKcal) => {
      const intakes = buildIntakes(Array(28).fill(2000).fill(recentKcal, -7));

      expect(getTopInsight(STEADY_LOSS, { intakes, targetKcal, goal })).toMatchObject({
        code,
        averageKcal: recentKcal,
        referenceKcal: 2000,
        adjustmentKcal,
      });
    },
  );

  it('suggests the allowance that matches a weekend pattern', () => {
    const intakes = buildIntakes(Array(28).fill(1880)).map((day) =>
      getIsoWeekday(day.date) >= 6 ? { ...day, kcal: 2300 } : day,
    );

    expect(getTopInsight(STEADY_LOSS, { intakes })).toMatchObject({
      code: 'weekend_pattern',
      differenceKcal: 420,
      allowanceKcal: 300,
    });
  });
});

describe('a member who is behind schedule', () => {
  function getAdvice(dayCount, overrides = {}) {
    const goal = { ...LOSE, targetWeightKg: 75, targetDate: addDays(TODAY, dayCount) };
    return getTopInsight(STEADY_LOSS, { goal, ...overrides });
  }

  it('gets the daily change that restores the target date', () => {
    expect(getAdvice(70)).toMatchObject({
      code: 'behind_schedule',
      adjustmentKcal: -120,
      restoresTargetDate: true,
    });
  });

  it('gets a change of at least 50 kcal for a delay of one day', () => {
    const { delayDays } = getAdvice(70);

    expect(getAdvice(70 + delayDays - 1)).toMatchObject({ delayDays: 1, adjustmentKcal: -50 });
  });

  it('is not advised to lose over 1% a week', () => {
    expect(getAdvice(14)).toMatchObject({ adjustmentKcal: -350, restoresTargetDate: false });
  });

  it('is not advised to eat under the floor', () => {
    expect(getAdvice(14, { intakes: buildIntakes(Array(28).fill(1400)) }).adjustmentKcal).toBe(-50);
  });
});
