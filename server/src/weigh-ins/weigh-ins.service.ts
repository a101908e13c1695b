import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { ResultCacheService } from '../forecast/cache/result-cache.service.js';
import { NotFoundError } from '../http/api-error.js';
import { type Page, type PageQuery, toPage } from '../http/pagination.js';
import { hasLogLimit, QuotaService } from '../quota/quota.service.js';
import { Clock } from '../time/clock.js';
import { toLocalDate } from '../time/local-date.js';
import { parseLogTime } from '../time/log-time.js';
import type { UserRow } from '../users/users.table.js';
import {
  type CreateWeighIn,
  toWeighIn,
  type UpdateWeighIn,
  type WeighIn,
} from './weigh-ins.dto.js';
import { WeighInsRepository } from './weigh-ins.repository.js';
import type { WeighInRow } from './weigh-ins.table.js';

@Injectable()
export class WeighInsService {
  constructor(
    private readonly repository: WeighInsRepository,
    private readonly quota: QuotaService,
    private readonly cache: ResultCacheService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** A repeated id returns the stored record and has no second effect, also after a delete. */
  createWeighIn(user: UserRow, body: CreateWeighIn): Promise<WeighIn> {
    const takenAt = parseLogTime(body.takenAt, this.clock.now(), 'takenAt');
    const timeZone = body.timeZone ?? user.timeZone;
    const saveWeighIn = async (): Promise<WeighIn> => {
      const inserted = await this.repository.insertWeighIn({
        id: body.id,
        userId: user.id,
        weightKg: body.weightKg,
        takenAt,
        timeZone,
        localDate: toLocalDate(takenAt, timeZone),
        source: 'manual',
      });
      if (!inserted) return this.getRepeatedWeighIn(user, body);
      await this.quota.chargeLog(user, body.id);
      return toWeighIn(inserted);
    };
    // Without a charge to the quota, the insert is the only write.
    return hasLogLimit(user) ? this.database.runInTransaction(saveWeighIn) : saveWeighIn();
  }

  async listWeighIns(user: UserRow, query: PageQuery): Promise<Page<WeighIn>> {
    const rows = await this.repository.listWeighIns(user.id, query);
    return toPage(rows.map(toWeighIn), query.limit, (weighIn) => weighIn.takenAt);
  }

  async getWeighIn(user: UserRow, id: string): Promise<WeighIn> {
    return toWeighIn(await this.getRow(user, id));
  }

  async updateWeighIn(user: UserRow, id: string, changes: UpdateWeighIn): Promise<WeighIn> {
    const stored = await this.getRow(user, id);
    const now = this.clock.now();
    const takenAt = changes.takenAt ? parseLogTime(changes.takenAt, now, 'takenAt') : undefined;
    const updated = await this.repository.updateWeighIn(user.id, id, {
      weightKg: changes.weightKg,
      status: changes.status,
      takenAt,
      localDate: takenAt && toLocalDate(takenAt, stored.timeZone),
      editedAt: now,
    });
    if (!updated) throw new NotFoundError('Weigh-in');
    return toWeighIn(updated);
  }

  /** Erases the weight, from the tombstone and from cached results. */
  async deleteWeighIn(user: UserRow, id: string): Promise<void> {
    const stored = await this.getRowOrTombstone(user, id);
    if (stored.deletedAt) return;
    await this.database.runInTransaction(async () => {
      const deletedAt = this.clock.now();
      await this.repository.updateWeighIn(user.id, id, { weightKg: 0, sourceApp: null, deletedAt });
      await this.cache.deleteResults(user.id);
    });
  }

  private async getRepeatedWeighIn(user: UserRow, body: CreateWeighIn): Promise<WeighIn> {
    const stored = await this.getRowOrTombstone(user, body.id);
    return toWeighIn(stored.deletedAt ? { ...stored, weightKg: body.weightKg } : stored);
  }

  private async getRow(user: UserRow, id: string): Promise<WeighInRow> {
    const row = await this.getRowOrTombstone(user, id);
    if (row.deletedAt) throw new NotFoundError('Weigh-in');
    return row;
  }

  private async getRowOrTombstone(user: UserRow, id: string): Promise<WeighInRow> {
    const row = await this.repository.findWeighIn(user.id, id);
    if (!row) throw new NotFoundError('Weigh-in');
    return row;
  }
}
