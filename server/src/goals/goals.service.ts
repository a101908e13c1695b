import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { getCurrentWeight, type GoalTerms } from '../forecast/engine/forecast-input.js';
import { planIntake } from '../forecast/engine/intake-target.js';
import { roundToDecimals } from '../forecast/engine/numbers.js';
import { computeProjection, findCrossingDate } from '../forecast/engine/projection.js';
import {
  type ForecastContext,
  ForecastContextService,
} from '../forecast/forecast-context.service.js';
import { NotFoundError } from '../http/api-error.js';
import { type Page, type PageQuery, toPage } from '../http/pagination.js';
import { Clock } from '../time/clock.js';
import type { UserRow } from '../users/users.table.js';
import { resolveGoalTerms } from './goal-rules.js';
import {
  type CurrentGoal,
  type Goal,
  type GoalChoice,
  type GoalPreview,
  isCelebrationDue,
  type NewGoal,
  toCurrentGoal,
  toGoal,
} from './goals.dto.js';
import { GoalsRepository } from './goals.repository.js';

/** The current weight is the trend. A change of date alone keeps the progress made so far. */
function resolveNextGoal(choice: GoalChoice, context: ForecastContext): GoalTerms {
  const { goal, profile, today } = context;
  const currentWeightKg = roundToDecimals(getCurrentWeight(context), 3);
  const terms = resolveGoalTerms(choice, { currentWeightKg, heightCm: profile.heightCm, today });
  const hasSameTarget =
    goal.status === 'active' &&
    terms.type === goal.type &&
    roundToDecimals(terms.targetWeightKg, 3) === goal.targetWeightKg;
  return hasSameTarget ? { ...terms, startWeightKg: goal.startWeightKg } : terms;
}

@Injectable()
export class GoalsService {
  constructor(
    private readonly repository: GoalsRepository,
    private readonly contexts: ForecastContextService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listGoals(user: UserRow, query: PageQuery): Promise<Page<Goal>> {
    const rows = await this.repository.listGoals(user.id, query);
    return toPage(rows.map(toGoal), query.limit, (goal) => goal.createdAt);
  }

  async getCurrentGoal(user: UserRow): Promise<CurrentGoal> {
    return toCurrentGoal(await this.contexts.loadContext(user));
  }

  async previewGoal(user: UserRow, choice: GoalChoice): Promise<GoalPreview> {
    const context = await this.contexts.loadContext(user);
    const goal = resolveNextGoal(choice, context);
    return {
      ...goal,
      ...planIntake({ ...context, goal }),
      goalDate: context.canForecast ? findCrossingDate(computeProjection(context), goal) : null,
    };
  }

  async replaceGoal(user: UserRow, { id, ...choice }: NewGoal): Promise<CurrentGoal> {
    const terms = resolveNextGoal(choice, await this.contexts.loadContext(user));
    await this.database.runInTransaction(async () => {
      const previous = await this.repository.getCurrentGoalForUpdate(user.id);
      const ownerId = id && (await this.repository.findGoalOwnerId(id));
      if (ownerId === user.id) return;
      if (ownerId) throw new NotFoundError('Goal');

      const now = this.clock.now();
      const status = previous.status === 'reached' ? 'reached' : 'abandoned';
      await this.repository.updateCurrentGoal(previous, { status, replacedAt: now });
      await this.repository.insertGoal({ ...terms, id, userId: user.id, createdAt: now });
    });
    return this.getCurrentGoal(user);
  }

  /** Has no effect unless a celebration is due. */
  async acknowledgeCelebration(user: UserRow): Promise<void> {
    const goal = await this.repository.getCurrentGoal(user.id);
    if (isCelebrationDue(goal))
      await this.repository.updateCurrentGoal(goal, { celebratedAt: this.clock.now() });
  }
}
