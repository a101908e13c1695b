import { mealItemInputSchema } from '../meals/meals.dto.js';
import type { MealLogRow } from '../meals/meals.table.js';
import type { LocalDate } from '../time/local-date.js';
import { iterateBatches } from './iterate-batches.js';
import { createEnergyParser } from './reader/parse-quantity.js';
import type { TimedRow } from './resolve-row-times.js';
import type { SkippedRows } from './skipped-rows.js';

export type IntakeDay = Pick<MealLogRow, 'totalKcal' | 'eatenAt' | 'timeZone' | 'localDate'>;

interface DaySum {
  firstRow: TimedRow;
  summedKcal: number;
  /** From a total row, which replaces the sum of the day's other rows. */
  statedKcal?: number;
}

function isValidKcal(kcal: number): boolean {
  return mealItemInputSchema.shape.kcal.safeParse(kcal).success;
}

/** Sums the energy of rows by day, except on loggedDates, where it would be counted twice. */
export async function selectNewIntakeDays(
  rows: TimedRow[],
  loggedDates: ReadonlySet<LocalDate>,
  skippedRows: SkippedRows,
): Promise<IntakeDay[]> {
  const parseEnergy = createEnergyParser(rows.flatMap(({ energy }) => energy?.numberText ?? []));
  const daySums = new Map<LocalDate, DaySum>();
  for await (const batch of iterateBatches(rows)) {
    for (const row of batch) {
      if (!row.energy) continue;
      const kcal = parseEnergy(row.energy.numberText) * row.energy.kcalPerUnit;
      if (!isValidKcal(kcal)) {
        skippedRows.add(row.line, Number.isNaN(kcal) ? 'invalid_value' : 'energy_out_of_range');
      } else if (loggedDates.has(row.localDate)) {
        skippedRows.add(row.line, 'day_has_meals');
      } else {
        const daySum = daySums.get(row.localDate) ?? { firstRow: row, summedKcal: 0 };
        if (row.energy.isDayTotal) daySum.statedKcal ??= kcal;
        else daySum.summedKcal += kcal;
        daySums.set(row.localDate, daySum);
      }
    }
  }

  const days: IntakeDay[] = [];
  for (const { firstRow, summedKcal, statedKcal } of daySums.values()) {
    const { line, instant, timeZone, localDate } = firstRow;
    const totalKcal = Number((statedKcal ?? summedKcal).toFixed(1));
    if (isValidKcal(totalKcal)) days.push({ totalKcal, eatenAt: instant, timeZone, localDate });
    else skippedRows.add(line, 'energy_out_of_range');
  }
  return days;
}
