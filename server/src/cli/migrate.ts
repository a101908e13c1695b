import { migrateDatabase } from '../database/migrate-database.js';

const databaseUrl = process.env.DATABASE_URL;
if (!databaseUrl) throw new Error('DATABASE_URL is required');
await migrateDatabase(databaseUrl);
console.log('The database is up to date.');
