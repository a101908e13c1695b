import { scaleLinear, type ScaleLinear, scaleUtc } from 'd3-scale';
import type { WeightUnit } from '@/api/generated/client.schemas';
import { fromDayNumber, type LocalDate, toDayNumber } from '@/lib/dates';
import { convertFromKg } from '@/lib/units';
import type { WeightChartData } from './weightChart.types';

const MARGIN = { top: 8, right: 34, bottom: 24, left: 6 };
/** Keeps a flat trend from filling the chart with scale noise. */
const MIN_WEIGHT_SPAN_KG = 3;
const WEIGHT_PADDING_RATIO = 0.1;
/** A goal further than this many data spans from the data would flatten it, and is left off. */
const MAX_GOAL_DISTANCE_RATIO = 2;

export interface ChartScales {
  plot: { left: number; right: number; top: number; bottom: number };
  /** Maps day numbers to x. */
  dayScale: ScaleLinear<number, number>;
  /** Maps weights in the display unit to y. */
  weightScale: ScaleLinear<number, number>;
  getX: (date: LocalDate) => number;
  getY: (weightKg: number) => number;
}

/** Fits the readings, the lines and the inner half of the band. */
export function computeWeightDomainKg({
  history,
  projection,
  goal,
}: WeightChartData): [number, number] {
  const weightsKg = [
    ...history.flatMap((point) => [point.trendKg, point.weightKg ?? point.trendKg]),
    ...projection.flatMap(({ kg, lowKg, highKg }) => [(kg + lowKg) / 2, (kg + highKg) / 2]),
  ];
  let lowKg = Math.min(...weightsKg);
  let highKg = Math.max(...weightsKg);

  const maxGoalDistanceKg = Math.max(highKg - lowKg, MIN_WEIGHT_SPAN_KG) * MAX_GOAL_DISTANCE_RATIO;
  if (
    goal &&
    goal.weightKg >= lowKg - maxGoalDistanceKg &&
    goal.weightKg <= highKg + maxGoalDistanceKg
  ) {
    lowKg = Math.min(lowKg, goal.weightKg - (goal.toleranceKg ?? 0));
    highKg = Math.max(highKg, goal.weightKg + (goal.toleranceKg ?? 0));
  }
  const spanKg = highKg - lowKg;
  const paddingKg = Math.max(spanKg * WEIGHT_PADDING_RATIO, (MIN_WEIGHT_SPAN_KG - spanKg) / 2);
  return [lowKg - paddingKg, highKg + paddingKg];
}

export function createChartScales(
  data: WeightChartData,
  unit: WeightUnit,
  width: number,
  height: number,
): ChartScales {
  const plot = {
    left: MARGIN.left,
    right: width - MARGIN.right,
    top: MARGIN.top,
    bottom: height - MARGIN.bottom,
  };
  const firstDate = data.history[0]?.date ?? data.projection[0]?.date ?? data.today;
  const lastDate = data.projection.at(-1)?.date ?? data.history.at(-1)?.date ?? data.today;
  const dayScale = scaleLinear(
    [toDayNumber(firstDate), toDayNumber(lastDate)],
    [plot.left, plot.right],
  );
  const weightDomain = computeWeightDomainKg(data).map((weightKg) => convertFromKg(weightKg, unit));
  const weightScale = scaleLinear(weightDomain, [plot.bottom, plot.top]);
  return {
    plot,
    dayScale,
    weightScale,
    getX: (date) => dayScale(toDayNumber(date)),
    getY: (weightKg) => weightScale(convertFromKg(weightKg, unit)),
  };
}

/** Returns about tickCount round dates: starts of weeks, months or years. */
export function listDateTicks({ dayScale }: ChartScales, tickCount: number): LocalDate[] {
  const domain = dayScale.domain().map((dayNumber) => new Date(fromDayNumber(dayNumber)));
  return scaleUtc()
    .domain(domain)
    .ticks(tickCount)
    .map((tick) => tick.toISOString().slice(0, 10));
}
