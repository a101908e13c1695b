import { scaleLinear } from 'd3-scale';
import type { CurrentGoal, Forecast, Scenario } from '@/api/generated/client.schemas';
import type { LinePoint, WeightChartData } from '@/components/charts/weightChart.types';
import { countDaysBetween, type LocalDate, toDayNumber } from '@/lib/dates';

export interface ChartWindow {
  /** Counted back from the last weigh-in, so that a lapsed member still sees a history. */
  pastDays: number;
  /** Counted forward from today. */
  futureDays: number;
}

interface ChartSelection {
  forecast: Forecast;
  goal: CurrentGoal;
  today: LocalDate;
  window: ChartWindow;
  scenario?: Scenario;
}

/** Ends the scenario's line at its goal date, or at lastDate when that is earlier. */
function clipScenarioLine({ points, goalDate }: Scenario, lastDate: LocalDate): LinePoint[] {
  const endDate = goalDate && goalDate < lastDate ? goalDate : lastDate;
  const interpolateKg = scaleLinear(
    points.map(({ date }) => toDayNumber(date)),
    points.map(({ kg }) => kg),
  );
  return [
    ...points.filter(({ date }) => date < endDate),
    { date: endDate, kg: interpolateKg(toDayNumber(endDate)) },
  ];
}

export function selectChartData({
  forecast,
  goal,
  today,
  window,
  scenario,
}: ChartSelection): WeightChartData {
  const lastWeighInDate = forecast.history.at(-1)?.date ?? today;
  const projection = forecast.points.filter(
    ({ date }) => countDaysBetween(today, date) <= window.futureDays,
  );
  return {
    today,
    history: forecast.history.filter(
      ({ date }) => countDaysBetween(date, lastWeighInDate) <= window.pastDays,
    ),
    projection,
    goal: { weightKg: goal.targetWeightKg, date: forecast.goalDate, toleranceKg: goal.toleranceKg },
    comparison: scenario && clipScenarioLine(scenario, projection.at(-1)?.date ?? today),
  };
}
