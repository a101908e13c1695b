import { Injectable } from '@nestjs/common';
import { and, desc, eq, lt } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import { createPlaceholders, definePreparedQuery } from '../../database/prepared-query.js';
import type { LocalDate } from '../../time/local-date.js';
import { forecastSnapshots, type SnapshotRow } from './snapshots.table.js';

const insertSnapshotQuery = definePreparedQuery('insert_snapshot', (client) =>
  client
    .insert(forecastSnapshots)
    .values(
      createPlaceholders(
        'userId',
        'localDate',
        'computedAt',
        'tdeeKcal',
        'trendKg',
        'trendKgPerWeek',
        'goalDate',
        'successProbability',
        'adherence',
        'points',
      ),
    )
    .onConflictDoNothing(),
);

@Injectable()
export class SnapshotsRepository {
  constructor(private readonly database: Database) {}

  /** Has no effect when the local date already has a snapshot. */
  async insertSnapshot(snapshot: Omit<SnapshotRow, 'id'>): Promise<void> {
    await insertSnapshotQuery(this.database, snapshot);
  }

  listSnapshots(userId: string, limit: number, beforeDate?: LocalDate): Promise<SnapshotRow[]> {
    return this.database.client
      .select()
      .from(forecastSnapshots)
      .where(
        and(
          eq(forecastSnapshots.userId, userId),
          beforeDate ? lt(forecastSnapshots.localDate, beforeDate) : undefined,
        ),
      )
      .orderBy(desc(forecastSnapshots.localDate))
      .limit(limit);
  }
}
