import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNull } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { matchAcceptedWeighIns } from '../forecast/daily-logs.repository.js';
import { type WeighInRow, weighIns } from '../weigh-ins/weigh-ins.table.js';

@Injectable()
export class HomeRepository {
  constructor(private readonly database: Database) {}

  async findLatestWeighIn(userId: string): Promise<WeighInRow | undefined> {
    const [weighIn] = await this.database.client
      .select()
      .from(weighIns)
      .where(matchAcceptedWeighIns(userId))
      .orderBy(desc(weighIns.takenAt), desc(weighIns.id))
      .limit(1);
    return weighIn;
  }

  async countPendingWeighIns(userId: string): Promise<number> {
    return this.database.client.$count(
      weighIns,
      and(
        eq(weighIns.userId, userId),
        eq(weighIns.status, 'pending_review'),
        isNull(weighIns.deletedAt),
      ),
    );
  }
}
