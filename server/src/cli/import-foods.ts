import { resolve } from 'node:path';
import { loadConfig } from '../config/config.js';
import { Database } from '../database/database.js';
import { FnddsFoodsRepository } from '../foods/fndds/fndds-foods.repository.js';
import { readFnddsRecords } from '../foods/fndds/read-fndds-records.js';
import { WorkbookError } from '../foods/fndds/read-workbook.js';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

const directory = process.argv[2] ?? exitWithError('Usage: foods:import DIRECTORY');

const records = await readFnddsRecords(resolve(process.env.INIT_CWD ?? '', directory)).catch(
  (error: unknown) => {
    if (error instanceof WorkbookError) exitWithError(error.message);
    throw error;
  },
);

const database = new Database(loadConfig(process.env));
try {
  await new FnddsFoodsRepository(database).replaceRecords(records);
  console.log(`Imported ${records.length} FNDDS foods.`);
} finally {
  await database.onApplicationShutdown();
}
