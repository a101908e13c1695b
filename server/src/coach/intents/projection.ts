import { countDaysBetween } from '../../forecast/engine/trend.js';
import type { Forecast, ForecastPoint } from '../../forecast/forecast.dto.js';
import { addDays } from '../../time/local-date.js';
import type { CoachContext } from '../coach-context.js';
import type { Utterance } from '../language/parse-utterance.js';
import { findDurationDays, findWeightKg } from '../language/weight-mentions.js';
import { formatDate, formatPace, formatWeight } from '../wording/format-values.js';
import { NO_FORECAST_ANSWER } from './progress.js';

/** A weight this close to the goal is the goal, which the progress intent answers. */
const GOAL_TOLERANCE_KG = 0.3;
const FUTURE_WEIGHT =
  /\b(will|would|could|can|going to) (i |my weight )?(weigh|be|lose|gain|have lost)\b/;
const ARRIVAL_TIME = /\b(when|how long|how many (days|weeks|months)|how soon)\b/;

/** forecast.points are a week or more apart, so the days between them are interpolated. */
function listDailyPoints({ points }: Forecast): ForecastPoint[] {
  return points.flatMap((start, index) => {
    const end = points[index + 1];
    if (!end) return [start];
    const dayCount = countDaysBetween(start.date, end.date);
    return Array.from({ length: dayCount }, (_value, offset) => {
      const interpolateField = (field: 'kg' | 'lowKg' | 'highKg'): number =>
        start[field] + ((end[field] - start[field]) * offset) / dayCount;
      return {
        date: addDays(start.date, offset),
        kg: interpolateField('kg'),
        lowKg: interpolateField('lowKg'),
        highKg: interpolateField('highKg'),
      };
    });
  });
}

function describeLimit(forecast: Forecast, { unit }: CoachContext): string {
  return `That's outside what your forecast covers. For now your trend is **${formatWeight(forecast.trendKg, unit)}** and ${formatPace(forecast.trendKgPerWeek, unit)}.`;
}

function describeFutureWeight(dayCount: number, forecast: Forecast, context: CoachContext): string {
  const { unit, today } = context;
  const futureDate = addDays(today.date, dayCount);
  const point = listDailyPoints(forecast).find(({ date }) => date === futureDate);
  if (!point) return describeLimit(forecast, context);
  return `At this pace you'd be around **${formatWeight(point.kg, unit)}** on ${formatDate(point.date, today.date)}, from ${formatWeight(forecast.trendKg, unit)} now. The likely range is ${formatWeight(point.lowKg, unit)} to ${formatWeight(point.highKg, unit)}.`;
}

function describeArrival(weightKg: number, forecast: Forecast, context: CoachContext): string {
  const { unit, today } = context;
  const direction = Math.sign(weightKg - forecast.trendKg);
  const point = listDailyPoints(forecast).find(
    ({ kg, date }) => date > today.date && direction * (kg - weightKg) >= 0,
  );
  if (!point) return describeLimit(forecast, context);
  return `At this pace you reach ${formatWeight(weightKg, unit)} around **${formatDate(point.date, today.date)}**. Your trend is ${formatWeight(forecast.trendKg, unit)} now.`;
}

/** Returns the weight that text asks about: "78 kg", a bare "78", or the result of "lose 2 kg". */
function findAskedWeightKg(
  text: string,
  { unit, trendKg, goal }: CoachContext,
): number | undefined {
  const weightKg = findWeightKg(text.replace(/\d$/, `$& ${unit}`));
  const currentKg = trendKg ?? goal.startWeightKg;
  if (weightKg === undefined) return undefined;
  if (/\b(lose|lost|shed|drop(?! to| below))\b/.test(text)) return currentKg - weightKg;
  return /\bgain\b/.test(text) ? currentKg + weightKg : weightKg;
}

/** "What will I weigh in a month?", "when will I be 80 kg". */
export function answerProjection({ text }: Utterance, context: CoachContext): string | undefined {
  const { forecast, goal } = context;
  const weightKg = ARRIVAL_TIME.test(text) ? findAskedWeightKg(text, context) : undefined;
  if (weightKg && Math.abs(weightKg - goal.targetWeightKg) > GOAL_TOLERANCE_KG) {
    return forecast ? describeArrival(weightKg, forecast, context) : NO_FORECAST_ANSWER;
  }
  const dayCount = FUTURE_WEIGHT.test(text) ? findDurationDays(text) : undefined;
  if (!dayCount) return undefined;
  return forecast ? describeFutureWeight(dayCount, forecast, context) : NO_FORECAST_ANSWER;
}
