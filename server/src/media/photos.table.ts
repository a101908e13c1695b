import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../users/users.table.js';

export const photos = pgTable(
  'photos',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    photoUrl: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    /** After this instant the photo is deleted, unless a meal uses it. */
    expiresAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.photoUrl] }),
    index('photos_expires_at_idx')
      .on(table.expiresAt)
      .where(sql`${table.expiresAt} is not null`),
  ],
);

export type PhotoRow = typeof photos.$inferSelect;
