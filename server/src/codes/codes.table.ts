import { integer, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

/** At most one live code for each purpose and destination. Neither code nor address is readable. */
export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    purpose: text().notNull(),
    destinationHash: text().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.purpose, table.destinationHash] })],
);

export type OneTimeCodeRow = typeof oneTimeCodes.$inferSelect;
