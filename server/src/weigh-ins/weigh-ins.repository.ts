import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { isBeforeCursor } from '../database/is-before-cursor.js';
import { createPlaceholders, definePreparedQuery } from '../database/prepared-query.js';
import type { PageQuery } from '../http/pagination.js';
import { type NewWeighInRow, type WeighInRow, weighIns } from './weigh-ins.table.js';

const insertWeighInQuery = definePreparedQuery('insert_weigh_in', (client) =>
  client
    .insert(weighIns)
    .values(
      createPlaceholders(
        'id',
        'userId',
        'weightKg',
        'takenAt',
        'timeZone',
        'localDate',
        'source',
        'status',
        'externalId',
        'sourceApp',
      ),
    )
    .onConflictDoNothing()
    .returning(),
);

function matchWeighIn(userId: string, id: string): SQL | undefined {
  return and(eq(weighIns.userId, userId), eq(weighIns.id, id));
}

@Injectable()
export class WeighInsRepository {
  constructor(private readonly database: Database) {}

  /** Resolves to undefined when the id or externalId is already stored. */
  async insertWeighIn(weighIn: NewWeighInRow): Promise<WeighInRow | undefined> {
    const defaults = { id: randomUUID(), status: 'accepted', externalId: null, sourceApp: null };
    const [inserted] = await insertWeighInQuery(this.database, { ...defaults, ...weighIn });
    return inserted;
  }

  /** Also finds tombstones. */
  async findWeighIn(userId: string, id: string): Promise<WeighInRow | undefined> {
    const [weighIn] = await this.database.client
      .select()
      .from(weighIns)
      .where(matchWeighIn(userId, id));
    return weighIn;
  }

  listWeighIns(userId: string, { cursor, limit }: PageQuery): Promise<WeighInRow[]> {
    return this.database.client
      .select()
      .from(weighIns)
      .where(
        and(
          eq(weighIns.userId, userId),
          isNull(weighIns.deletedAt),
          isBeforeCursor(weighIns.takenAt, weighIns.id, cursor),
        ),
      )
      .orderBy(desc(weighIns.takenAt), desc(weighIns.id))
      .limit(limit + 1);
  }

  /** Resolves to undefined for a tombstone, which it leaves unchanged. */
  async updateWeighIn(
    userId: string,
    id: string,
    changes: Partial<NewWeighInRow>,
  ): Promise<WeighInRow | undefined> {
    const [updated] = await this.database.client
      .update(weighIns)
      .set(changes)
      .where(and(matchWeighIn(userId, id), isNull(weighIns.deletedAt)))
      .returning();
    return updated;
  }
}
