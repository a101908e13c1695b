import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { isBeforeCursor } from '../database/is-before-cursor.js';
import { definePreparedQuery } from '../database/prepared-query.js';
import { requireRow } from '../database/require-row.js';
import type { PageQuery } from '../http/pagination.js';
import { users } from '../users/users.table.js';
import { type GoalRow, goals, type NewGoalRow } from './goals.table.js';

const findCurrentGoalQuery = definePreparedQuery('find_current_goal', (client) =>
  client
    .select()
    .from(goals)
    .where(and(eq(goals.userId, sql.placeholder('userId')), isNull(goals.replacedAt))),
);

@Injectable()
export class GoalsRepository {
  constructor(private readonly database: Database) {}

  insertGoal(goal: NewGoalRow): Promise<GoalRow> {
    return this.database.client.insert(goals).values(goal).returning().then(requireRow);
  }

  getCurrentGoal(userId: string): Promise<GoalRow> {
    return findCurrentGoalQuery(this.database, { userId }).then(requireRow);
  }

  async findGoalOwnerId(id: string): Promise<string | undefined> {
    const [goal] = await this.database.client
      .select({ userId: goals.userId })
      .from(goals)
      .where(eq(goals.id, id));
    return goal?.userId;
  }

  /** Locks the member until the transaction ends, so that replacements run one after another. */
  async getCurrentGoalForUpdate(userId: string): Promise<GoalRow> {
    await this.database.client
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    return this.getCurrentGoal(userId);
  }

  listGoals(userId: string, { cursor, limit }: PageQuery): Promise<GoalRow[]> {
    return this.database.client
      .select()
      .from(goals)
      .where(and(eq(goals.userId, userId), isBeforeCursor(goals.createdAt, goals.id, cursor)))
      .orderBy(desc(goals.createdAt), desc(goals.id))
      .limit(limit + 1);
  }

  /** Has no effect when goal has been replaced since it was read. */
  updateCurrentGoal({ id, userId }: GoalRow, changes: Partial<GoalRow>): Promise<void> {
    return this.database.runInTransaction(async () => {
      const currentGoal = await this.getCurrentGoalForUpdate(userId);
      if (currentGoal.id === id)
        await this.database.client.update(goals).set(changes).where(eq(goals.id, id));
    });
  }
}
