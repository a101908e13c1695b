import { Injectable } from '@nestjs/common';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { type NewWeighInRow, weighIns } from '../weigh-ins/weigh-ins.table.js';

export interface StoredWeighIn {
  weightKg: number;
  takenAt: Date;
  isSyncable: boolean;
}

/** A sync changes a weigh-in only until the member edits, ignores or deletes it. */
const isSyncable = sql<boolean>`(
  ${weighIns.source} = 'health' and ${weighIns.status} <> 'ignored'
  and ${weighIns.editedAt} is null and ${weighIns.deletedAt} is null
)`;

@Injectable()
export class HealthSyncRepository {
  constructor(private readonly database: Database) {}

  /** Serializes a member's batches until the enclosing transaction ends. */
  async acquireSyncLock(userId: string): Promise<void> {
    const lockName = `health-sync:${userId}`;
    await this.database.client.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`,
    );
  }

  /** Returns the stored rows by externalId, tombstones included. */
  async findWeighIns(
    userId: string,
    externalIds: string[],
  ): Promise<Map<string | null, StoredWeighIn>> {
    const { externalId, weightKg, takenAt } = weighIns;
    const rows = await this.database.client
      .select({ externalId, weightKg, takenAt, isSyncable })
      .from(weighIns)
      .where(and(eq(weighIns.userId, userId), inArray(externalId, externalIds)));
    return new Map(rows.map((row) => [row.externalId, row]));
  }

  /** Sends rows as one JSON parameter, which is much cheaper to build than VALUES. */
  async upsertWeighIns(rows: NewWeighInRow[]): Promise<void> {
    await this.database.client.execute(sql`
      insert into ${weighIns} (
        user_id, external_id, source, source_app, status,
        weight_kg, taken_at, time_zone, local_date
      )
      select * from json_to_recordset(${JSON.stringify(rows)}) as batch(
        "userId" uuid, "externalId" text, source weigh_in_source, "sourceApp" text,
        status weigh_in_status,
        "weightKg" numeric, "takenAt" timestamptz, "timeZone" text, "localDate" date
      )
      on conflict (user_id, external_id) do update set
        weight_kg = excluded.weight_kg,
        taken_at = excluded.taken_at,
        time_zone = excluded.time_zone,
        local_date = excluded.local_date,
        status = excluded.status
      where ${isSyncable}`);
  }

  /** Returns the deleted row count. Leaves no tombstone, since the platform may reuse an id. */
  async deleteWeighIns(userId: string, externalIds: string[]): Promise<number> {
    if (externalIds.length === 0) return 0;
    const { rowCount } = await this.database.client
      .delete(weighIns)
      .where(
        and(eq(weighIns.userId, userId), inArray(weighIns.externalId, externalIds), isSyncable),
      );
    return rowCount ?? 0;
  }
}
