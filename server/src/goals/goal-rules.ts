import type { GoalTerms } from '../forecast/engine/forecast-input.js';
import { type Issue, ValidationError } from '../http/api-error.js';
import type { LocalDate } from '../time/local-date.js';
import type { GoalChoice } from './goals.dto.js';

const MIN_GOAL_BMI = 18.5;
const MIN_GOAL_DIFFERENCE_KG = 0.5;
/** Half of the stored precision; absorbs binary rounding, as in 64.1 − 63.6. */
const TOLERANCE_KG = 0.0005;

interface GoalContext {
  currentWeightKg: number;
  heightCm: number;
  today: LocalDate;
}

export function computeMinGoalKg(heightCm: number): number {
  return MIN_GOAL_BMI * (heightCm / 100) ** 2;
}

function findTargetWeightIssue(
  targetWeightKg: number,
  { currentWeightKg, heightCm }: GoalContext,
): Issue | undefined {
  const path = 'targetWeightKg';
  const minTargetKg = computeMinGoalKg(heightCm);
  if (targetWeightKg < minTargetKg - TOLERANCE_KG) {
    const limit = Math.ceil(minTargetKg * 10) / 10;
    return {
      path,
      code: 'below_healthy_bmi',
      limit,
      message: `Must be at least ${limit} kg, a BMI of ${MIN_GOAL_BMI}`,
    };
  }
  if (Math.abs(targetWeightKg - currentWeightKg) < MIN_GOAL_DIFFERENCE_KG - TOLERANCE_KG) {
    const limit = MIN_GOAL_DIFFERENCE_KG;
    return {
      path,
      code: 'goal_too_close',
      limit,
      message: `Must differ from the current weight by at least ${limit} kg`,
    };
  }
  return undefined;
}

/** Turns a member's choice into the terms of a goal, or throws ValidationError. */
export function resolveGoalTerms(
  { isMaintenance, targetWeightKg, targetDate = null }: GoalChoice,
  context: GoalContext,
): GoalTerms {
  const startWeightKg = context.currentWeightKg;
  if (isMaintenance)
    return { type: 'maintain', startWeightKg, targetWeightKg: startWeightKg, targetDate: null };

  if (targetWeightKg === undefined) {
    throw new ValidationError([
      {
        path: 'targetWeightKg',
        code: 'required',
        message: 'Required unless isMaintenance is true',
      },
    ]);
  }
  const issue = findTargetWeightIssue(targetWeightKg, context);
  if (issue) throw new ValidationError([issue]);
  if (targetDate !== null && targetDate <= context.today) {
    throw new ValidationError([
      { path: 'targetDate', code: 'past_date', message: `Must be after ${context.today}` },
    ]);
  }
  return {
    type: targetWeightKg < startWeightKg ? 'lose' : 'gain',
    startWeightKg,
    targetWeightKg,
    targetDate,
  };
}
