import { Injectable } from '@nestjs/common';
import { and, desc, eq, lt } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import type { LocalDate } from '../../time/local-date.js';
import { forecastSnapshots, type NewSnapshotRow, type SnapshotRow } from './snapshots.table.js';

@Injectable()
export class SnapshotsRepository {
  constructor(private readonly database: Database) {}

  /** Has no effect when the local date already has a snapshot. */
  async insertSnapshot(snapshot: NewSnapshotRow): Promise<void> {
    await this.database.client.insert(forecastSnapshots).values(snapshot).onConflictDoNothing();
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
