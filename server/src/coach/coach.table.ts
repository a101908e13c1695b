import {
  boolean,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../users/users.table.js';

export const coachRoleEnum = pgEnum('coach_role', ['user', 'assistant']);

export const coachMessages = pgTable(
  'coach_messages',
  {
    id: uuid().notNull().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The id of the member's message, on that message and on its answer. */
    exchangeId: uuid().notNull(),
    role: coachRoleEnum().notNull(),
    text: text().notNull(),
    /** The meal that an answer drafted. */
    mealId: uuid(),
    /** Only exchanges that the model answered are sent to it as history. */
    isModelExchange: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('coach_messages_created_at_idx').on(table.userId, table.createdAt, table.id),
    uniqueIndex('coach_messages_exchange_key').on(table.userId, table.exchangeId, table.role),
  ],
);

export type CoachMessageRow = typeof coachMessages.$inferSelect;
export type NewCoachMessageRow = typeof coachMessages.$inferInsert;
