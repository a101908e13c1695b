import { Injectable } from '@nestjs/common';
import { resolveSource } from '../fitness/source-apps.js';
import { type Page, type PageQuery, toPage } from '../http/pagination.js';
import { Clock } from '../time/clock.js';
import type { UserRow } from '../users/users.table.js';
import { toWeighIn } from '../weigh-ins/weigh-ins.dto.js';
import { computeReadingRanges } from './compute-reading-ranges.js';
import type { FlaggedWeighIn, ReviewDecision, ReviewResult } from './weigh-in-review.dto.js';
import { WeighInReviewRepository } from './weigh-in-review.repository.js';

@Injectable()
export class WeighInReviewService {
  constructor(
    private readonly repository: WeighInReviewRepository,
    private readonly clock: Clock,
  ) {}

  async listFlaggedWeighIns(user: UserRow, query: PageQuery): Promise<Page<FlaggedWeighIn>> {
    const rows = await this.repository.listFlaggedWeighIns(user.id, query);
    const history = await this.repository.listAcceptedHistory(user.id, rows);
    const ranges = computeReadingRanges(history, rows, () => false);
    const items = rows.map((row) => ({
      ...toWeighIn(row),
      sourceIcon: resolveSource({ sourceApp: row.sourceApp ?? undefined }).sourceIcon,
      expectedRange: ranges.get(row) ?? null,
    }));
    return toPage(items, query.limit, (weighIn) => weighIn.takenAt);
  }

  async reviewWeighIns(user: UserRow, decision: ReviewDecision): Promise<ReviewResult> {
    const { ids, status, weightKg } = decision;
    const editedAt = weightKg === undefined ? undefined : this.clock.now();
    const changes = { status, weightKg, editedAt };
    return { reviewedCount: await this.repository.updateUnacceptedWeighIns(user.id, ids, changes) };
  }
}
