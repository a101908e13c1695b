import { Injectable } from '@nestjs/common';
import { and, between, desc, eq, inArray, isNull, ne, type SQL, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { isBeforeCursor } from '../database/is-before-cursor.js';
import type { PageQuery } from '../http/pagination.js';
import { addDays } from '../time/local-date.js';
import { type NewWeighInRow, type WeighInRow, weighIns } from '../weigh-ins/weigh-ins.table.js';
import { type Reading, TREND_WINDOW_DAYS } from './running-trend.js';

function matchStatus(userId: string, status: WeighInRow['status']): SQL | undefined {
  return and(eq(weighIns.userId, userId), eq(weighIns.status, status), isNull(weighIns.deletedAt));
}

@Injectable()
export class WeighInReviewRepository {
  constructor(private readonly database: Database) {}

  listFlaggedWeighIns(userId: string, { cursor, limit }: PageQuery): Promise<WeighInRow[]> {
    const isInPage = isBeforeCursor(weighIns.takenAt, weighIns.id, cursor);
    return this.database.client
      .select()
      .from(weighIns)
      .where(and(matchStatus(userId, 'pending_review'), isInPage))
      .orderBy(desc(weighIns.takenAt), desc(weighIns.id))
      .limit(limit + 1);
  }

  /**
   * Returns, oldest first, the accepted weigh-ins that determine the trend on the dates of rows:
   * those in the trend window, and the nearest day's on each side of it. Stored versions of the
   * rows themselves are left out.
   */
  async listAcceptedHistory(userId: string, rows: NewWeighInRow[]): Promise<Reading[]> {
    const dates = rows.map((row) => row.localDate).toSorted();
    const [firstDate, lastDate] = [dates[0], dates.at(-1)];
    if (!firstDate || !lastDate) return [];

    const { externalId, weightKg, takenAt, localDate } = weighIns;
    const isAccepted = matchStatus(userId, 'accepted');
    const windowStart = addDays(firstDate, -TREND_WINDOW_DAYS);
    const fromDate = sql`(select coalesce(max(${localDate}), ${windowStart}) from ${weighIns}
      where ${isAccepted} and ${localDate} <= ${windowStart})`;
    const toDate = sql`(select coalesce(min(${localDate}), ${lastDate}) from ${weighIns}
      where ${isAccepted} and ${localDate} >= ${lastDate})`;
    const history = await this.database.client
      .select({ externalId, weightKg, takenAt, localDate })
      .from(weighIns)
      .where(and(isAccepted, between(localDate, fromDate, toDate)))
      .orderBy(takenAt);

    const replacedIds = new Set(rows.map((row) => row.externalId));
    return history.filter((row) => row.externalId === null || !replacedIds.has(row.externalId));
  }

  /** Returns the updated row count. Includes ignored weigh-ins, so that ignoring can be undone. */
  async updateUnacceptedWeighIns(
    userId: string,
    ids: string[],
    changes: Partial<NewWeighInRow>,
  ): Promise<number> {
    const { rowCount } = await this.database.client
      .update(weighIns)
      .set(changes)
      .where(
        and(
          eq(weighIns.userId, userId),
          inArray(weighIns.id, ids),
          ne(weighIns.status, 'accepted'),
          isNull(weighIns.deletedAt),
        ),
      );
    return rowCount ?? 0;
  }
}
