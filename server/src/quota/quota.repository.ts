import { Injectable } from '@nestjs/common';
import { desc, eq, lt, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { createPlaceholders, definePreparedQuery } from '../database/prepared-query.js';
import { quotas, type QuotaWeek } from './quota.table.js';

const findLatestWeekQuery = definePreparedQuery('find_latest_quota_week', (client) =>
  client
    .select()
    .from(quotas)
    .where(eq(quotas.userId, sql.placeholder('userId')))
    .orderBy(desc(quotas.weekStart))
    .limit(1),
);

const incrementUsageQuery = definePreparedQuery('increment_quota_usage', (client) =>
  client
    .insert(quotas)
    .values({ ...createPlaceholders('userId', 'weekStart', 'resetsAt', 'chargedLogIds'), used: 1 })
    .onConflictDoUpdate({
      target: [quotas.userId, quotas.weekStart],
      set: {
        used: sql`${quotas.used} + 1`,
        chargedLogIds: sql`${quotas.chargedLogIds} || excluded.charged_log_ids`,
      },
      setWhere: lt(quotas.used, sql.placeholder('limit')),
    }),
);

@Injectable()
export class QuotaRepository {
  constructor(private readonly database: Database) {}

  async findLatestWeek(userId: string): Promise<QuotaWeek | undefined> {
    const [week] = await findLatestWeekQuery(this.database, { userId });
    return week;
  }

  /** Atomically adds one log to week. Resolves to false when it already holds limit logs. */
  async incrementUsage(
    userId: string,
    week: QuotaWeek,
    logId: string,
    limit: number,
  ): Promise<boolean> {
    const { rowCount } = await incrementUsageQuery(this.database, {
      ...week,
      userId,
      chargedLogIds: [logId],
      limit,
    });
    return rowCount === 1;
  }
}
