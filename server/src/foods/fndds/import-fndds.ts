import { randomUUID } from 'node:crypto';
import { drizzle } from 'drizzle-orm/node-postgres';
import { fnddsFoods } from '../foods.table.js';
import { readFnddsRecords } from './read-fndds-records.js';

/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

/** Replaces the stored FNDDS foods with those in directory. Resolves to their count. */
export async function importFndds(directory: string, databaseUrl: string): Promise<number> {
  const importId = randomUUID();
  const rows = (await readFnddsRecords(directory)).map((record) => ({ ...record, importId }));
  const database = drizzle({ connection: databaseUrl, casing: 'snake_case' });
  try {
    await database.transaction(async (transaction) => {
      await transaction.delete(fnddsFoods);
      for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
        await transaction.insert(fnddsFoods).values(rows.slice(index, index + INSERT_BATCH_SIZE));
      }
    });
  } finally {
    await database.$client.end();
  }
  return rows.length;
}
