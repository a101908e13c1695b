import { Injectable } from '@nestjs/common';
import { and, between, desc, eq, isNull, lt, ne, type SQL } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { type MealLogRow, mealLogs } from '../meals/meals.table.js';
import type { LocalDate } from '../time/local-date.js';
import { type WeighInRow, weighIns } from '../weigh-ins/weigh-ins.table.js';

function matchVisibleWeighIns(userId: string): SQL | undefined {
  return and(
    eq(weighIns.userId, userId),
    isNull(weighIns.deletedAt),
    ne(weighIns.status, 'ignored'),
  );
}

function matchVisibleMeals(userId: string): SQL | undefined {
  return and(eq(mealLogs.userId, userId), isNull(mealLogs.deletedAt));
}

@Injectable()
export class TimelineRepository {
  constructor(private readonly database: Database) {}

  /** Lists the last limit dates before beforeDate that have a log, newest first. */
  async listLoggedDates(
    userId: string,
    limit: number,
    beforeDate = 'infinity',
  ): Promise<LocalDate[]> {
    // The limit on each table lets PostgreSQL stop its index scan early.
    const selectDates = (
      table: typeof weighIns | typeof mealLogs,
      condition: SQL | undefined,
    ): Promise<{ date: LocalDate }[]> =>
      this.database.client
        .selectDistinct({ date: table.localDate })
        .from(table)
        .where(and(condition, lt(table.localDate, beforeDate)))
        .orderBy(desc(table.localDate))
        .limit(limit);

    const rows = await Promise.all([
      selectDates(weighIns, matchVisibleWeighIns(userId)),
      selectDates(mealLogs, matchVisibleMeals(userId)),
    ]);
    const dates = new Set(rows.flat().map(({ date }) => date));
    return [...dates].sort().reverse().slice(0, limit);
  }

  listWeighIns(userId: string, fromDate: LocalDate, toDate: LocalDate): Promise<WeighInRow[]> {
    return this.database.client
      .select()
      .from(weighIns)
      .where(and(matchVisibleWeighIns(userId), between(weighIns.localDate, fromDate, toDate)))
      .orderBy(desc(weighIns.takenAt), desc(weighIns.id));
  }

  listMeals(userId: string, fromDate: LocalDate, toDate: LocalDate): Promise<MealLogRow[]> {
    return this.database.client
      .select()
      .from(mealLogs)
      .where(and(matchVisibleMeals(userId), between(mealLogs.localDate, fromDate, toDate)))
      .orderBy(desc(mealLogs.eatenAt), desc(mealLogs.id));
  }
}
