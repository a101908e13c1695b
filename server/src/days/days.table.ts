import { boolean, date, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { users } from '../users/users.table.js';

/** A member's own statement of whether a day's meals are fully logged. */
export const dayOverrides = pgTable(
  'day_overrides',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    localDate: date().notNull(),
    isComplete: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.localDate] })],
);
