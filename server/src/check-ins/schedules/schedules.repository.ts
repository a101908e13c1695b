import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, gt, lte, ne, not, or, sql } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import { type UserRow, users } from '../../users/users.table.js';
import {
  checkInOptOuts,
  checkInSchedules,
  type NewCheckInScheduleRow,
} from '../check-ins.table.js';
import type { StoredSchedule } from './schedules.dto.js';

export interface Recipient {
  user: UserRow;
  schedule: StoredSchedule;
}

const isOptedOut = sql<boolean>`exists (select from ${checkInOptOuts} where ${eq(checkInOptOuts.phone, checkInSchedules.phone)})`;
const scheduleColumns = { ...getTableColumns(checkInSchedules), isOptedOut };

@Injectable()
export class SchedulesRepository {
  constructor(private readonly database: Database) {}

  /** A changed phone number loses its verification. */
  async upsertSchedule(schedule: NewCheckInScheduleRow): Promise<void> {
    const isVerified = sql`${checkInSchedules.isVerified} and ${eq(checkInSchedules.phone, schedule.phone)}`;
    await this.database.client
      .insert(checkInSchedules)
      .values(schedule)
      .onConflictDoUpdate({ target: checkInSchedules.userId, set: { ...schedule, isVerified } });
  }

  async findSchedule(userId: string): Promise<StoredSchedule | undefined> {
    const [schedule] = await this.database.client
      .select(scheduleColumns)
      .from(checkInSchedules)
      .where(eq(checkInSchedules.userId, userId));
    return schedule;
  }

  async findVerifiedSchedule(phone: string): Promise<StoredSchedule | undefined> {
    const [schedule] = await this.database.client
      .select(scheduleColumns)
      .from(checkInSchedules)
      .where(and(eq(checkInSchedules.phone, phone), checkInSchedules.isVerified));
    return schedule;
  }

  /** Lists enabled schedules whose nextDueAt has passed or was computed for another time zone. */
  listDueRecipients(now: Date, limit: number, cursorId?: string): Promise<Recipient[]> {
    return this.database.client
      .select({ user: users, schedule: scheduleColumns })
      .from(checkInSchedules)
      .innerJoin(users, eq(users.id, checkInSchedules.userId))
      .where(
        and(
          checkInSchedules.active,
          checkInSchedules.isVerified,
          not(isOptedOut),
          or(lte(checkInSchedules.nextDueAt, now), ne(checkInSchedules.timeZone, users.timeZone)),
          cursorId ? gt(checkInSchedules.id, cursorId) : undefined,
        ),
      )
      .orderBy(checkInSchedules.id)
      .limit(limit);
  }

  async updateSchedule(userId: string, changes: Partial<NewCheckInScheduleRow>): Promise<void> {
    await this.database.client
      .update(checkInSchedules)
      .set(changes)
      .where(eq(checkInSchedules.userId, userId));
  }

  /** Has no effect when the member has edited the schedule since it was read. */
  async advanceSchedule(
    { id, effectiveFrom }: StoredSchedule,
    nextDueAt: Date,
    timeZone: string,
  ): Promise<void> {
    await this.database.client
      .update(checkInSchedules)
      .set({ nextDueAt, timeZone })
      .where(and(eq(checkInSchedules.id, id), eq(checkInSchedules.effectiveFrom, effectiveFrom)));
  }

  /** Verifies phone for userId, and revokes any other member's verification of it. */
  markVerified(userId: string, phone: string): Promise<void> {
    const hasPhone = eq(checkInSchedules.phone, phone);
    return this.database.runInTransaction(async () => {
      await this.database.client
        .update(checkInSchedules)
        .set({ isVerified: false })
        .where(and(hasPhone, checkInSchedules.isVerified));
      await this.database.client
        .update(checkInSchedules)
        .set({ isVerified: true })
        .where(and(hasPhone, eq(checkInSchedules.userId, userId)));
    });
  }

  async deleteSchedule(userId: string, id: string): Promise<void> {
    await this.database.client
      .delete(checkInSchedules)
      .where(and(eq(checkInSchedules.userId, userId), eq(checkInSchedules.id, id)));
  }

  async insertOptOut({ userId, phone }: StoredSchedule): Promise<void> {
    await this.database.client
      .insert(checkInOptOuts)
      .values({ userId, phone })
      .onConflictDoNothing();
  }

  async deleteOptOuts(phone: string): Promise<void> {
    await this.database.client.delete(checkInOptOuts).where(eq(checkInOptOuts.phone, phone));
  }
}
