import type { Database } from '../../src/database/database.js';
import { toLocalDate } from '../../src/time/local-date.js';
import { generateLogs } from './generate-logs.js';
import { PERSONAS } from './personas.js';
import { seedAccount } from './seed-account.js';
import { seedFitness } from './seed-fitness.js';

export async function seedPersonas(database: Database, now: Date): Promise<void> {
  for (const persona of PERSONAS) {
    const user = await seedAccount(database, persona, now, ({ createdAt, timeZone }) =>
      generateLogs(persona, toLocalDate(createdAt, timeZone), toLocalDate(now, timeZone), timeZone),
    );
    if (persona.hasFitnessData) await seedFitness(database, user, now);
  }
}
