import { migrateDatabase } from '../database/migrate-database.js';
import { logAndExit } from '../logging/log-and-exit.js';
import { StartupError } from '../logging/startup-error.js';

process.on('uncaughtException', logAndExit);

const databaseUrl = process.env.DATABASE_URL;
if (!databaseUrl) throw new StartupError('DATABASE_URL is required');
await migrateDatabase(databaseUrl);
console.log('The database is up to date.');
