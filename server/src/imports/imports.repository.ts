import { Injectable } from '@nestjs/common';
import { and, between, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { mealItems, mealLogs } from '../meals/meals.table.js';
import type { LocalDate } from '../time/local-date.js';
import { users } from '../users/users.table.js';
import { weighIns } from '../weigh-ins/weigh-ins.table.js';
import { iterateBatches } from './iterate-batches.js';
import type { IntakeDay } from './select-intake-days.js';
import type { ImportedWeighIn } from './select-weigh-ins.js';

const INTAKE_ITEM = { name: 'Imported daily total', portion: 'day' };

/** Inserts send each batch as one JSON parameter, which is much cheaper to build than VALUES. */
@Injectable()
export class ImportsRepository {
  constructor(private readonly database: Database) {}

  /** Serializes a member's imports until the transaction ends. */
  async lockUser(userId: string): Promise<void> {
    await this.database.client
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
  }

  /**
   * Includes tombstones, and edited weigh-ins of any date, so that an import does not restore a
   * deleted or moved weigh-in.
   */
  listWeighIns(userId: string, fromDate: LocalDate, toDate: LocalDate): Promise<ImportedWeighIn[]> {
    const { weightKg, takenAt, timeZone, localDate, externalId } = weighIns;
    return this.database.client
      .select({ weightKg, takenAt, timeZone, localDate, externalId })
      .from(weighIns)
      .where(
        and(
          eq(weighIns.userId, userId),
          or(between(localDate, fromDate, toDate), isNotNull(weighIns.editedAt)),
        ),
      );
  }

  /** Returns the dates that have a saved meal or the tombstone of an imported one. */
  async listLoggedDates(
    userId: string,
    fromDate: LocalDate,
    toDate: LocalDate,
  ): Promise<LocalDate[]> {
    const rows = await this.database.client
      .selectDistinct({ localDate: mealLogs.localDate })
      .from(mealLogs)
      .where(
        and(
          eq(mealLogs.userId, userId),
          between(mealLogs.localDate, fromDate, toDate),
          eq(mealLogs.status, 'saved'),
          or(isNull(mealLogs.deletedAt), eq(mealLogs.method, 'import')),
        ),
      );
    return rows.map((row) => row.localDate);
  }

  async insertWeighIns(userId: string, newWeighIns: ImportedWeighIn[]): Promise<void> {
    for await (const batch of iterateBatches(newWeighIns)) {
      await this.database.client.execute(sql`
        insert into ${weighIns}
          (user_id, source, weight_kg, taken_at, time_zone, local_date, external_id)
        select ${userId}, 'import', batch.*
        from json_to_recordset(${JSON.stringify(batch)}) as batch(
          "weightKg" numeric, "takenAt" timestamptz, "timeZone" text, "localDate" date,
          "externalId" text
        )`);
    }
  }

  /** Stores each day as a saved meal with one item, whose macros are unknown. */
  async insertIntakeDays(userId: string, days: IntakeDay[]): Promise<void> {
    for await (const batch of iterateBatches(days)) {
      await this.database.client.execute(sql`
        with meals as (
          insert into ${mealLogs}
            (user_id, method, status, counts_to_quota, total_kcal, eaten_at, time_zone, local_date)
          select ${userId}, 'import', 'saved', false, batch.*
          from json_to_recordset(${JSON.stringify(batch)}) as batch(
            "totalKcal" float8, "eatenAt" timestamptz, "timeZone" text, "localDate" date
          )
          returning user_id, id, total_kcal
        )
        insert into ${mealItems} (user_id, meal_log_id, kcal, position, quantity, name, portion)
        select meals.*, 0, 1, ${INTAKE_ITEM.name}, ${INTAKE_ITEM.portion} from meals`);
    }
  }
}
