import { json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../users/users.table.js';

/** Results derived from a member's logs. Any row can be deleted: the next read recomputes it. */
export const cachedResults = pgTable(
  'cached_results',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text({ enum: ['home', 'forecast_detail'] }).notNull(),
    /** Identifies everything from which result was computed. */
    version: text().notNull(),
    result: json().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.name] })],
);

export type CacheKey = Omit<typeof cachedResults.$inferSelect, 'result'>;
