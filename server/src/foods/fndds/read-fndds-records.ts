import { z } from 'zod';
import type { Portion } from '../catalog/food.js';
import { parseUsdaPortion } from '../catalog/usda-descriptions.js';
import type { FnddsRecord } from '../foods.table.js';
import { readWorkbook, WorkbookError } from './read-workbook.js';

const USUAL_PORTION_DESCRIPTION = 'Quantity not specified';
/** Measures that survey coders use and members do not. */
const SURVEY_MEASURE = /(cubic|surface|linear) inch|(?<!packet, dry, )yield|not eaten|with ice/i;

/** Spreadsheets also store numbers as text. An empty cell is an error, not 0. */
const numberSchema = z.union([z.number(), z.string()]).transform(Number).pipe(z.number().min(0));

const nutrientRowSchema = z.object({
  'Food code': numberSchema,
  'Main food description': z.string(),
  'Energy (kcal)': numberSchema,
  'Protein (g)': numberSchema,
  'Carbohydrate (g)': numberSchema,
  'Total Fat (g)': numberSchema,
});
const descriptionRowSchema = z.object({
  'Food code': numberSchema,
  'Additional food description': z.coerce.string().nullish(),
});
const portionRowSchema = z.object({
  'Food code': numberSchema,
  'Portion description': z.string(),
  'Portion weight (g)': numberSchema,
});
const reportRowSchema = z.object({ food_code: numberSchema, reports_day1: numberSchema });

type PortionRow = z.infer<typeof portionRowSchema>;

/** Returns the portions of one food, the usual one first. */
function toPortions(rows: PortionRow[]): Portion[] {
  const portions = rows
    .filter((row) => !SURVEY_MEASURE.test(row['Portion description']))
    .flatMap(
      (row) => parseUsdaPortion(row['Portion description'], row['Portion weight (g)']) ?? [],
    );
  const usualRow = rows.find((row) => row['Portion description'] === USUAL_PORTION_DESCRIPTION);
  const grams = usualRow?.['Portion weight (g)'];
  if (!grams) return portions;
  const usualPortion = portions.find((portion) => portion.grams === grams) ?? {
    label: 'serving',
    grams,
  };
  return [...new Set([usualPortion, ...portions])];
}

/** Reads USDA's three "FNDDS At A Glance" workbooks and the WWEIA food category workbook. */
export async function readFnddsRecords(directory: string): Promise<FnddsRecord[]> {
  const nutrientRows = await readWorkbook(directory, 'FNDDS Nutrient Values', nutrientRowSchema);
  const descriptionRows = await readWorkbook(
    directory,
    'Foods and Beverages',
    descriptionRowSchema,
  );
  const portionRows = await readWorkbook(directory, 'Portions and Weights', portionRowSchema);
  const reportRows = await readWorkbook(directory, 'foodcat', reportRowSchema);
  if (nutrientRows.length === 0) throw new WorkbookError('The nutrient workbook has no foods');

  const descriptions = new Map(
    descriptionRows.map((row) => [row['Food code'], row['Additional food description']]),
  );
  const reportCounts = new Map(reportRows.map((row) => [row.food_code, row.reports_day1]));
  const portionRowsByCode = new Map<number, PortionRow[]>();
  for (const row of portionRows) {
    portionRowsByCode.set(row['Food code'], [
      ...(portionRowsByCode.get(row['Food code']) ?? []),
      row,
    ]);
  }

  return nutrientRows.map(({ 'Food code': foodCode, ...row }) => ({
    foodCode,
    description: row['Main food description'],
    additionalDescription: descriptions.get(foodCode) ?? '',
    reportCount: reportCounts.get(foodCode) ?? 0,
    nutrients: {
      kcal: row['Energy (kcal)'],
      proteinG: row['Protein (g)'],
      carbsG: row['Carbohydrate (g)'],
      fatG: row['Total Fat (g)'],
    },
    portions: toPortions(portionRowsByCode.get(foodCode) ?? []),
  }));
}
