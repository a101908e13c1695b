import {
  date,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../../users/users.table.js';
import type { ForecastPoint } from '../forecast.dto.js';

/** The first forecast of each local day. Rows are never updated. */
export const forecastSnapshots = pgTable(
  'forecast_snapshots',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    localDate: date().notNull(),
    computedAt: timestamp({ withTimezone: true }).notNull(),
    tdeeKcal: integer().notNull(),
    trendKg: doublePrecision().notNull(),
    trendKgPerWeek: doublePrecision().notNull(),
    goalDate: date(),
    successProbability: doublePrecision().notNull(),
    adherence: doublePrecision().notNull(),
    /** The predictions for 7, 28 and 84 days after localDate. */
    points: jsonb().$type<ForecastPoint[]>().notNull(),
  },
  (table) => [uniqueIndex('forecast_snapshots_date_key').on(table.userId, table.localDate)],
);

export type SnapshotRow = typeof forecastSnapshots.$inferSelect;
export type NewSnapshotRow = typeof forecastSnapshots.$inferInsert;
