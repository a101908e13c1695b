import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Database } from '../database/database.js';
import type { LocalDate } from '../time/local-date.js';
import { dayOverrides } from './days.table.js';

@Injectable()
export class DaysRepository {
  constructor(private readonly database: Database) {}

  async upsertOverride(userId: string, localDate: LocalDate, isComplete: boolean): Promise<void> {
    await this.database.client
      .insert(dayOverrides)
      .values({ userId, localDate, isComplete })
      .onConflictDoUpdate({
        target: [dayOverrides.userId, dayOverrides.localDate],
        set: { isComplete },
      });
  }

  async deleteOverride(userId: string, localDate: LocalDate): Promise<void> {
    await this.database.client
      .delete(dayOverrides)
      .where(and(eq(dayOverrides.userId, userId), eq(dayOverrides.localDate, localDate)));
  }
}
