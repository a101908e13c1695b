import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { formatDate } from '../src/coach/wording/format-values.js';
import { computeTrend } from '../src/forecast/engine/trend.js';
import { fromKilograms } from '../src/units/weight-units.js';
import { getAnswer } from './support/coach.js';
import { downloadArchive } from './support/export.js';
import { JOURNEYS, simulateJourney } from './support/journeys.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
let user;
let weeklyHomes;
let home;

/** Rounds as the app does. */
function toDisplayedWeight(weightKg) {
  return Math.round(fromKilograms(weightKg, home.user.unit) * 10) / 10;
}

async function listTimeline(path) {
  return (await user.get(path)).body.items;
}

/** Simulates journey for the enclosing suite, and adds the tests that hold for every member. */
function setUpJourney(journey) {
  let archive;

  beforeAll(async () => {
    ({ user, weeklyHomes } = await simulateJourney(server, journey));
    home = weeklyHomes.at(-1);
    archive = await downloadArchive(user);
  });
  beforeEach(() => server.clock.setTime(home.forecast.computedAt));

  it('has the forecast of Home on the Forecast screen', async () => {
    const { forecast } = (await user.get('/forecasts/current')).body;

    expect(forecast).toEqual({ ...home.forecast, computedAt: expect.any(String) });
  });

  it("has Home's figures for today in the Timeline", async () => {
    const [week] = await listTimeline('/timeline/weeks');

    expect(week.days).toContainEqual(home.today);
  });

  it('has the trend of Home in the Timeline', async () => {
    const days = await listTimeline('/timeline');

    expect(days.find(({ trendKg }) => trendKg !== null).trendKg).toBe(home.trendKg);
  });

  it('has the adherence of Home in the Timeline', async () => {
    const [week] = await listTimeline('/timeline/weeks');

    expect(week.adherence).toBe(home.adherence.score);
  });

  it.each([
    ['How am I doing?', () => `trend is **${toDisplayedWeight(home.trendKg)} ${home.user.unit}**`],
    ['What are my chances?', () => `${Math.round(home.forecast.successProbability * 20) * 5}%`],
    ['What is my adherence?', () => `**${Math.round(home.adherence.score * 100)}%**`],
    ['How much do I burn?', () => `**${home.forecast.tdeeKcal.toLocaleString('en')} kcal**`],
    ['What is my calorie target?', () => `**${home.today.target.kcal.toLocaleString('en')} kcal**`],
  ])('gets the figure of Home for "%s"', async (question, formatExpected) => {
    expect(await getAnswer(user, question)).toContain(formatExpected());
  });

  it("gets the Timeline's weekly change from the coach", async () => {
    const [thisWeek, lastWeek] = await listTimeline('/timeline/weeks');
    const change =
      toDisplayedWeight(thisWeek.averageWeightKg) - toDisplayedWeight(lastWeek.averageWeightKg);

    expect(await getAnswer(user, 'How much did I lose this week?')).toContain(
      `${Number(Math.abs(change).toFixed(1))} ${home.user.unit}** from the week before`,
    );
  });

  it('exports the weigh-ins that give the trend of Home', () => {
    const trend = computeTrend(
      archive.weighInRows.map((row) => ({ date: row.Date, weightKg: Number(row['Weight (kg)']) })),
    );

    expect(trend.at(-1).trendKg).toBeCloseTo(home.trendKg, 2);
  });

  it("exports the Timeline's daily intake", async () => {
    const weeks = await listTimeline('/timeline/weeks?limit=13');
    const days = weeks.toReversed().flatMap((week) => week.days.filter((day) => day.mealCount > 0));

    expect(archive.mealRows.map((row) => [row.Date, Number(row['Calories (kcal)'])])).toEqual(
      days.map(({ date, eaten }) => [date, eaten.kcal]),
    );
  });
}

describe('a free member who loses 1 lb a week', () => {
  setUpJourney(JOURNEYS.losing);

  it('uses two of three logs in every week', () => {
    expect(weeklyHomes.map(({ quota }) => quota.used)).toEqual(Array(12).fill(2));
  });

  it('is shown the true pace from two weigh-ins a week', () => {
    expect(toDisplayedWeight(home.forecast.trendKgPerWeek)).toBe(-1);
  });

  it('gets the goal date of Home from the coach', async () => {
    expect(await getAnswer(user, 'When will I reach my goal?')).toContain(
      `165 lb around **${formatDate(home.forecast.goalDate, home.today.date)}**`,
    );
  });
});

describe('a Pro member who gains 0.25 kg a week', () => {
  setUpJourney(JOURNEYS.gaining);

  it('is on track for the target date', () => {
    expect(home.forecast.status).toBe('on_track');
  });

  it('has a TDEE within 50 kcal of the true 2,625', () => {
    expect(home.forecast.tdeeKcal).toBeCloseTo(2625, -2);
  });
});

describe('a maintaining member who eats more at weekends', () => {
  setUpJourney(JOURNEYS.maintaining);

  it('is in range in every week', () => {
    expect(weeklyHomes.map(({ forecast }) => forecast.status)).toEqual(Array(12).fill('in_range'));
  });

  it('is offered a weekend allowance', () => {
    expect(home.insight.code).toBe('weekend_pattern');
  });
});

describe('a member who travels and logs nothing in weeks 6 to 8', () => {
  setUpJourney(JOURNEYS.travelling);

  it('is asked for a weigh-in in week 8', () => {
    expect(weeklyHomes[7].insight).toMatchObject({ code: 'stale_weigh_ins', dayCount: 21 });
  });

  it('is not advised on the pace of the gap in week 9', () => {
    expect(weeklyHomes[8].insight.code).toBe('resumed_weigh_ins');
  });

  it('is not told that a falling trend is flat', async () => {
    expect(await getAnswer(user, 'Why am I not losing weight?')).toContain("You're still moving");
  });
});
