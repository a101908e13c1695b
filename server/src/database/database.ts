import { AsyncLocalStorage } from 'node:async_hooks';
import { Inject, Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
import { CONFIG, type Config } from '../config/config.js';

const CONNECTION_TIMEOUT_MS = 10_000;

type DatabaseClient = PgDatabase<NodePgQueryResultHKT>;

@Injectable()
export class Database implements OnApplicationShutdown {
  readonly pool: Pool;
  private readonly pooledClient: DatabaseClient;
  private readonly currentTransaction = new AsyncLocalStorage<DatabaseClient>();
  private readonly logger = new Logger(Database.name);

  constructor(@Inject(CONFIG) config: Pick<Config, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>) {
    this.pool = new Pool({
      connectionString: config.DATABASE_URL,
      max: config.DATABASE_POOL_SIZE,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    // An error event with no listener ends the process. The pool replaces a dropped connection.
    const logError = (error: Error): void => this.logger.warn({ err: error }, 'Connection lost');
    this.pool.on('error', logError);
    this.pool.on('connect', (connection) => connection.on('error', logError));
    this.pooledClient = drizzle({ client: this.pool, casing: 'snake_case' });
  }

  /** The enclosing transaction inside runInTransaction, otherwise the pool. */
  get client(): DatabaseClient {
    return this.currentTransaction.getStore() ?? this.pooledClient;
  }

  /** Runs every repository call of operation in one transaction. A nested call joins it. */
  runInTransaction<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (this.currentTransaction.getStore()) return operation();
    return this.pooledClient.transaction((transaction) =>
      this.currentTransaction.run(transaction, operation),
    );
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
