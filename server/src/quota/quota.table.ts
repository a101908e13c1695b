import { date, integer, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../users/users.table.js';

export const quotas = pgTable(
  'quotas',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    weekStart: date().notNull(),
    used: integer().notNull(),
    chargedLogIds: uuid().array().notNull().default([]),
    /** Fixed by the week's first log, so that a later change of time zone cannot move it. */
    resetsAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.weekStart] })],
);

export type QuotaWeek = Omit<typeof quotas.$inferSelect, 'userId'>;
