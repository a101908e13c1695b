import type { LocalDate } from '../../time/local-date.js';
import type { Milestone } from '../forecast.dto.js';
import type { ForecastInput } from './forecast-input.js';
import { findReachedDate } from './goal-progress.js';
import { roundKg } from './numbers.js';
import { findCrossingDate, type Projection } from './projection.js';

const MILESTONE_PERCENTS = [25, 50, 75, 100];

/** Returns each quarter of the way from the goal's start weight to its target. */
export function listMilestones(
  { goal, trend }: ForecastInput,
  projection: Projection,
  goalStartDate: LocalDate,
): Milestone[] {
  if (goal.type === 'maintain') return [];
  return MILESTONE_PERCENTS.map((percent) => {
    const changeKg = ((goal.targetWeightKg - goal.startWeightKg) * percent) / 100;
    const partialGoal = { ...goal, targetWeightKg: goal.startWeightKg + changeKg };
    const reachedDate = findReachedDate(partialGoal, trend, goalStartDate);
    return {
      percent,
      weightKg: roundKg(partialGoal.targetWeightKg),
      isReached: reachedDate !== null,
      date: reachedDate ?? findCrossingDate(projection, partialGoal),
    };
  });
}
