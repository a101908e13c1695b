import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { readDataDirectory } from '../data-files.js';
import type { Food, Nutrients, Portion } from './food.js';

/** Above every SR28 food, and level with the foods that FNDDS reports most often. */
const EVERYDAY_POPULARITY = 0.95;

const rowSchema = z.object({
  name: z.string().min(1),
  aliases: z.string(),
  sr28_id: z.string(),
  kcal: z.coerce.number(),
  protein_g: z.coerce.number(),
  carbs_g: z.coerce.number(),
  fat_g: z.coerce.number(),
  portions: z.string(),
  ingredients: z.string(),
});
type Row = z.infer<typeof rowSchema>;

/** Parses "slice=28" or "3 slice=84". */
function parsePortion(text: string): { portion: Portion; quantity: number } {
  const [, count = '1', label, grams] = /^(?:([\d.]+) )?(.+)=([\d.]+)$/.exec(text) ?? [];
  if (!label) throw new Error(`Portion "${text}" must have the form "[count ]label=grams"`);
  return { portion: { label, grams: Number(grams) / Number(count) }, quantity: Number(count) };
}

function resolveNutrients(row: Row, sr28Foods: Map<string, Food>): Nutrients {
  if (!row.sr28_id) {
    return { kcal: row.kcal, proteinG: row.protein_g, carbsG: row.carbs_g, fatG: row.fat_g };
  }
  const sr28Food = sr28Foods.get(row.sr28_id);
  if (!sr28Food) throw new Error(`sr28_id ${row.sr28_id} of "${row.name}" is not in SR28`);
  return sr28Food.nutrients;
}

function toFood(row: Row, sr28Foods: Map<string, Food>): Food {
  const [usualText = '', ...otherTexts] = row.portions.split(';');
  const usual = parsePortion(usualText);
  const aliases = [row.name, ...row.aliases.split(';').filter(Boolean)];
  // "Broccoli" has the nutrients of cooked broccoli, so it also explains "cooked".
  const isCooked = sr28Foods.get(row.sr28_id)?.name.includes(', cooked');
  return {
    id: `everyday:${row.name}`,
    source: 'everyday',
    name: row.name,
    aliases,
    keywords: [...aliases, row.ingredients, isCooked ? 'cooked' : ''].join(';'),
    ingredients: row.ingredients,
    popularity: EVERYDAY_POPULARITY,
    nutrients: resolveNutrients(row, sr28Foods),
    usualPortion: usual.portion,
    usualQuantity: usual.quantity,
    portions: [usual.portion, ...otherTexts.map((text) => parsePortion(text).portion)],
  };
}

/** Reads the model-labelled tables in data/foods/. */
export function readEverydayFoods(sr28Foods: Map<string, Food>): Food[] {
  return readDataDirectory('foods')
    .flatMap((content) => z.array(rowSchema).parse(parse(content, { columns: true })))
    .map((row) => toFood(row, sr28Foods));
}
