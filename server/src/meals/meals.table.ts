import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  foreignKey,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../users/users.table.js';

export const mealMethodEnum = pgEnum('meal_method', [
  'photo',
  'menu',
  'chat',
  'voice',
  'checkin',
  'restaurant',
  'import',
]);
export const mealStatusEnum = pgEnum('meal_status', ['draft', 'saved']);

export const mealLogs = pgTable(
  'meal_logs',
  {
    id: uuid().notNull().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    eatenAt: timestamp({ withTimezone: true }).notNull(),
    timeZone: text().notNull(),
    localDate: date().notNull(),
    method: mealMethodEnum().notNull(),
    status: mealStatusEnum().notNull(),
    /** What the member typed or said. */
    text: text(),
    photoUrl: text(),
    /** The sum over the items whose kcal is known. */
    totalKcal: doublePrecision().notNull(),
    countsToQuota: boolean().notNull(),
    /** A deleted row remains as a tombstone, so that a repeated write cannot restore it. */
    deletedAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('meal_logs_eaten_at_idx').on(table.userId, table.eatenAt, table.id),
    index('meal_logs_local_date_idx').on(table.userId, table.localDate),
    index('meal_logs_photo_idx')
      .on(table.userId, table.photoUrl)
      .where(sql`${table.photoUrl} is not null`),
    index('meal_logs_draft_idx')
      .on(table.userId)
      .where(sql`${table.status} = 'draft'`),
  ],
);

/** A null nutrient is unknown, which is different from 0. */
export const mealItems = pgTable(
  'meal_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().notNull(),
    mealLogId: uuid().notNull(),
    position: smallint().notNull(),
    name: text().notNull(),
    portion: text().notNull(),
    quantity: doublePrecision().notNull(),
    grams: doublePrecision(),
    kcal: doublePrecision(),
    proteinG: doublePrecision(),
    carbsG: doublePrecision(),
    fatG: doublePrecision(),
  },
  (table) => [
    foreignKey({
      name: 'meal_items_meal_log_fk',
      columns: [table.userId, table.mealLogId],
      foreignColumns: [mealLogs.userId, mealLogs.id],
    }).onDelete('cascade'),
    index('meal_items_meal_log_idx').on(table.userId, table.mealLogId),
  ],
);

export type MealLogRow = typeof mealLogs.$inferSelect;
export type NewMealLogRow = typeof mealLogs.$inferInsert;
export type MealItemRow = typeof mealItems.$inferSelect;
