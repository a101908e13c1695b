import { Injectable } from '@nestjs/common';
import {
  and,
  avg,
  between,
  count,
  eq,
  gte,
  isNull,
  lte,
  max,
  type SQL,
  sql,
  type SQLWrapper,
  sum,
} from 'drizzle-orm';
import { Database } from '../database/database.js';
import { dayOverrides } from '../days/days.table.js';
import { mealItems, mealLogs } from '../meals/meals.table.js';
import { addDays, type LocalDate } from '../time/local-date.js';
import { weighIns } from '../weigh-ins/weigh-ins.table.js';
import { type DailyIntake, WEIGHT_WINDOW_DAYS } from './engine/forecast-input.js';
import type { Nutrients } from './engine/intake-target.js';
import { type DatedWeight, MAX_TREND_GAP_DAYS } from './engine/trend.js';

/** Weigh-ins older than this move the trend by less than a gram. */
const TREND_WARM_UP_DAYS = 180;

export type DailyNutrition = DailyIntake & Nutrients;

export function createEmptyNutrition(date: LocalDate): DailyNutrition {
  return {
    date,
    kcal: 0,
    proteinG: 0,
    carbsG: 0,
    fatG: 0,
    mealCount: 0,
    completenessOverride: null,
  };
}

export function matchAcceptedWeighIns(userId: string): SQL | undefined {
  return and(
    eq(weighIns.userId, userId),
    eq(weighIns.status, 'accepted'),
    isNull(weighIns.deletedAt),
  );
}

function sumNutrient(column: SQLWrapper): SQL<number> {
  return sql`round(coalesce(sum(${column}), 0)::numeric, 1)`.mapWith(Number);
}

/** Reads accepted weigh-ins and saved meals as one row for each local date. */
@Injectable()
export class DailyLogsRepository {
  constructor(private readonly database: Database) {}

  async hasSeveralWeighIns(userId: string): Promise<boolean> {
    const rows = await this.database.client
      .select({ id: weighIns.id })
      .from(weighIns)
      .where(matchAcceptedWeighIns(userId))
      .limit(2);
    return rows.length > 1;
  }

  listAllWeights(userId: string): Promise<DatedWeight[]> {
    return this.listWeights(userId);
  }

  /** Lists the WEIGHT_WINDOW_DAYS that end with the last weigh-in. */
  listRecentWeights(userId: string): Promise<DatedWeight[]> {
    return this.listWeights(userId, this.matchWindow(userId, WEIGHT_WINDOW_DAYS));
  }

  /** Lists the weights that determine the trend from fromDate to toDate. */
  listWeightsAround(
    userId: string,
    fromDate: LocalDate,
    toDate: LocalDate,
  ): Promise<DatedWeight[]> {
    return this.listWeights(
      userId,
      and(
        this.matchWindow(userId, TREND_WARM_UP_DAYS, lte(weighIns.localDate, fromDate)),
        lte(weighIns.localDate, addDays(toDate, MAX_TREND_GAP_DAYS)),
      ),
    );
  }

  /** Lists the dates that have a saved meal or a completeness override, in date order. */
  async listNutrition(
    userId: string,
    fromDate: LocalDate,
    toDate: LocalDate,
  ): Promise<DailyNutrition[]> {
    // A lateral aggregate reads each meal's items by index. Before a table has statistics, a plain
    // join can take quadratic time.
    const mealMacros = this.database.client
      .select({
        proteinG: sum(mealItems.proteinG).as('protein_g'),
        carbsG: sum(mealItems.carbsG).as('carbs_g'),
        fatG: sum(mealItems.fatG).as('fat_g'),
      })
      .from(mealItems)
      .where(and(eq(mealItems.userId, userId), eq(mealItems.mealLogId, mealLogs.id)))
      .as('meal_macros');
    const totals = await this.database.client
      .select({
        date: mealLogs.localDate,
        mealCount: count(),
        kcal: sumNutrient(mealLogs.totalKcal),
        proteinG: sumNutrient(mealMacros.proteinG),
        carbsG: sumNutrient(mealMacros.carbsG),
        fatG: sumNutrient(mealMacros.fatG),
      })
      .from(mealLogs)
      .crossJoinLateral(mealMacros)
      .where(
        and(
          eq(mealLogs.userId, userId),
          eq(mealLogs.status, 'saved'),
          isNull(mealLogs.deletedAt),
          between(mealLogs.localDate, fromDate, toDate),
        ),
      )
      .groupBy(mealLogs.localDate);
    const overrides = await this.database.client
      .select({ date: dayOverrides.localDate, completenessOverride: dayOverrides.isComplete })
      .from(dayOverrides)
      .where(
        and(eq(dayOverrides.userId, userId), between(dayOverrides.localDate, fromDate, toDate)),
      );

    const daysByDate = new Map<LocalDate, DailyNutrition>();
    for (const row of [...totals, ...overrides])
      daysByDate.set(row.date, {
        ...(daysByDate.get(row.date) ?? createEmptyNutrition(row.date)),
        ...row,
      });
    return [...daysByDate.values()].sort((first, second) => first.date.localeCompare(second.date));
  }

  private listWeights(userId: string, condition?: SQL): Promise<DatedWeight[]> {
    return this.database.client
      .select({
        date: weighIns.localDate,
        weightKg: avg(weighIns.weightKg).mapWith(Number),
      })
      .from(weighIns)
      .where(and(matchAcceptedWeighIns(userId), condition))
      .groupBy(weighIns.localDate);
  }

  /** Matches dates from dayCount days before the last weigh-in that meets anchorCondition. */
  private matchWindow(userId: string, dayCount: number, anchorCondition?: SQL): SQL {
    const anchorDate = this.database.client
      .select({ date: max(weighIns.localDate) })
      .from(weighIns)
      .where(and(matchAcceptedWeighIns(userId), anchorCondition));
    return gte(
      weighIns.localDate,
      sql`coalesce(${anchorDate} - ${dayCount}::integer, '-infinity')`,
    );
  }
}
