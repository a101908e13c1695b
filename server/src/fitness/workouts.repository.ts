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
    await this.database.client
      .insert(workouts)
      .values(rows)
      .onConflictDoUpdate({
        target: [workouts.userId, workouts.externalId],
        set: {
          type: sql`excluded.type`,
          displayName: sql`excluded.display_name`,
          category: sql`excluded.category`,
          start: sql`excluded.start`,
          timeZone: sql`case when ${hasSameStart} then ${workouts.timeZone} else excluded.time_zone end`,
          localDate: sql`case when ${hasSameStart} then ${workouts.localDate} else excluded.local_date end`,
          durationMin: sql`excluded.duration_min`,
          kcal: sql`excluded.kcal`,
        },
      });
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
