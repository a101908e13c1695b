import { randomBytes } from 'node:crypto';
import { buildDatabaseUrl, dropDatabase, ensureDatabase } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/database/migrate-database.js';

/** Migrates one template database, which each test file then copies. */
export default async function createTemplateDatabase(project) {
  const templateName = `trendward_template_${randomBytes(6).toString('hex')}`;
  await ensureDatabase(templateName);
  await migrateDatabase(buildDatabaseUrl(templateName));
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
