import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { StepsRepository } from '../fitness/steps.repository.js';
import { WorkoutsRepository } from '../fitness/workouts.repository.js';
import { Clock } from '../time/clock.js';
import type { UserRow } from '../users/users.table.js';
import { WeighInFlaggingService } from '../weigh-in-review/weigh-in-flagging.service.js';
import { type SyncedWeighInRow, toStepsRow, toWeighInRow, toWorkoutRow } from './health-rows.js';
import type { HealthBatch, HealthSyncResult, HealthWeighIn } from './health-sync.dto.js';
import { HealthSyncRepository, type StoredWeighIn } from './health-sync.repository.js';
import { parseHealthBatch } from './parse-health-batch.js';

function shouldStore(row: SyncedWeighInRow, stored: StoredWeighIn | undefined): boolean {
  if (!stored) return true;
  const hasChanged =
    stored.weightKg !== row.weightKg || stored.takenAt.getTime() !== row.takenAt.getTime();
  return hasChanged && stored.isSyncable;
}

@Injectable()
export class HealthSyncService {
  constructor(
    private readonly repository: HealthSyncRepository,
    private readonly flagging: WeighInFlaggingService,
    private readonly workouts: WorkoutsRepository,
    private readonly steps: StepsRepository,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Applies deletions first, because some apps update a record by deleting and rewriting it. */
  syncHealthBatch(user: UserRow, batch: HealthBatch): Promise<HealthSyncResult> {
    const { weighIns, workouts, steps, skipped } = parseHealthBatch(batch, this.clock.now());
    const { deletedExternalIds = [] } = batch;
    return this.database.runInTransaction(async () => {
      await this.repository.acquireSyncLock(user.id);
      const deletedCount = await this.repository.deleteWeighIns(user.id, deletedExternalIds);
      await this.workouts.deleteWorkouts(user.id, deletedExternalIds);
      await this.workouts.upsertWorkouts(workouts.map((record) => toWorkoutRow(user, record)));
      await this.steps.upsertSteps(steps.map((record) => toStepsRow(user, record)));
      const storedRows = await this.storeWeighIns(user, weighIns);
      return {
        changedWeighInCount: deletedCount + storedRows.length,
        flaggedWeighInCount: storedRows.filter(({ status }) => status === 'pending_review').length,
        skipped,
      };
    });
  }

  /** Writes only new and changed records, so a repeated batch leaves the forecast current. */
  private async storeWeighIns(
    user: UserRow,
    records: HealthWeighIn[],
  ): Promise<SyncedWeighInRow[]> {
    if (records.length === 0) return [];
    const storedByExternalId = await this.repository.findWeighIns(
      user.id,
      records.map(({ externalId }) => externalId),
    );
    const changedRows = records
      .map((record) => toWeighInRow(user, record))
      .filter((row) => shouldStore(row, storedByExternalId.get(row.externalId)));
    if (changedRows.length === 0) return [];
    const rows = await this.flagging.assignStatuses(user.id, changedRows);
    await this.repository.upsertWeighIns(rows);
    return rows;
  }
}
