import { Injectable } from '@nestjs/common';
import { GoalsRepository } from '../goals/goals.repository.js';
import type { GoalRow } from '../goals/goals.table.js';
import { TargetsService } from '../targets/targets.service.js';
import { Clock } from '../time/clock.js';
import { addDays, type LocalDate, toLocalDate } from '../time/local-date.js';
import type { UserRow } from '../users/users.table.js';
import { DailyLogsRepository, type DailyNutrition } from './daily-logs.repository.js';
import { type ForecastInput, INTAKE_WINDOW_DAYS } from './engine/forecast-input.js';
import { findReachedDate } from './engine/goal-progress.js';
import type { TargetHistory } from './engine/intake-target.js';
import { computeTrend, countDaysBetween } from './engine/trend.js';

/** Until then, correcting the weigh-ins that reached a goal makes it active again. */
const REACHED_FINAL_AFTER_DAYS = 90;

export interface ForecastContext extends ForecastInput {
  goal: GoalRow;
  goalStartDate: LocalDate;
  intakes: DailyNutrition[];
  targets: TargetHistory;
  canForecast: boolean;
}

@Injectable()
export class ForecastContextService {
  constructor(
    private readonly dailyLogs: DailyLogsRepository,
    private readonly goals: GoalsRepository,
    private readonly targets: TargetsService,
    private readonly clock: Clock,
  ) {}

  /** Loads the engine's input, and brings the goal's status and the intake target up to date. */
  async loadContext(user: UserRow): Promise<ForecastContext> {
    const today = toLocalDate(this.clock.now(), user.timeZone);
    const [storedGoal, weights, intakes] = await Promise.all([
      this.goals.getCurrentGoal(user.id),
      this.dailyLogs.listRecentWeights(user.id),
      this.dailyLogs.listNutrition(user.id, addDays(today, -INTAKE_WINDOW_DAYS), today),
    ]);
    const trend = computeTrend(weights);
    const goalStartDate = toLocalDate(storedGoal.createdAt, user.timeZone);
    const reachedDate = findReachedDate(storedGoal, trend, goalStartDate);
    const goal = await this.updateGoalStatus(storedGoal, reachedDate, today);
    const input = { today, profile: user, goal, goalStartDate, trend, intakes };
    return {
      ...input,
      targets: await this.targets.updateTargets(user, input),
      canForecast: weights.length > 1 || (await this.dailyLogs.hasSeveralWeighIns(user.id)),
    };
  }

  private async updateGoalStatus(
    goal: GoalRow,
    reachedDate: LocalDate | null,
    today: LocalDate,
  ): Promise<GoalRow> {
    const isFinal =
      goal.reachedDate !== null &&
      countDaysBetween(goal.reachedDate, today) > REACHED_FINAL_AFTER_DAYS;
    if (isFinal || reachedDate === goal.reachedDate) return goal;

    const changes: Partial<GoalRow> = reachedDate
      ? { status: 'reached', reachedDate }
      : { status: 'active', reachedDate, celebratedAt: null };
    await this.goals.updateCurrentGoal(goal, changes);
    return { ...goal, ...changes };
  }
}
