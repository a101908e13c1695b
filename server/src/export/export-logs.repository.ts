import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { type MealItemRow, mealItems, type MealLogRow, mealLogs } from '../meals/meals.table.js';
import { type WeighInRow, weighIns } from '../weigh-ins/weigh-ins.table.js';
import { EXPORT_PAGE_SIZE } from './iterate-pages.js';

/** Pages of logs in chronological order, without tombstones. */
@Injectable()
export class ExportLogsRepository {
  constructor(private readonly database: Database) {}

  listWeighIns(userId: string, last?: WeighInRow): Promise<WeighInRow[]> {
    const { takenAt, id } = weighIns;
    const isAfterLast = last && sql`(${takenAt}, ${id}) > (${last.takenAt}, ${last.id})`;
    return this.database.client
      .select()
      .from(weighIns)
      .where(and(eq(weighIns.userId, userId), isNull(weighIns.deletedAt), isAfterLast))
      .orderBy(takenAt, id)
      .limit(EXPORT_PAGE_SIZE);
  }

  listMeals(userId: string, last?: MealLogRow): Promise<MealLogRow[]> {
    const { eatenAt, id } = mealLogs;
    const isAfterLast = last && sql`(${eatenAt}, ${id}) > (${last.eatenAt}, ${last.id})`;
    return this.database.client
      .select()
      .from(mealLogs)
      .where(and(eq(mealLogs.userId, userId), isNull(mealLogs.deletedAt), isAfterLast))
      .orderBy(eatenAt, id)
      .limit(EXPORT_PAGE_SIZE);
  }

  listMealItems(userId: string, mealLogIds: string[]): Promise<MealItemRow[]> {
    return this.database.client
      .select()
      .from(mealItems)
      .where(and(eq(mealItems.userId, userId), inArray(mealItems.mealLogId, mealLogIds)))
      .orderBy(mealItems.position);
  }
}
