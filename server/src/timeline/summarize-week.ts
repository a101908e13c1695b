import { mean } from 'simple-statistics';
import type { DaySummary } from '../days/days.dto.js';
import { scoreAdherence } from '../forecast/engine/adherence.js';
import { roundKg } from '../forecast/engine/numbers.js';
import { addDays, type LocalDate } from '../time/local-date.js';
import type { TimelineWeek } from './timeline.dto.js';

function filterWeekDays(days: DaySummary[], weekStart: LocalDate): DaySummary[] {
  const weekEnd = addDays(weekStart, 6);
  return days.filter(({ date }) => date >= weekStart && date <= weekEnd);
}

function computeAverageWeight(days: DaySummary[]): number | null {
  const weightsKg = days.flatMap(({ weightKg }) => weightKg ?? []);
  return weightsKg.length > 0 ? roundKg(mean(weightsKg)) : null;
}

/** allDays must cover the week that begins on weekStart and the week before it. */
export function summarizeWeek(
  allDays: DaySummary[],
  weekStart: LocalDate,
  today: LocalDate,
): TimelineWeek {
  const days = filterWeekDays(allDays, weekStart);
  const averageWeightKg = computeAverageWeight(days);
  const previousWeightKg = computeAverageWeight(filterWeekDays(allDays, addDays(weekStart, -7)));
  const intakesKcal = days.filter(({ isComplete }) => isComplete).map(({ eaten }) => eaten.kcal);
  const lastElapsedDay = days.findLast(({ date }) => date <= today);
  const adherenceDays = allDays.map((day) => ({
    ...day,
    kcal: day.eaten.kcal,
    targetKcal: day.target.kcal,
  }));

  return {
    weekStart,
    averageWeightKg,
    weightChangeKg:
      averageWeightKg === null || previousWeightKg === null
        ? null
        : roundKg(averageWeightKg - previousWeightKg),
    averageIntakeKcal: intakesKcal.length > 0 ? Math.round(mean(intakesKcal)) : null,
    completeDayCount: intakesKcal.length,
    adherence: lastElapsedDay ? scoreAdherence(adherenceDays, lastElapsedDay.date, today).score : 0,
    days,
  };
}
