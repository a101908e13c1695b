import {
  and,
  avg,
  between,
  count,
  eq,
  gte,
  isNull,
  lte,
  max,
  type SQL,
  sql,
  type SQLWrapper,
  sum,
} from 'drizzle-orm';
import { createPlaceholders, definePreparedQuery } from '../database/prepared-query.js';
import { dayOverrides } from '../days/days.table.js';
import { mealItems, mealLogs } from '../meals/meals.table.js';
import type { LocalDate } from '../time/local-date.js';
import { weighIns } from '../weigh-ins/weigh-ins.table.js';

const { userId, fromDate, toDate, dayCount } = createPlaceholders(
  'userId',
  'fromDate',
  'toDate',
  'dayCount',
);

/** Has the placeholder userId. */
export const isAcceptedWeighIn = and(
  eq(weighIns.userId, userId),
  sql`${weighIns.status} = 'accepted'`,
  isNull(weighIns.deletedAt),
);

function sumNutrient(column: SQLWrapper): SQL<number> {
  return sql`round(coalesce(sum(${column}), 0)::numeric, 1)`.mapWith(Number);
}

export const listTwoWeighInsQuery = definePreparedQuery('list_two_weigh_ins', (client) =>
  client.select({ id: weighIns.id }).from(weighIns).where(isAcceptedWeighIn).limit(2),
);

/** Starts dayCount days before the last weigh-in up to fromDate, and ends on toDate. */
export const listWeightsQuery = definePreparedQuery('list_daily_weights', (client) => {
  const anchorDate = client
    .select({ date: max(weighIns.localDate) })
    .from(weighIns)
    .where(and(isAcceptedWeighIn, lte(weighIns.localDate, fromDate)));
  return client
    .select({ date: weighIns.localDate, weightKg: avg(weighIns.weightKg).mapWith(Number) })
    .from(weighIns)
    .where(
      and(
        isAcceptedWeighIn,
        gte(weighIns.localDate, sql`coalesce(${anchorDate} - ${dayCount}::integer, '-infinity')`),
        lte(weighIns.localDate, toDate),
      ),
    )
    .groupBy(weighIns.localDate);
});

export const listNutritionQuery = definePreparedQuery('list_daily_nutrition', (client) => {
  const meals = client
    .select({ id: mealLogs.id, date: mealLogs.localDate, kcal: mealLogs.totalKcal })
    .from(mealLogs)
    .where(
      and(
        eq(mealLogs.userId, userId),
        sql`${mealLogs.status} = 'saved'`,
        isNull(mealLogs.deletedAt),
        between(mealLogs.localDate, fromDate, toDate),
      ),
    )
    .as('meals');
  const overrides = client
    .select()
    .from(dayOverrides)
    .where(and(eq(dayOverrides.userId, userId), between(dayOverrides.localDate, fromDate, toDate)))
    .as('overrides');
  // A lateral aggregate reads each meal's items by index. Before a table has statistics, a plain
  // join can take quadratic time.
  const mealMacros = client
    .select({
      proteinG: sum(mealItems.proteinG).as('protein_g'),
      carbsG: sum(mealItems.carbsG).as('carbs_g'),
      fatG: sum(mealItems.fatG).as('fat_g'),
    })
    .from(mealItems)
    .where(and(eq(mealItems.userId, userId), eq(mealItems.mealLogId, meals.id)))
    .as('meal_macros');
  const date = sql<LocalDate>`coalesce(${meals.date}, ${overrides.localDate})`;
  return client
    .select({
      date,
      mealCount: count(meals.id),
      kcal: sumNutrient(meals.kcal),
      proteinG: sumNutrient(mealMacros.proteinG),
      carbsG: sumNutrient(mealMacros.carbsG),
      fatG: sumNutrient(mealMacros.fatG),
      completenessOverride: overrides.isComplete,
    })
    .from(meals)
    .crossJoinLateral(mealMacros)
    .fullJoin(overrides, eq(overrides.localDate, meals.date))
    .groupBy(date, overrides.isComplete)
    .orderBy(date);
});
