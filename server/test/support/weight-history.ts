import { generateWeighIns } from '../../benchmarks/forecast/synthetic-member.js';
import { insertRows } from '../../dev/seed/insert-logs.js';
import { Database } from '../../src/database/database.js';
import { weighIns } from '../../src/weigh-ins/weigh-ins.table.js';

/** Stores each of readings, a { date, weightKg } with any other column, as a weigh-in at 07:00. */
export function insertWeighIns(server, user, readings) {
  const rows = readings.map(({ date, ...columns }) => ({
    userId: user.id,
    takenAt: new Date(`${date}T07:00:00Z`),
    timeZone: 'UTC',
    localDate: date,
    source: 'import',
    ...columns,
  }));
  return insertRows(server.app.get(Database), weighIns, rows);
}

/** Returns a member who has lost 0.5 kg a week for ten weeks, from 85 kg to 80 kg today. */
export async function createLosingUser(server, onboarding = {}) {
  const user = await server.createUser(onboarding);
  await insertWeighIns(
    server,
    user,
    generateWeighIns([{ dayCount: 70, kgPerWeek: -0.5 }]).slice(0, -1),
  );
  return user;
}
