import { integer, jsonb, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { MealItemInput } from '../meals/meals.dto.js';
import { users } from '../users/users.table.js';
import type { Nutrients, Portion } from './catalog/food.js';

export const foodCorrections = pgTable(
  'food_corrections',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The food terms of phrase, without its amount. */
    foodKey: text().notNull(),
    phrase: text().notNull(),
    item: jsonb().$type<MealItemInput>().notNull(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.foodKey] })],
);

export const fnddsFoods = pgTable('fndds_foods', {
  foodCode: integer().primaryKey(),
  /** Equal in all rows. A process rebuilds its catalog when the value changes. */
  importId: uuid().notNull(),
  description: text().notNull(),
  additionalDescription: text().notNull(),
  reportCount: integer().notNull(),
  nutrients: jsonb().$type<Nutrients>().notNull(),
  portions: jsonb().$type<Portion[]>().notNull(),
});

export type FoodCorrectionRow = typeof foodCorrections.$inferSelect;
export type FnddsRecord = Omit<typeof fnddsFoods.$inferSelect, 'importId'>;
