import { sql } from 'drizzle-orm';
import {
  date,
  index,
  numeric,
  pgEnum,
  pgTable,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../users/users.table.js';

export const goalTypeEnum = pgEnum('goal_type', ['lose', 'gain', 'maintain']);
export const goalStatusEnum = pgEnum('goal_status', ['active', 'reached', 'abandoned']);

export const goals = pgTable(
  'goals',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: goalTypeEnum().notNull(),
    startWeightKg: numeric({ precision: 6, scale: 3, mode: 'number' }).notNull(),
    targetWeightKg: numeric({ precision: 6, scale: 3, mode: 'number' }).notNull(),
    targetDate: date(),
    status: goalStatusEnum().notNull().default('active'),
    reachedDate: date(),
    celebratedAt: timestamp({ withTimezone: true }),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    /** Null for the member's current goal, which stays current after it is reached. */
    replacedAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    index('goals_user_idx').on(table.userId),
    uniqueIndex('goals_current_key')
      .on(table.userId)
      .where(sql`${table.replacedAt} IS NULL`),
  ],
);

export type GoalRow = typeof goals.$inferSelect;
export type NewGoalRow = typeof goals.$inferInsert;
