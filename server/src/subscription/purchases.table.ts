import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../users/users.table.js';

/** A store subscription. It stays with the first account that redeems it, also after it lapses. */
export const purchases = pgTable(
  'purchases',
  {
    transactionId: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Verified again at expiresAt, to detect a renewal. */
    receipt: text().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    isActive: boolean().notNull(),
  },
  (table) => [
    index('purchases_user_idx').on(table.userId),
    index('purchases_expiry_idx')
      .on(table.expiresAt)
      .where(sql`${table.isActive}`),
  ],
);

export type PurchaseRow = typeof purchases.$inferSelect;
