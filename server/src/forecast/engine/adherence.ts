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

/** Scores the seven days that end with toDate. days must include all of them that have a meal. */
export function scoreAdherence(
  days: AdherenceDay[],
  toDate: LocalDate,
  today: LocalDate,
): Adherence {
  const fromDate = addDays(toDate, 1 - WINDOW_DAYS);
  const loggedDays = days
    .filter(({ date, mealCount }) => mealCount > 0 && date >= fromDate && date <= toDate)
    .map(({ date, kcal, targetKcal }) => ({ date, deviation: (kcal - targetKcal) / targetKcal }));
  const judgedDays = loggedDays.filter(({ date, deviation }) => date < today || deviation >= 0);
  const onTargetDays = judgedDays.filter(
    ({ deviation }) => Math.abs(deviation) <= TARGET_TOLERANCE,
  );
  const loggedShare = loggedDays.length / WINDOW_DAYS;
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
  const days = intakes.map((day) => ({ ...day, targetKcal: getDayTarget(targets, day.date).kcal }));
  return scoreAdherence(days, today, today);
}
