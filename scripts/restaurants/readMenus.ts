import { join } from 'node:path';
import { z } from 'zod';
import type { MenuCategory } from '@/services/restaurants/restaurants.types';
import {
  allowEmpty,
  createChainIdSchema,
  createDecimalSchema,
  createTextSchema,
  createUniqueIdSchema,
  kcalSchema,
} from './fieldSchemas';
import { readCsv } from './readCsv';

/** Categories that follow the main dishes, in display order. Any other is a main dish. */
const SECONDARY_CATEGORIES = [
  /breakfast/i,
  /salad/i,
  /soup/i,
  /appetizer|side|potato/i,
  /baked/i,
  /dessert/i,
  /beverage|drink/i,
  /topping|ingredient|extra|sauce/i,
];

export interface ChainMenu {
  id: string;
  name: string;
  categories: MenuCategory[];
}

const macroSchema = allowEmpty(createDecimalSchema(0, 999));
// The text limits are those of a meal item in the API.
const itemRowSchema = z.object({
  chain_id: z.string(),
  category: createTextSchema(100),
  name: createTextSchema(200),
  serving: allowEmpty(createTextSchema(100)),
  kcal: kcalSchema,
  protein_g: macroSchema,
  carbs_g: macroSchema,
  fat_g: macroSchema,
  year: createDecimalSchema(1990, 2200).pipe(z.int()),
});
type ItemRow = z.infer<typeof itemRowSchema>;

function getCategoryRank(name: string): number {
  return SECONDARY_CATEGORIES.findIndex((pattern) => pattern.test(name));
}

function groupByCategory(rows: ItemRow[]): MenuCategory[] {
  return [...new Set(rows.map((row) => row.category))]
    .sort(
      (left, right) =>
        getCategoryRank(left) - getCategoryRank(right) || left.localeCompare(right, 'en'),
    )
    .map((category) => ({
      name: category,
      items: rows
        .filter((row) => row.category === category)
        .map((row) => ({
          name: row.name,
          serving: row.serving,
          kcal: row.kcal,
          proteinG: row.protein_g,
          carbsG: row.carbs_g,
          fatG: row.fat_g,
        })),
    }));
}

/** Reads chains.csv and menu_items.csv from directory. menus is sorted by chain name. */
export function readMenus(directory: string): { menus: ChainMenu[]; years: number[] } {
  const chainRows = readCsv(
    join(directory, 'chains.csv'),
    z.object({ chain_id: createUniqueIdSchema().toLowerCase(), name: createTextSchema(100) }),
  );
  const itemRows = readCsv(
    join(directory, 'menu_items.csv'),
    itemRowSchema.extend({ chain_id: createChainIdSchema(chainRows.map((row) => row.chain_id)) }),
  );
  const menus = chainRows.map(({ chain_id: id, name }) => ({
    id,
    name,
    categories: groupByCategory(itemRows.filter((row) => row.chain_id === id)),
  }));
  return {
    menus: menus.sort((left, right) => left.name.localeCompare(right.name, 'en')),
    years: [...new Set(itemRows.map((row) => row.year))].sort((left, right) => left - right),
  };
}
