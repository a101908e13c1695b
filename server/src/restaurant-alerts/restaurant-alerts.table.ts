import { index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../users/users.table.js';

export const restaurantAlerts = pgTable(
  'restaurant_alerts',
  {
    id: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    placeId: text().notNull(),
    chainId: text(),
    firedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('restaurant_alerts_fired_at_idx').on(table.userId, table.firedAt, table.id),
  ],
);

export type RestaurantAlertRow = typeof restaurantAlerts.$inferSelect;
