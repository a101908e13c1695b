import { Injectable } from '@nestjs/common';
import { and, between, eq, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import type { LocalDate } from '../time/local-date.js';
import { dailySteps, type DailyStepsRow } from './fitness.table.js';

@Injectable()
export class StepsRepository {
  constructor(private readonly database: Database) {}

  /** A day's count is the platform's total, so it replaces the stored one. */
  async upsertSteps(rows: DailyStepsRow[]): Promise<void> {
    if (rows.length === 0) return;
    await this.database.client.execute(sql`
      insert into ${dailySteps} (user_id, date, count, source_app, source_icon)
      select * from json_to_recordset(${JSON.stringify(rows)}) as batch(
        "userId" uuid, date date, count integer, "sourceApp" text, "sourceIcon" text
      )
      on conflict (user_id, date) do update set
        count = excluded.count,
        source_app = excluded.source_app,
        source_icon = excluded.source_icon`);
  }

  listSteps(userId: string, fromDate: LocalDate, toDate: LocalDate): Promise<DailyStepsRow[]> {
    return this.database.client
      .select()
      .from(dailySteps)
      .where(and(eq(dailySteps.userId, userId), between(dailySteps.date, fromDate, toDate)))
      .orderBy(dailySteps.date);
  }
}
