import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, isNull } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { isBeforeCursor } from '../database/is-before-cursor.js';
import type { PageQuery } from '../http/pagination.js';
import { type MealLogRow, mealLogs } from '../meals/meals.table.js';
import { type CoachMessageRow, coachMessages, type NewCoachMessageRow } from './coach.table.js';

@Injectable()
export class CoachRepository {
  constructor(private readonly database: Database) {}

  /** Resolves to false when the id is already stored. */
  async insertMessage(message: NewCoachMessageRow): Promise<boolean> {
    const { rowCount } = await this.database.client
      .insert(coachMessages)
      .values(message)
      .onConflictDoNothing();
    return rowCount === 1;
  }

  listMessages(userId: string, { cursor, limit }: PageQuery): Promise<CoachMessageRow[]> {
    return this.database.client
      .select()
      .from(coachMessages)
      .where(
        and(
          eq(coachMessages.userId, userId),
          isBeforeCursor(coachMessages.createdAt, coachMessages.id, cursor),
        ),
      )
      .orderBy(desc(coachMessages.createdAt), desc(coachMessages.id))
      .limit(limit + 1);
  }

  /** Lists the answer, then the question. */
  listExchange(userId: string, exchangeId: string): Promise<CoachMessageRow[]> {
    return this.database.client
      .select()
      .from(coachMessages)
      .where(and(eq(coachMessages.userId, userId), eq(coachMessages.exchangeId, exchangeId)))
      .orderBy(desc(coachMessages.createdAt));
  }

  async listMeals(userId: string, mealIds: string[]): Promise<MealLogRow[]> {
    if (mealIds.length === 0) return [];
    return this.database.client
      .select()
      .from(mealLogs)
      .where(
        and(eq(mealLogs.userId, userId), inArray(mealLogs.id, mealIds), isNull(mealLogs.deletedAt)),
      );
  }
}
