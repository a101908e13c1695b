import { Injectable } from '@nestjs/common';
import { and, between, count, desc, eq, inArray, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { isBeforeCursor } from '../database/is-before-cursor.js';
import { requireRow } from '../database/require-row.js';
import type { PageQuery } from '../http/pagination.js';
import type { LocalDate } from '../time/local-date.js';
import { type NewWorkoutRow, type WorkoutRow, workouts } from './fitness.table.js';
import { isPreferredCopy } from './is-preferred-copy.js';

interface WorkoutTotals {
  workoutCount: number;
  workoutDurationMin: number;
}

@Injectable()
export class WorkoutsRepository {
  constructor(private readonly database: Database) {}

  /** A workout keeps its zone and date unless its start changes, so travel relabels nothing. */
  async upsertWorkouts(rows: NewWorkoutRow[]): Promise<void> {
    if (rows.length === 0) return;
    const hasSameStart = sql`${workouts.start} = excluded.start`;
    await this.database.client.execute(sql`
      insert into ${workouts} (
        user_id, external_id, source_app, source_icon, type, display_name, category,
        start, time_zone, local_date, duration_min, kcal
      )
      select * from json_to_recordset(${JSON.stringify(rows)}) as batch(
        "userId" uuid, "externalId" text, "sourceApp" text, "sourceIcon" text,
        type text, "displayName" text, category text,
        start timestamptz, "timeZone" text, "localDate" date, "durationMin" float8, kcal float8
      )
      on conflict (user_id, external_id) do update set
        type = excluded.type,
        display_name = excluded.display_name,
        category = excluded.category,
        start = excluded.start,
        time_zone = case when ${hasSameStart} then workouts.time_zone else excluded.time_zone end,
        local_date = case when ${hasSameStart} then workouts.local_date else excluded.local_date end,
        duration_min = excluded.duration_min,
        kcal = excluded.kcal`);
  }

  async deleteWorkouts(userId: string, externalIds: string[]): Promise<void> {
    if (externalIds.length === 0) return;
    await this.database.client
      .delete(workouts)
      .where(and(eq(workouts.userId, userId), inArray(workouts.externalId, externalIds)));
  }

  listWorkouts(userId: string, { cursor, limit }: PageQuery): Promise<WorkoutRow[]> {
    const isInPage = isBeforeCursor(workouts.start, workouts.id, cursor);
    return this.database.client
      .select()
      .from(workouts)
      .where(and(eq(workouts.userId, userId), isInPage, isPreferredCopy))
      .orderBy(desc(workouts.start), desc(workouts.id))
      .limit(limit + 1);
  }

  sumWorkouts(userId: string, fromDate: LocalDate, toDate: LocalDate): Promise<WorkoutTotals> {
    const isInRange = between(workouts.localDate, fromDate, toDate);
    return this.database.client
      .select({
        workoutCount: count(),
        workoutDurationMin: sql<number>`coalesce(sum(${workouts.durationMin}), 0)`,
      })
      .from(workouts)
      .where(and(eq(workouts.userId, userId), isInRange, isPreferredCopy))
      .then(requireRow);
  }
}
