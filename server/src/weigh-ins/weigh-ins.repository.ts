import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { isBeforeCursor } from '../database/is-before-cursor.js';
import { requireRow } from '../database/require-row.js';
import type { PageQuery } from '../http/pagination.js';
import { type NewWeighInRow, type WeighInRow, weighIns } from './weigh-ins.table.js';

function matchWeighIn(userId: string, id: string): SQL | undefined {
  return and(eq(weighIns.userId, userId), eq(weighIns.id, id));
}

@Injectable()
export class WeighInsRepository {
  constructor(private readonly database: Database) {}

  /** Resolves to undefined when the id or externalId is already stored. */
  async insertWeighIn(weighIn: NewWeighInRow): Promise<WeighInRow | undefined> {
    const [inserted] = await this.database.client
      .insert(weighIns)
      .values(weighIn)
      .onConflictDoNothing()
      .returning();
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

  updateWeighIn(userId: string, id: string, changes: Partial<NewWeighInRow>): Promise<WeighInRow> {
    return this.database.client
      .update(weighIns)
      .set(changes)
      .where(matchWeighIn(userId, id))
      .returning()
      .then(requireRow);
  }
}
