import { sql } from 'drizzle-orm';
import {
  date,
  index,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../users/users.table.js';

export const weighInSourceEnum = pgEnum('weigh_in_source', [
  'manual',
  'health',
  'checkin',
  'import',
]);
export const weighInStatusEnum = pgEnum('weigh_in_status', [
  'accepted',
  'pending_review',
  'ignored',
]);

export const weighIns = pgTable(
  'weigh_ins',
  {
    id: uuid().notNull().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    weightKg: numeric({ precision: 6, scale: 3, mode: 'number' }).notNull(),
    takenAt: timestamp({ withTimezone: true }).notNull(),
    timeZone: text().notNull(),
    localDate: date().notNull(),
    source: weighInSourceEnum().notNull(),
    status: weighInStatusEnum().notNull().default('accepted'),
    externalId: text(),
    /** The readable name of the health app that recorded it. */
    sourceApp: text(),
    /** Set when the member changes it, after which a health sync leaves it alone. */
    editedAt: timestamp({ withTimezone: true }),
    /** A deleted row remains as a tombstone, so that a repeated write cannot restore it. */
    deletedAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    // Clients choose ids, so an id is unique only within its member's rows.
    primaryKey({ columns: [table.userId, table.id] }),
    index('weigh_ins_taken_at_idx').on(table.userId, table.takenAt, table.id),
    index('weigh_ins_local_date_idx').on(table.userId, table.localDate),
    index('weigh_ins_pending_idx')
      .on(table.userId)
      .where(sql`${table.status} = 'pending_review'`),
    uniqueIndex('weigh_ins_external_id_key').on(table.userId, table.externalId),
  ],
);

export type WeighInRow = typeof weighIns.$inferSelect;
export type NewWeighInRow = typeof weighIns.$inferInsert;
