import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { isBeforeCursor } from '../database/is-before-cursor.js';
import { requireRow } from '../database/require-row.js';
import type { MealItemInput, MealQuery } from './meals.dto.js';
import {
  type MealItemRow,
  mealItems,
  type MealLogRow,
  mealLogs,
  type NewMealLogRow,
} from './meals.table.js';

function matchMeal(userId: string, id: string): SQL | undefined {
  return and(eq(mealLogs.userId, userId), eq(mealLogs.id, id));
}

@Injectable()
export class MealsRepository {
  constructor(private readonly database: Database) {}

  /** Resolves to undefined when the id is already stored. */
  async insertMeal(meal: NewMealLogRow): Promise<MealLogRow | undefined> {
    const [inserted] = await this.database.client
      .insert(mealLogs)
      .values(meal)
      .onConflictDoNothing()
      .returning();
    return inserted;
  }

  /** Also finds tombstones. Inside a transaction, the row stays locked until it ends. */
  async findMeal(userId: string, id: string): Promise<MealLogRow | undefined> {
    const [meal] = await this.database.client
      .select()
      .from(mealLogs)
      .where(matchMeal(userId, id))
      .for('update');
    return meal;
  }

  listMeals(userId: string, { cursor, limit, status }: MealQuery): Promise<MealLogRow[]> {
    return this.database.client
      .select()
      .from(mealLogs)
      .where(
        and(
          eq(mealLogs.userId, userId),
          isNull(mealLogs.deletedAt),
          status && eq(mealLogs.status, status),
          isBeforeCursor(mealLogs.eatenAt, mealLogs.id, cursor),
        ),
      )
      .orderBy(desc(mealLogs.eatenAt), desc(mealLogs.id))
      .limit(limit + 1);
  }

  updateMeal(userId: string, id: string, changes: Partial<NewMealLogRow>): Promise<MealLogRow> {
    return this.database.client
      .update(mealLogs)
      .set(changes)
      .where(matchMeal(userId, id))
      .returning()
      .then(requireRow);
  }

  listItems(userId: string, mealLogIds: string[]): Promise<MealItemRow[]> {
    return this.database.client
      .select()
      .from(mealItems)
      .where(and(eq(mealItems.userId, userId), inArray(mealItems.mealLogId, mealLogIds)))
      .orderBy(mealItems.position);
  }

  async insertItems(
    userId: string,
    mealLogId: string,
    items: MealItemInput[],
  ): Promise<MealItemRow[]> {
    if (items.length === 0) return [];
    const rows = items.map((item, position) => ({ ...item, userId, mealLogId, position }));
    return this.database.client.insert(mealItems).values(rows).returning();
  }

  async deleteItems(userId: string, mealLogId: string): Promise<void> {
    await this.database.client
      .delete(mealItems)
      .where(and(eq(mealItems.userId, userId), eq(mealItems.mealLogId, mealLogId)));
  }
}
