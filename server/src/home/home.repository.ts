import { Injectable } from '@nestjs/common';
import { and, count, desc, eq, isNull, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { definePreparedQuery } from '../database/prepared-query.js';
import { requireRow } from '../database/require-row.js';
import { isAcceptedWeighIn } from '../forecast/daily-logs.queries.js';
import { type MealLogRow, mealLogs } from '../meals/meals.table.js';
import { type WeighInRow, weighIns } from '../weigh-ins/weigh-ins.table.js';

const MAX_DRAFT_COUNT = 10;

const findLatestWeighInQuery = definePreparedQuery('find_latest_weigh_in', (client) =>
  client
    .select()
    .from(weighIns)
    .where(isAcceptedWeighIn)
    .orderBy(desc(weighIns.takenAt), desc(weighIns.id))
    .limit(1),
);

// A reusable plan can use a partial index only when the status is a literal, not a parameter.
const countPendingQuery = definePreparedQuery('count_pending_weigh_ins', (client) =>
  client
    .select({ pendingCount: count() })
    .from(weighIns)
    .where(
      and(
        eq(weighIns.userId, sql.placeholder('userId')),
        sql`${weighIns.status} = 'pending_review'`,
        isNull(weighIns.deletedAt),
      ),
    ),
);

const listDraftsQuery = definePreparedQuery('list_draft_meals', (client) =>
  client
    .select()
    .from(mealLogs)
    .where(
      and(
        eq(mealLogs.userId, sql.placeholder('userId')),
        sql`${mealLogs.status} = 'draft'`,
        isNull(mealLogs.deletedAt),
      ),
    )
    .orderBy(desc(mealLogs.eatenAt), desc(mealLogs.id))
    .limit(MAX_DRAFT_COUNT),
);

@Injectable()
export class HomeRepository {
  constructor(private readonly database: Database) {}

  async findLatestWeighIn(userId: string): Promise<WeighInRow | undefined> {
    const [weighIn] = await findLatestWeighInQuery(this.database, { userId });
    return weighIn;
  }

  async countPendingWeighIns(userId: string): Promise<number> {
    return requireRow(await countPendingQuery(this.database, { userId })).pendingCount;
  }

  listDraftMeals(userId: string): Promise<MealLogRow[]> {
    return listDraftsQuery(this.database, { userId });
  }
}
