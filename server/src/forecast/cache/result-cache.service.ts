import { Injectable } from '@nestjs/common';
import { Clock } from '../../time/clock.js';
import { toLocalDate } from '../../time/local-date.js';
import type { UserRow } from '../../users/users.table.js';
import { ResultCacheRepository } from './result-cache.repository.js';
import type { CacheKey } from './result-cache.table.js';

/** Increment it when the shape or meaning of a cached result changes. */
const FORMAT_VERSION = 2;

@Injectable()
export class ResultCacheService {
  constructor(
    private readonly repository: ResultCacheRepository,
    private readonly clock: Clock,
  ) {}

  /** Calls computeResult only when user.inputVersion, user.plan or the local date has changed. */
  async getResult<Result>(
    user: UserRow,
    name: CacheKey['name'],
    computeResult: () => Promise<Result>,
  ): Promise<Result> {
    const today = toLocalDate(this.clock.now(), user.timeZone);
    const key = {
      userId: user.id,
      name,
      version: `${FORMAT_VERSION}/${user.inputVersion}/${user.plan}/${today}`,
    };
    const cachedResult = await this.repository.findResult(key);
    if (cachedResult) return cachedResult as Result;

    const result = await computeResult();
    await this.repository.upsertResult(key, result);
    return result;
  }

  deleteResults(userId: string): Promise<void> {
    return this.repository.deleteResults(userId);
  }
}
