import {
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../users/users.table.js';
import type { SourceIcon } from './source-apps.js';
import type { WorkoutCategory } from './workout-names.js';

/** Holds every app's copy of a workout, so that deleting one copy reveals the other. */
export const workouts = pgTable(
  'workouts',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    externalId: text().notNull(),
    sourceApp: text().notNull(),
    sourceIcon: text().$type<SourceIcon>().notNull(),
    type: text().notNull(),
    displayName: text().notNull(),
    category: text().$type<WorkoutCategory>().notNull(),
    start: timestamp({ withTimezone: true }).notNull(),
    timeZone: text().notNull(),
    localDate: date().notNull(),
    durationMin: doublePrecision().notNull(),
    kcal: doublePrecision(),
  },
  (table) => [
    // externalId leads, so that the planner never uses this index to scan a member's workouts.
    uniqueIndex('workouts_external_id_key').on(table.externalId, table.userId),
    index('workouts_start_idx').on(table.userId, table.start, table.id),
  ],
);

export const dailySteps = pgTable(
  'daily_steps',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    date: date().notNull(),
    count: integer().notNull(),
    sourceApp: text().notNull(),
    sourceIcon: text().$type<SourceIcon>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date] })],
);

export type WorkoutRow = typeof workouts.$inferSelect;
export type NewWorkoutRow = typeof workouts.$inferInsert;
export type DailyStepsRow = typeof dailySteps.$inferSelect;
