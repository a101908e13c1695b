import { date, integer, numeric, pgTable, primaryKey, smallint, uuid } from 'drizzle-orm/pg-core';
import { users } from '../users/users.table.js';

/** A row applies from effectiveDate until the next row, so a past day keeps its own target. */
export const intakeTargets = pgTable(
  'intake_targets',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    effectiveDate: date().notNull(),
    /** The goal for which kcal was computed. */
    goalId: uuid().notNull(),
    goalWeightKg: numeric({ precision: 6, scale: 3, mode: 'number' }).notNull(),
    kcal: integer().notNull(),
    floorKcal: integer().notNull(),
    allowanceKcal: integer().notNull(),
    allowanceWeekdays: smallint().array().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.effectiveDate] })],
);

export type IntakeTargetRow = typeof intakeTargets.$inferSelect;
