import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  integer,
  numeric,
  pgEnum,
  pgTable,
  smallint,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts } from '../auth/auth.table.js';

export const sexEnum = pgEnum('sex', ['f', 'm', 'other']);
export const weightUnitEnum = pgEnum('weight_unit', ['kg', 'lb']);
export const activityEnum = pgEnum('activity', ['low', 'moderate', 'high']);
export const planEnum = pgEnum('plan', ['free', 'pro']);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    authId: uuid()
      .notNull()
      .unique('users_auth_id_key')
      .references(() => accounts.id, { onDelete: 'cascade' }),
    username: text().notNull(),
    sex: sexEnum().notNull(),
    birthDate: date().notNull(),
    heightCm: numeric({ precision: 5, scale: 2, mode: 'number' }).notNull(),
    unit: weightUnitEnum().notNull(),
    activity: activityEnum().notNull(),
    plan: planEnum().notNull().default('free'),
    timeZone: text().notNull(),
    /** Added to the daily target on each of allowanceWeekdays, and taken from the other days. */
    allowanceKcal: integer().notNull().default(0),
    allowanceWeekdays: smallint().array().notNull().default([6, 7]),
    hasModelConsent: boolean().notNull().default(false),
    /**
     * Changes whenever an input of the forecast changes. Triggers increment it for weigh_ins,
     * meal_logs, day_overrides and goals: see migrations/0001_input_version_triggers.sql.
     */
    inputVersion: integer().notNull().default(0),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [uniqueIndex('users_username_key').on(sql`lower(${table.username})`)],
);

export type UserRow = typeof users.$inferSelect;
export type NewUserRow = typeof users.$inferInsert;
