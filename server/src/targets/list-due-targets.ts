import { isDeepStrictEqual } from 'node:util';
import { type ForecastInput, rewindInput } from '../forecast/engine/forecast-input.js';
import { INTAKE_FLOORS_KCAL, planIntake } from '../forecast/engine/intake-target.js';
import type { GoalRow } from '../goals/goals.table.js';
import { getWeekStart, type LocalDate } from '../time/local-date.js';
import type { UserRow } from '../users/users.table.js';
import type { IntakeTargetRow } from './targets.table.js';

export interface TargetInput extends ForecastInput {
  goal: GoalRow;
  goalStartDate: LocalDate;
}

type Allowance = Pick<UserRow, 'allowanceKcal' | 'allowanceWeekdays'>;

function getAllowance({ allowanceKcal, allowanceWeekdays }: Allowance): Allowance {
  return { allowanceKcal, allowanceWeekdays };
}

/**
 * Returns the targets to store after latestTarget, in date order: the member's first, this
 * Monday's, and one from today when the goal or the allowance has changed.
 */
export function listDueTargets(
  user: UserRow,
  input: TargetInput,
  latestTarget: IntakeTargetRow | undefined,
): IntakeTargetRow[] {
  const { goal, goalStartDate, today } = input;
  const buildTarget = (effectiveDate: LocalDate, allowance: Allowance): IntakeTargetRow => ({
    ...getAllowance(allowance),
    userId: user.id,
    effectiveDate,
    goalId: goal.id,
    goalWeightKg: goal.targetWeightKg,
    kcal: planIntake(rewindInput(input, effectiveDate)).targetKcal,
    floorKcal: INTAKE_FLOORS_KCAL[user.sex],
  });

  let target = latestTarget ?? buildTarget(goalStartDate, user);
  const dueTargets = latestTarget ? [] : [target];

  const weekStart = getWeekStart(today);
  if (target.effectiveDate < weekStart && target.goalId === goal.id) {
    target = buildTarget(weekStart, target);
    dueTargets.push(target);
  }

  // After westward travel, the latest target can be dated tomorrow.
  const changeDate = target.effectiveDate > today ? target.effectiveDate : today;
  if (target.goalId !== goal.id) dueTargets.push(buildTarget(changeDate, user));
  else if (!isDeepStrictEqual(getAllowance(target), getAllowance(user)))
    dueTargets.push({ ...target, ...getAllowance(user), effectiveDate: changeDate });
  return dueTargets;
}
