import { AccountsRepository } from '../../src/auth/accounts.repository.js';
import type { Database } from '../../src/database/database.js';
import { GoalsRepository } from '../../src/goals/goals.repository.js';
import { addDays, toInstant, toLocalDate } from '../../src/time/local-date.js';
import { UsersRepository } from '../../src/users/users.repository.js';
import type { UserRow } from '../../src/users/users.table.js';
import { insertNewLogs, type SeedLogs } from './insert-logs.js';
import type { SeedAccount } from './personas.js';
import { replayForecasts } from './replay-forecasts.js';

export const SEED_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

async function findOrCreateUser(
  database: Database,
  seed: SeedAccount,
  now: Date,
): Promise<UserRow> {
  const users = new UsersRepository(database);
  const startDate = addDays(toLocalDate(now, SEED_TIME_ZONE), -seed.membershipDays);
  const createdAt = toInstant(startDate, '00:00', SEED_TIME_ZONE);
  const { id: authId } = await new AccountsRepository(database).findOrCreateAccount(
    { type: 'email', address: seed.email },
    createdAt,
  );
  const user = await users.insertUser({
    ...seed.profile,
    authId,
    timeZone: SEED_TIME_ZONE,
    createdAt,
  });
  if (!user) return users.getUserByAuthId(authId);

  await new GoalsRepository(database).insertGoal({ ...seed.goal, userId: user.id, createdAt });
  return user;
}

/** Creates the account unless it exists, and adds the logs and snapshots that it lacks up to now. */
export function seedAccount(
  database: Database,
  seed: SeedAccount,
  now: Date,
  buildLogs: (user: UserRow) => SeedLogs,
): Promise<UserRow> {
  return database.runInTransaction(async () => {
    const user = await findOrCreateUser(database, seed, now);
    await insertNewLogs(database, user, buildLogs(user), now);
    await replayForecasts(database, user, toLocalDate(now, user.timeZone));
    return user;
  });
}
