import { AsyncLocalStorage } from 'node:async_hooks';
import { Inject, Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';
import { CONFIG, type Config } from '../config/config.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 20_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export type DatabaseClient = PgDatabase<NodePgQueryResultHKT>;

function createClient(client: Pool | PoolClient): DatabaseClient {
  return drizzle({ client, casing: 'snake_case' });
}

@Injectable()
export class Database implements OnApplicationShutdown {
  readonly pool: Pool;
  private readonly pooledClient: DatabaseClient;
  /** A connection keeps its client, and thereby its prepared queries, between transactions. */
  private readonly clientsByConnection = new WeakMap<PoolClient, DatabaseClient>();
  private readonly currentTransaction = new AsyncLocalStorage<DatabaseClient>();
  private readonly logger = new Logger(Database.name);

  constructor(@Inject(CONFIG) config: Pick<Config, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>) {
    this.pool = new Pool({
      connectionString: config.DATABASE_URL,
      max: config.DATABASE_POOL_SIZE,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    });
    // An error event with no listener ends the process. The pool replaces a dropped connection.
    const logError = (error: Error): void => this.logger.warn({ err: error }, 'Connection lost');
    this.pool.on('error', logError);
    this.pool.on('connect', (connection) => connection.on('error', logError));
    this.pooledClient = createClient(this.pool);
  }

  /** The enclosing transaction inside runInTransaction, otherwise the pool. */
  get client(): DatabaseClient {
    return this.currentTransaction.getStore() ?? this.pooledClient;
  }

  /** Runs every repository call of operation in one transaction. A nested call joins it. */
  async runInTransaction<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (this.currentTransaction.getStore()) return operation();

    // Drizzle's transaction() never releases a connection that fails during BEGIN.
    const connection = await this.pool.connect();
    const client = this.clientsByConnection.get(connection) ?? createClient(connection);
    this.clientsByConnection.set(connection, client);
    try {
      await connection.query('BEGIN');
      const result = await this.currentTransaction.run(client, operation);
      await connection.query('COMMIT');
      connection.release();
      return result;
    } catch (error) {
      await connection.query('ROLLBACK').then(
        () => connection.release(),
        (rollbackError: Error) => connection.release(rollbackError),
      );
      throw error;
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
