import { getIsoWeekday, type LocalDate } from '../../time/local-date.js';
import { estimateExpenditure, toDailyKcal, toKgPerWeek } from './energy.js';
import { type ForecastInput, getCurrentWeight } from './forecast-input.js';
import { computeCompletionDate, getUpcomingTargetDate } from './goal-progress.js';
import { clampValue } from './numbers.js';
import { countDaysBetween } from './trend.js';

export const INTAKE_FLOORS_KCAL = { f: 1200, m: 1500, other: 1350 };
/** A day within this share of its target is on target. */
export const TARGET_TOLERANCE = 0.1;

/** Paces are shares of body weight a week. */
const DEFAULT_PACES = { lose: -0.005, gain: 0.0025, maintain: 0 };
export const MAX_GAIN_PACE = 0.005;
export const MAX_LOSS_PACE = -0.01;
export const UNSAFE_LOSS_PACE = -0.015;

const PROTEIN_G_PER_KG = 1.6;
const MAX_PROTEIN_SHARE = 0.35;
const FAT_SHARE = 0.3;
const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 };

export interface IntakePlan {
  targetKcal: number;
  /** The pace that targetKcal gives, after the cap and the floor. */
  paceKgPerWeek: number;
  isPaceCapped: boolean;
  isAtIntakeFloor: boolean;
  /** When that pace reaches the goal. */
  plannedDate: LocalDate | null;
}

/** Applies from effectiveDate until the next target. */
export interface IntakeTarget {
  effectiveDate: LocalDate;
  /** The daily mean over a week. */
  kcal: number;
  floorKcal: number;
  allowanceKcal: number;
  allowanceWeekdays: number[];
  goalWeightKg: number;
}

/** In date order. */
export type TargetHistory = IntakeTarget[];

interface WeeklySplit {
  allowanceDayKcal: number;
  otherDayKcal: number;
}

export interface Nutrients {
  kcal: number;
  proteinG: number;
  carbsG: number;
  fatG: number;
}

export function capPace(kgPerWeek: number, weightKg: number): number {
  return clampValue(kgPerWeek, MAX_LOSS_PACE * weightKg, MAX_GAIN_PACE * weightKg);
}

function computeRequestedPace(input: ForecastInput, weightKg: number): number {
  const { goal, today } = input;
  if (goal.reachedDate && goal.reachedDate <= today) return 0;
  const targetDate = getUpcomingTargetDate(input);
  if (!targetDate) return DEFAULT_PACES[goal.type] * weightKg;
  return ((goal.targetWeightKg - weightKg) / countDaysBetween(today, targetDate)) * 7;
}

export function planIntake(input: ForecastInput): IntakePlan {
  const { goal, profile, today } = input;
  const weightKg = getCurrentWeight(input);
  const { tdeeKcal } = estimateExpenditure(input);
  const requestedPace = computeRequestedPace(input, weightKg);
  const cappedPace = capPace(requestedPace, weightKg);
  const requiredKcal = tdeeKcal + toDailyKcal(cappedPace);
  const targetKcal = Math.max(requiredKcal, INTAKE_FLOORS_KCAL[profile.sex]);
  const paceKgPerWeek = toKgPerWeek(targetKcal - tdeeKcal);
  return {
    targetKcal: Math.round(targetKcal),
    paceKgPerWeek,
    isPaceCapped: cappedPace !== requestedPace,
    isAtIntakeFloor: targetKcal > requiredKcal,
    plannedDate:
      requestedPace === 0
        ? null
        : computeCompletionDate(today, goal.targetWeightKg - weightKg, paceKgPerWeek),
  };
}

/** Divides the weekly total. The allowance shrinks if the other days would fall below the floor. */
export function applyAllowance(target: IntakeTarget): WeeklySplit {
  const { kcal, floorKcal, allowanceWeekdays } = target;
  if (allowanceWeekdays.length === 0) return { allowanceDayKcal: kcal, otherDayKcal: kcal };
  const dayCountRatio = allowanceWeekdays.length / (7 - allowanceWeekdays.length);
  const allowanceKcal = Math.min(target.allowanceKcal, (kcal - floorKcal) / dayCountRatio);
  return {
    allowanceDayKcal: Math.round(kcal + allowanceKcal),
    otherDayKcal: Math.round(kcal - allowanceKcal * dayCountRatio),
  };
}

/** Returns the targets of date. A date before the first target takes the first. */
export function getDayTarget(targets: TargetHistory, date: LocalDate): Nutrients {
  const target = targets.findLast(({ effectiveDate }) => effectiveDate <= date) ?? targets[0];
  if (!target) throw new RangeError('targets must not be empty');

  const { allowanceDayKcal, otherDayKcal } = applyAllowance(target);
  const kcal = target.allowanceWeekdays.includes(getIsoWeekday(date))
    ? allowanceDayKcal
    : otherDayKcal;
  const proteinKcal = Math.min(
    PROTEIN_G_PER_KG * target.goalWeightKg * KCAL_PER_GRAM.protein,
    MAX_PROTEIN_SHARE * kcal,
  );
  const fatKcal = FAT_SHARE * kcal;
  return {
    kcal,
    proteinG: Math.round(proteinKcal / KCAL_PER_GRAM.protein),
    carbsG: Math.round((kcal - proteinKcal - fatKcal) / KCAL_PER_GRAM.carbs),
    fatG: Math.round(fatKcal / KCAL_PER_GRAM.fat),
  };
}
