import { posix } from 'node:path';
import { TZDate } from '@date-fns/tz';
import { stringify } from 'csv-stringify/sync';
import type { MealItemRow, MealLogRow } from '../meals/meals.table.js';
import type { WeighInRow } from '../weigh-ins/weigh-ins.table.js';

type CsvRow = (string | number | null | undefined)[];

const TIME_HEADERS = ['Date', 'Time', 'Time zone'];
const WEIGH_IN_HEADERS = [...TIME_HEADERS, 'Weight (kg)', 'Source', 'Status'];
const ITEM_HEADERS = ['Item', 'Quantity', 'Portion', 'Grams'];
const NUTRIENT_HEADERS = ['Calories (kcal)', 'Protein (g)', 'Carbs (g)', 'Fat (g)'];
const MEAL_HEADERS = ['Method', 'Status', 'Description', 'Photo', 'Meal id'];

/** escape_formulas prefixes text such as =1+1 with an apostrophe, so spreadsheets do not run it. */
function serializeRows(rows: CsvRow[]): string {
  return stringify(rows, { escape_formulas: true, quoted_match: /[;\t\r]/ });
}

/** Excel reads a file as UTF-8 only if it has a byte order mark. */
function serializeHeaders(headers: string[]): string {
  return stringify([headers], { bom: true });
}

/** The time includes its UTC offset, which distinguishes the hour that repeats in autumn. */
function toTimeCells(instant: Date, timeZone: string): CsvRow {
  return [...new TZDate(instant, timeZone).toISOString().split('T'), timeZone];
}

function toMealRow(meal: MealLogRow, item?: MealItemRow): CsvRow {
  const itemCells = [item?.name, item?.quantity, item?.portion, item?.grams];
  const nutrientCells = [item?.kcal, item?.proteinG, item?.carbsG, item?.fatG];
  const photoPath = meal.photoUrl && toPhotoPath(meal.photoUrl);
  return [...itemCells, ...nutrientCells, meal.method, meal.status, meal.text, photoPath, meal.id];
}

export function toPhotoPath(photoUrl: string): string {
  return `photos/${posix.basename(photoUrl)}.jpg`;
}

export async function* serializeWeighIns(
  pages: AsyncIterable<WeighInRow[]>,
): AsyncGenerator<string> {
  yield serializeHeaders(WEIGH_IN_HEADERS);
  for await (const page of pages) {
    yield serializeRows(
      page.map((row) => [
        ...toTimeCells(row.takenAt, row.timeZone),
        row.weightKg,
        row.source,
        row.status,
      ]),
    );
  }
}

/** Yields a row for each item, and one row for a meal without items. */
export async function* serializeMeals(
  pages: AsyncIterable<MealLogRow[]>,
  listItems: (mealLogIds: string[]) => Promise<MealItemRow[]>,
): AsyncGenerator<string> {
  yield serializeHeaders([...TIME_HEADERS, ...ITEM_HEADERS, ...NUTRIENT_HEADERS, ...MEAL_HEADERS]);
  for await (const meals of pages) {
    const itemsByMealId = new Map(meals.map((meal) => [meal.id, new Array<MealItemRow>()]));
    for (const item of await listItems([...itemsByMealId.keys()])) {
      itemsByMealId.get(item.mealLogId)?.push(item);
    }
    yield serializeRows(
      meals.flatMap((meal) => {
        const timeCells = toTimeCells(meal.eatenAt, meal.timeZone);
        const items = itemsByMealId.get(meal.id) ?? [];
        const rows =
          items.length > 0 ? items.map((item) => toMealRow(meal, item)) : [toMealRow(meal)];
        return rows.map((row) => [...timeCells, ...row]);
      }),
    );
  }
}
