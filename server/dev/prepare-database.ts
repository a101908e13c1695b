import { migrateDatabase } from '../src/database/migrate-database.js';
import { DEVELOPMENT_DATABASE_URL, ensureDatabase } from './databases.js';

/** Creates and migrates the development database, or exits with a one-line explanation. */
export async function prepareDatabase(): Promise<void> {
  const { host, pathname } = new URL(DEVELOPMENT_DATABASE_URL);
  try {
    await ensureDatabase(decodeURIComponent(pathname.slice(1)));
  } catch (error) {
    const reason = (error instanceof Error && error.message) || 'connection refused';
    console.error(`Cannot use PostgreSQL at ${host} (${reason}). Start it, or set DATABASE_URL.`);
    process.exit(1);
  }
  await migrateDatabase(DEVELOPMENT_DATABASE_URL);
}
