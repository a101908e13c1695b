import { readFileSync } from 'node:fs';
import { parse as parsePath } from 'node:path';
import { parse as parseCsv } from 'csv-parse/sync';
import { z } from 'zod';
import type { DailyIntake } from '../../src/forecast/engine/forecast-input.js';
import type { DatedWeight } from '../../src/forecast/engine/trend.js';

/** An empty cell is coerced to 0, which means that the day has no value. */
const amountSchema = z.coerce.number().nonnegative();
const rowsSchema = z.array(
  z.object({ date: z.iso.date(), weight_kg: amountSchema, intake_kcal: amountSchema.default(0) }),
);

export interface WeightLog {
  /** The file's name without its extension. */
  name: string;
  weighIns: DatedWeight[];
  intakes: DailyIntake[];
}

/** Reads a CSV file with the columns date, weight_kg and intake_kcal, into date order. */
export function readWeightLog(filePath: string): WeightLog {
  const records = parseCsv(readFileSync(filePath), {
    columns: true,
    bom: true,
    trim: true,
    skipEmptyLines: true,
  });
  const { data, error } = rowsSchema.safeParse(records);
  if (error) {
    const cell = z.core.toDotPath(error.issues[0]?.path ?? []);
    throw new Error(`${filePath}: expected date,weight_kg,intake_kcal; record ${cell} is invalid`);
  }
  const rows = data.sort((first, second) => first.date.localeCompare(second.date));
  return {
    name: parsePath(filePath).name,
    weighIns: rows
      .filter((row) => row.weight_kg > 0)
      .map((row) => ({ date: row.date, weightKg: row.weight_kg })),
    intakes: rows
      .filter((row) => row.intake_kcal > 0)
      .map((row) => ({
        date: row.date,
        kcal: row.intake_kcal,
        mealCount: 1,
        completenessOverride: null,
      })),
  };
}
