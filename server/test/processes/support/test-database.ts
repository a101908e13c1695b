import { randomBytes } from 'node:crypto';
import { Pool } from 'pg';
import { PgBoss } from 'pg-boss';
import { afterAll, inject, onTestFinished } from 'vitest';
import { buildDatabaseUrl, dropDatabase, ensureDatabase } from '../../../dev/databases.js';
import { waitUntil } from './processes.js';

/** Creates a database, migrated by default, that lasts until the calling file ends. */
export async function createTestDatabase(templateName = inject('templateName')) {
  const name = `trendward_test_${randomBytes(6).toString('hex')}`;
  const url = buildDatabaseUrl(name);
  await ensureDatabase(name, templateName);
  const pool = new Pool({ connectionString: url, max: 4 });
  afterAll(async () => {
    // Dropping the database can interrupt a connection that is still closing.
    await pool.on('error', () => {}).end();
    await dropDatabase(name);
  });

  async function queryRows(statement, values = []) {
    return (await pool.query(statement, values)).rows;
  }

  /** Blocks writes to tableName, which pauses a request or a job at a known point. */
  async function lockTable(tableName) {
    const connection = await pool.connect();
    onTestFinished(() => connection.release(true));
    await connection.query(`begin; lock table ${tableName} in exclusive mode`);
    return { release: () => connection.query('rollback') };
  }

  function waitForBlockedQueries(count) {
    const statement = `select from pg_stat_activity
      where datname = $1 and wait_event_type = 'Lock' and query not like '%pgboss%'`;
    return waitUntil(async () => (await queryRows(statement, [name])).length >= count);
  }

  /** Returns a client of the job queue that runs no worker and no background maintenance. */
  async function connectJobQueue() {
    const boss = new PgBoss({
      db: { executeSql: (text, values) => pool.query(text, values) },
      supervise: false,
      schedule: false,
      monitorIntervalSeconds: 1,
    });
    onTestFinished(() => boss.stop());
    return boss.start();
  }

  return { url, queryRows, lockTable, waitForBlockedQueries, connectJobQueue };
}
