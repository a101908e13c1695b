import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { Database } from '../../src/database/database.js';
import { DEVELOPMENT_DATABASE_URL } from '../databases.js';
import { prepareDatabase } from '../prepare-database.js';
import { PERSONAS } from './personas.js';
import { readWeightLog } from './read-weight-log.js';
import { seedPersonas } from './seed-personas.js';
import { seedWeightLog } from './seed-weight-log.js';

const { weights } = parseArgs({ options: { weights: { type: 'string' } } }).values;

await prepareDatabase();
const database = new Database({ DATABASE_URL: DEVELOPMENT_DATABASE_URL, DATABASE_POOL_SIZE: 1 });
try {
  if (weights === undefined) {
    await seedPersonas(database, new Date());
    console.log(`Seeded ${PERSONAS.map((persona) => persona.email).join(', ')}`);
  } else {
    const log = readWeightLog(resolve(process.env.INIT_CWD ?? '', weights));
    const email = await seedWeightLog(database, log, new Date());
    console.log(`Loaded ${log.weighIns.length} weigh-ins. Sign in as ${email}`);
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  await database.pool.end();
}
