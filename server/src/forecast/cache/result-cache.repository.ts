import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import { cachedResults, type CacheKey } from './result-cache.table.js';

@Injectable()
export class ResultCacheRepository {
  /** Prepared because it runs on every request for Home. */
  private readonly resultQuery;

  constructor(private readonly database: Database) {
    this.resultQuery = database.client
      .select({ result: cachedResults.result })
      .from(cachedResults)
      .where(
        and(
          eq(cachedResults.userId, sql.placeholder('userId')),
          eq(cachedResults.name, sql.placeholder('name')),
          eq(cachedResults.version, sql.placeholder('version')),
        ),
      )
      .prepare('find_cached_result');
  }

  async findResult(key: CacheKey): Promise<unknown> {
    const [row] = await this.resultQuery.execute(key);
    return row?.result;
  }

  async upsertResult(key: CacheKey, result: unknown): Promise<void> {
    await this.database.client
      .insert(cachedResults)
      .values({ ...key, result })
      .onConflictDoUpdate({
        target: [cachedResults.userId, cachedResults.name],
        set: { version: key.version, result: sql`excluded.result` },
      });
  }
}
