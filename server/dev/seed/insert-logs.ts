import { randomUUID } from 'node:crypto';
import { eq, max } from 'drizzle-orm';
import type { PgInsertValue, PgTable } from 'drizzle-orm/pg-core';
import { sum } from 'simple-statistics';
import type { Database } from '../../src/database/database.js';
import type { MealItemInput } from '../../src/meals/meals.dto.js';
import { mealItems, type MealLogRow, mealLogs } from '../../src/meals/meals.table.js';
import { toLocalDate } from '../../src/time/local-date.js';
import type { UserRow } from '../../src/users/users.table.js';
import { type WeighInRow, weighIns } from '../../src/weigh-ins/weigh-ins.table.js';

/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 1000;

export interface SeedLogs {
  weighIns: Pick<WeighInRow, 'takenAt' | 'weightKg' | 'source'>[];
  meals: (Pick<MealLogRow, 'eatenAt' | 'method'> & { items: MealItemInput[] })[];
}

export function sumItemKcal(items: MealItemInput[]): number {
  return sum(items.map((item) => item.kcal ?? 0));
}

export async function insertRows<Table extends PgTable>(
  database: Database,
  table: Table,
  rows: PgInsertValue<Table>[],
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += BATCH_SIZE)
    await database.client
      .insert(table)
      .values(rows.slice(offset, offset + BATCH_SIZE))
      .onConflictDoNothing();
}

/** Inserts the logs that lie between the member's latest stored log of their kind and now. */
export async function insertNewLogs(
  database: Database,
  user: UserRow,
  logs: SeedLogs,
  now: Date,
): Promise<void> {
  const { id: userId, timeZone } = user;
  const [latestWeighIn] = await database.client
    .select({ instant: max(weighIns.takenAt) })
    .from(weighIns)
    .where(eq(weighIns.userId, userId));
  const [latestMeal] = await database.client
    .select({ instant: max(mealLogs.eatenAt) })
    .from(mealLogs)
    .where(eq(mealLogs.userId, userId));
  const isNew = (instant: Date, latest?: Date | null): boolean =>
    instant <= now && (!latest || instant > latest);

  const weighInRows = logs.weighIns
    .filter(({ takenAt }) => isNew(takenAt, latestWeighIn?.instant))
    .map((log) => ({ ...log, userId, timeZone, localDate: toLocalDate(log.takenAt, timeZone) }));
  const mealRows = logs.meals
    .filter(({ eatenAt }) => isNew(eatenAt, latestMeal?.instant))
    .map((log) => ({
      ...log,
      id: randomUUID(),
      userId,
      timeZone,
      localDate: toLocalDate(log.eatenAt, timeZone),
      status: 'saved' as const,
      totalKcal: sumItemKcal(log.items),
      countsToQuota: false,
    }));
  const itemRows = mealRows.flatMap(({ id, items }) =>
    items.map((item, position) => ({ ...item, userId, mealLogId: id, position })),
  );
  await insertRows(database, weighIns, weighInRows);
  await insertRows(database, mealLogs, mealRows);
  await insertRows(database, mealItems, itemRows);
}
