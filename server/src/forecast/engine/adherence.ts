import { addDays, type LocalDate } from '../../time/local-date.js';
import type { DailyIntake } from './forecast-input.js';
import { getDayTarget, TARGET_TOLERANCE, type TargetHistory } from './intake-target.js';

const WINDOW_DAYS = 7;

export interface Adherence {
  score: number;
  loggedDayCount: number;
  /** The logged days, except today while it is still under its target. */
  judgedDayCount: number;
  onTargetDayCount: number;
}

interface AdherenceDay {
  date: LocalDate;
  mealCount: number;
  kcal: number;
  targetKcal: number;
}

/** Scores a period of dayCount days, of which days must include all that have a meal. */
export function scoreAdherence(
  days: AdherenceDay[],
  dayCount: number,
  today: LocalDate,
): Adherence {
  const loggedDays = days
    .filter(({ mealCount }) => mealCount > 0)
    .map(({ date, kcal, targetKcal }) => ({ date, deviation: (kcal - targetKcal) / targetKcal }));
  const judgedDays = loggedDays.filter(({ date, deviation }) => date < today || deviation >= 0);
  const onTargetDays = judgedDays.filter(
    ({ deviation }) => Math.abs(deviation) <= TARGET_TOLERANCE,
  );
  const loggedShare = loggedDays.length / dayCount;
  return {
    score:
      judgedDays.length === 0
        ? loggedShare
        : (loggedShare + onTargetDays.length / judgedDays.length) / 2,
    loggedDayCount: loggedDays.length,
    judgedDayCount: judgedDays.length,
    onTargetDayCount: onTargetDays.length,
  };
}

/** Scores the seven days that end with today. */
export function computeAdherence(
  intakes: DailyIntake[],
  targets: TargetHistory,
  today: LocalDate,
): Adherence {
  const fromDate = addDays(today, 1 - WINDOW_DAYS);
  const days = intakes
    .filter(({ date }) => date >= fromDate && date <= today)
    .map((day) => ({ ...day, targetKcal: getDayTarget(targets, day.date).kcal }));
  return scoreAdherence(days, WINDOW_DAYS, today);
}
