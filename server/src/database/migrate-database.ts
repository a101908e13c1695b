import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, DatabaseError } from 'pg';
import { PgBoss } from 'pg-boss';
import { StartupError } from '../logging/startup-error.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 10_000;
const UNDEFINED_TABLE_CODE = '42P01';

async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: unknown) => {
    throw new StartupError('Cannot connect to DATABASE_URL', { cause });
  });
  return client;
}

/** Applies pending migrations. An advisory lock serialises concurrent callers. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('trendward_migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await migrateJobSchema(databaseUrl);
  } finally {
    await client.end();
  }
}

async function migrateJobSchema(databaseUrl: string): Promise<void> {
  const boss = new PgBoss({ connectionString: databaseUrl, supervise: false, schedule: false });
  await boss.start();
  await boss.stop();
}

/** Accepts a newer database, so that the previous release can restart during a rollout. */
export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  const appliedVersion = await getAppliedVersion(client).finally(() => client.end());
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  if (migrations.some(({ folderMillis }) => folderMillis > appliedVersion)) {
    throw new StartupError('The database has pending migrations; run `npm run migrate`');
  }
}

/** Resolves to the timestamp that identifies the last applied migration, or to 0. */
async function getAppliedVersion(client: Client): Promise<number> {
  try {
    const { rows } = await client.query<{ version: string | null }>(
      'SELECT max(created_at) AS version FROM drizzle.__drizzle_migrations',
    );
    return Number(rows[0]?.version ?? 0);
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNDEFINED_TABLE_CODE) return 0;
    throw error;
  }
}
