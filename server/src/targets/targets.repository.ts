import { Injectable } from '@nestjs/common';
import { and, desc, eq, gte, lte, max, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { definePreparedQuery } from '../database/prepared-query.js';
import { countDaysBetween } from '../forecast/engine/trend.js';
import type { LocalDate } from '../time/local-date.js';
import { type IntakeTargetRow, intakeTargets } from './targets.table.js';

const listLatestTargetsQuery = definePreparedQuery('list_latest_targets', (client) =>
  client
    .select()
    .from(intakeTargets)
    .where(eq(intakeTargets.userId, sql.placeholder('userId')))
    .orderBy(desc(intakeTargets.effectiveDate))
    .limit(sql.placeholder('limit')),
);

@Injectable()
export class TargetsRepository {
  constructor(private readonly database: Database) {}

  /** Lists the last limit targets, in date order. */
  async listLatestTargets(userId: string, limit: number): Promise<IntakeTargetRow[]> {
    const rows = await listLatestTargetsQuery(this.database, { userId, limit });
    return rows.reverse();
  }

  /** Lists targets in date order, from the one that applies on fromDate to at least toDate. */
  listTargets(userId: string, fromDate: LocalDate, toDate: LocalDate): Promise<IntakeTargetRow[]> {
    const { effectiveDate } = intakeTargets;
    const firstDate = this.database.client
      .select({ date: max(effectiveDate) })
      .from(intakeTargets)
      .where(and(eq(intakeTargets.userId, userId), lte(effectiveDate, fromDate)));
    return this.database.client
      .select()
      .from(intakeTargets)
      .where(
        and(
          eq(intakeTargets.userId, userId),
          gte(effectiveDate, sql`coalesce(${firstDate}, '-infinity')`),
        ),
      )
      .orderBy(effectiveDate)
      .limit(countDaysBetween(fromDate, toDate) + 1);
  }

  async upsertTarget(target: IntakeTargetRow): Promise<void> {
    await this.database.client
      .insert(intakeTargets)
      .values(target)
      .onConflictDoUpdate({
        target: [intakeTargets.userId, intakeTargets.effectiveDate],
        set: target,
      });
  }
}
