import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import { createPlaceholders, definePreparedQuery } from '../../database/prepared-query.js';
import { cachedResults, type CacheKey } from './result-cache.table.js';

const findResultQuery = definePreparedQuery('find_cached_result', (client) =>
  client
    .select({ result: cachedResults.result })
    .from(cachedResults)
    .where(
      and(
        eq(cachedResults.userId, sql.placeholder('userId')),
        eq(cachedResults.name, sql.placeholder('name')),
        eq(cachedResults.version, sql.placeholder('version')),
      ),
    ),
);

const upsertResultQuery = definePreparedQuery('upsert_cached_result', (client) =>
  client
    .insert(cachedResults)
    .values(createPlaceholders('userId', 'name', 'version', 'result'))
    .onConflictDoUpdate({
      target: [cachedResults.userId, cachedResults.name],
      set: { version: sql`excluded.version`, result: sql`excluded.result` },
    }),
);

@Injectable()
export class ResultCacheRepository {
  constructor(private readonly database: Database) {}

  async findResult(key: CacheKey): Promise<unknown> {
    const [row] = await findResultQuery(this.database, key);
    return row?.result;
  }

  async upsertResult(key: CacheKey, result: unknown): Promise<void> {
    await upsertResultQuery(this.database, { ...key, result });
  }

  async deleteResults(userId: string): Promise<void> {
    await this.database.client.delete(cachedResults).where(eq(cachedResults.userId, userId));
  }
}
