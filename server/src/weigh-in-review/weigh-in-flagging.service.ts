import { Injectable } from '@nestjs/common';
import { requireRow } from '../database/require-row.js';
import { toLocalDate } from '../time/local-date.js';
import type { UserRow } from '../users/users.table.js';
import type { ExpectedRange } from '../weigh-ins/expected-range.js';
import { WeighInsRepository } from '../weigh-ins/weigh-ins.repository.js';
import type { NewWeighInRow, WeighInRow } from '../weigh-ins/weigh-ins.table.js';
import { computeReadingRanges } from './compute-reading-ranges.js';
import type { Reading } from './running-trend.js';
import { WeighInReviewRepository } from './weigh-in-review.repository.js';

type ExternalWeighIn = Pick<NewWeighInRow, 'weightKg' | 'takenAt' | 'source' | 'externalId'>;

/** A member's only weigh-in has no range. */
function isExpected({ weightKg }: Reading, range: ExpectedRange | undefined): boolean {
  return !range || (weightKg >= range.lowKg && weightKg <= range.highKg);
}

/** Decides which weigh-ins from outside the app wait for the member's review. */
@Injectable()
export class WeighInFlaggingService {
  constructor(
    private readonly repository: WeighInReviewRepository,
    private readonly weighIns: WeighInsRepository,
  ) {}

  /** Returns rows with the status accepted or pending_review. Stores nothing. */
  async assignStatuses<Row extends NewWeighInRow>(userId: string, rows: Row[]): Promise<Row[]> {
    const history = await this.repository.listAcceptedHistory(userId, rows);
    const ranges = computeReadingRanges(history, rows, isExpected);
    return rows.map((row) => ({
      ...row,
      status: isExpected(row, ranges.get(row)) ? 'accepted' : 'pending_review',
    }));
  }

  /** Uses no quota. Resolves to undefined when externalId is already stored. */
  async storeWeighIn(user: UserRow, weighIn: ExternalWeighIn): Promise<WeighInRow | undefined> {
    const { id: userId, timeZone } = user;
    const localDate = toLocalDate(weighIn.takenAt, timeZone);
    const rows = await this.assignStatuses(userId, [{ ...weighIn, userId, timeZone, localDate }]);
    return this.weighIns.insertWeighIn(requireRow(rows));
  }
}
