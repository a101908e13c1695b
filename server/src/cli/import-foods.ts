import { resolve } from 'node:path';
import { importFndds } from '../foods/fndds/import-fndds.js';
import { WorkbookError } from '../foods/fndds/read-workbook.js';

const directory = process.argv[2];
const databaseUrl = process.env.DATABASE_URL;
if (!directory || !databaseUrl) {
  console.error('Usage: DATABASE_URL=postgres://… npm run foods:import -- DIRECTORY');
  process.exit(2);
}

try {
  const foodCount = await importFndds(resolve(process.env.INIT_CWD ?? '', directory), databaseUrl);
  console.log(`Imported ${foodCount} FNDDS foods.`);
} catch (error) {
  if (!(error instanceof WorkbookError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
