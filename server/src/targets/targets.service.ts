import { Injectable } from '@nestjs/common';
import type { TargetHistory } from '../forecast/engine/intake-target.js';
import type { UserRow } from '../users/users.table.js';
import { listDueTargets, type TargetInput } from './list-due-targets.js';
import { TargetsRepository } from './targets.repository.js';

const HISTORY_LENGTH = 26;

@Injectable()
export class TargetsService {
  constructor(private readonly repository: TargetsRepository) {}

  /** Stores the targets that have become due, and resolves to the latest HISTORY_LENGTH. */
  async updateTargets(user: UserRow, input: TargetInput): Promise<TargetHistory> {
    const storedTargets = await this.repository.listLatestTargets(user.id, HISTORY_LENGTH);
    const dueTargets = listDueTargets(user, input, storedTargets.at(-1));
    if (dueTargets.length === 0) return storedTargets;

    for (const target of dueTargets) await this.repository.upsertTarget(target);
    return this.repository.listLatestTargets(user.id, HISTORY_LENGTH);
  }
}
