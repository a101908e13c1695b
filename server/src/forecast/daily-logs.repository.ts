import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { addDays, type LocalDate } from '../time/local-date.js';
import {
  listNutritionQuery,
  listTwoWeighInsQuery,
  listWeightsQuery,
} from './daily-logs.queries.js';
import { type DailyIntake, WEIGHT_WINDOW_DAYS } from './engine/forecast-input.js';
import type { Nutrients } from './engine/intake-target.js';
import { type DatedWeight, MAX_TREND_GAP_DAYS } from './engine/trend.js';

/** Weigh-ins older than this move the trend by less than a gram. */
const TREND_WARM_UP_DAYS = 180;

export type DailyNutrition = DailyIntake & Nutrients;

/** Reads accepted weigh-ins and saved meals as one row for each local date. */
@Injectable()
export class DailyLogsRepository {
  constructor(private readonly database: Database) {}

  async hasSeveralWeighIns(userId: string): Promise<boolean> {
    const rows = await listTwoWeighInsQuery(this.database, { userId });
    return rows.length > 1;
  }

  listAllWeights(userId: string): Promise<DatedWeight[]> {
    return listWeightsQuery(this.database, {
      userId,
      fromDate: '-infinity',
      toDate: 'infinity',
      dayCount: 0,
    });
  }

  /** Lists the WEIGHT_WINDOW_DAYS that end with the last weigh-in. */
  listRecentWeights(userId: string): Promise<DatedWeight[]> {
    return listWeightsQuery(this.database, {
      userId,
      fromDate: 'infinity',
      toDate: 'infinity',
      dayCount: WEIGHT_WINDOW_DAYS,
    });
  }

  /** Lists the weights that determine the trend from fromDate to toDate. */
  listWeightsAround(
    userId: string,
    fromDate: LocalDate,
    toDate: LocalDate,
  ): Promise<DatedWeight[]> {
    return listWeightsQuery(this.database, {
      userId,
      fromDate,
      toDate: addDays(toDate, MAX_TREND_GAP_DAYS),
      dayCount: TREND_WARM_UP_DAYS,
    });
  }

  /** Lists the dates that have a saved meal or a completeness override, in date order. */
  listNutrition(userId: string, fromDate: LocalDate, toDate: LocalDate): Promise<DailyNutrition[]> {
    return listNutritionQuery(this.database, { userId, fromDate, toDate });
  }
}
