import { sql } from 'drizzle-orm';
import {
  boolean,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../users/users.table.js';

export const checkInChannelEnum = pgEnum('check_in_channel', ['sms', 'call']);

export const checkInSchedules = pgTable(
  'check_in_schedules',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .unique('check_in_schedules_user_id_key')
      .references(() => users.id, { onDelete: 'cascade' }),
    channel: checkInChannelEnum().notNull(),
    phone: text().notNull(),
    /** Local times of day, as HH:mm, in ascending order. */
    times: text().array().notNull(),
    days: smallint().array().notNull(),
    active: boolean().notNull(),
    isVerified: boolean().notNull().default(false),
    lastSentAt: timestamp({ withTimezone: true }),
    /** No occurrence before this instant is sent. */
    effectiveFrom: timestamp({ withTimezone: true }).notNull(),
    nextDueAt: timestamp({ withTimezone: true }).notNull(),
    /** The member's zone when nextDueAt was computed. */
    timeZone: text().notNull(),
  },
  (table) => [
    // A reply identifies its member only by the sender's number.
    uniqueIndex('check_in_schedules_verified_phone_key')
      .on(table.phone)
      .where(sql`${table.isVerified}`),
  ],
);

/** Separate from the schedule, so that removing a number and adding it again keeps its opt-out. */
export const checkInOptOuts = pgTable(
  'check_in_opt_outs',
  {
    phone: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.phone, table.userId] })],
);

/** One row for each check-in. Inserting it claims the occurrence for one server process. */
export const checkIns = pgTable(
  'check_ins',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The scheduled local date and time; null for a test. */
    occurrenceKey: text(),
    asksForWeight: boolean().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [uniqueIndex('check_ins_occurrence_key').on(table.userId, table.occurrenceKey)],
);

/** One row for each SMS webhook event, by which a repeated delivery is recognized. */
export const checkInEvents = pgTable(
  'check_in_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    providerEventId: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The text of a reply, until it has been processed. */
    pendingText: text(),
    receivedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [uniqueIndex('check_in_events_provider_key').on(table.userId, table.providerEventId)],
);

export type CheckInScheduleRow = typeof checkInSchedules.$inferSelect;
export type NewCheckInScheduleRow = typeof checkInSchedules.$inferInsert;
export type CheckInRow = typeof checkIns.$inferSelect;
export type NewCheckInRow = typeof checkIns.$inferInsert;
export type CheckInEventRow = typeof checkInEvents.$inferSelect;
export type NewCheckInEventRow = typeof checkInEvents.$inferInsert;
