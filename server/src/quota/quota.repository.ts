import { Injectable } from '@nestjs/common';
import { desc, eq, lt, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { quotas, type QuotaWeek } from './quota.table.js';

@Injectable()
export class QuotaRepository {
  constructor(private readonly database: Database) {}

  async findLatestWeek(userId: string): Promise<QuotaWeek | undefined> {
    const [week] = await this.database.client
      .select()
      .from(quotas)
      .where(eq(quotas.userId, userId))
      .orderBy(desc(quotas.weekStart))
      .limit(1);
    return week;
  }

  /** Atomically adds one log to week. Resolves to false when it already holds limit logs. */
  async incrementUsage(
    userId: string,
    week: QuotaWeek,
    logId: string,
    limit: number,
  ): Promise<boolean> {
    const { rowCount } = await this.database.client
      .insert(quotas)
      .values({ ...week, userId, used: 1, chargedLogIds: [logId] })
      .onConflictDoUpdate({
        target: [quotas.userId, quotas.weekStart],
        set: {
          used: sql`${quotas.used} + 1`,
          chargedLogIds: sql`array_append(${quotas.chargedLogIds}, ${logId})`,
        },
        setWhere: lt(quotas.used, limit),
      });
    return rowCount === 1;
  }
}
