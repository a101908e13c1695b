import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNotNull, isNull, lt } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { type UserRow, users } from '../users/users.table.js';
import { type WeighInRow, weighIns } from '../weigh-ins/weigh-ins.table.js';
import {
  type CheckInEventRow,
  checkInEvents,
  type CheckInRow,
  checkIns,
  type NewCheckInEventRow,
  type NewCheckInRow,
} from './check-ins.table.js';

@Injectable()
export class CheckInsRepository {
  constructor(private readonly database: Database) {}

  /** Resolves to undefined when the occurrence has already been claimed. */
  async insertCheckIn(checkIn: NewCheckInRow): Promise<CheckInRow | undefined> {
    const [inserted] = await this.database.client
      .insert(checkIns)
      .values(checkIn)
      .onConflictDoNothing()
      .returning();
    return inserted;
  }

  async findCheckIn(id: string): Promise<{ checkIn: CheckInRow; user: UserRow } | undefined> {
    const [row] = await this.database.client
      .select({ checkIn: checkIns, user: users })
      .from(checkIns)
      .innerJoin(users, eq(users.id, checkIns.userId))
      .where(eq(checkIns.id, id));
    return row;
  }

  async deleteCheckIn(id: string): Promise<void> {
    await this.database.client.delete(checkIns).where(eq(checkIns.id, id));
  }

  /** Resolves to undefined for a repeated delivery. */
  async insertEvent(event: NewCheckInEventRow): Promise<CheckInEventRow | undefined> {
    const [inserted] = await this.database.client
      .insert(checkInEvents)
      .values(event)
      .onConflictDoNothing()
      .returning();
    return inserted;
  }

  async findEvent(id: string): Promise<{ event: CheckInEventRow; user: UserRow } | undefined> {
    const [row] = await this.database.client
      .select({ event: checkInEvents, user: users })
      .from(checkInEvents)
      .innerJoin(users, eq(users.id, checkInEvents.userId))
      .where(eq(checkInEvents.id, id));
    return row;
  }

  /** Resolves to true for exactly one caller. */
  async markEventProcessed(id: string): Promise<boolean> {
    const { rowCount } = await this.database.client
      .update(checkInEvents)
      .set({ pendingText: null })
      .where(and(eq(checkInEvents.id, id), isNotNull(checkInEvents.pendingText)));
    return rowCount === 1;
  }

  async deleteHistory(cutoffTime: Date): Promise<void> {
    await this.database.client.delete(checkIns).where(lt(checkIns.createdAt, cutoffTime));
    await this.database.client
      .delete(checkInEvents)
      .where(lt(checkInEvents.receivedAt, cutoffTime));
  }

  async findWeighIn(userId: string, externalId: string): Promise<WeighInRow | undefined> {
    const [weighIn] = await this.database.client
      .select()
      .from(weighIns)
      .where(and(eq(weighIns.userId, userId), eq(weighIns.externalId, externalId)));
    return weighIn;
  }

  async findLastAcceptedWeighIn(userId: string): Promise<WeighInRow | undefined> {
    const [weighIn] = await this.database.client
      .select()
      .from(weighIns)
      .where(
        and(
          eq(weighIns.userId, userId),
          eq(weighIns.status, 'accepted'),
          isNull(weighIns.deletedAt),
        ),
      )
      .orderBy(desc(weighIns.takenAt))
      .limit(1);
    return weighIn;
  }
}
