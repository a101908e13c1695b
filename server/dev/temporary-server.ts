import { randomBytes } from 'node:crypto';
import { migrateDatabase } from '../src/database/migrate-database.js';
import { buildDatabaseUrl, dropDatabase, ensureDatabase } from './databases.js';
import { startDevServer } from './start-dev-server.js';

// The server of the end-to-end tests. Its database starts empty and is dropped on SIGTERM.
const databaseName = `trendward_e2e_${randomBytes(6).toString('hex')}`;
const databaseUrl = buildDatabaseUrl(databaseName);
await ensureDatabase(databaseName);
await migrateDatabase(databaseUrl);

const server = await startDevServer({
  apiPort: Number(process.env.PORT),
  consolePort: Number(process.env.DEV_CONSOLE_PORT),
  environment: { DATABASE_URL: databaseUrl },
});

await new Promise((resolve) => process.on('SIGTERM', resolve));
await server.close();
await dropDatabase(databaseName);
