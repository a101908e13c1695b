import { HttpStatus, Injectable } from '@nestjs/common';
import { ApiError } from '../http/api-error.js';
import { Clock } from '../time/clock.js';
import type { UserRow } from '../users/users.table.js';
import type { Quota } from './quota.dto.js';
import { QuotaRepository } from './quota.repository.js';
import type { QuotaWeek } from './quota.table.js';
import { resolveQuotaWeek } from './resolve-quota-week.js';

const FREE_WEEKLY_LOG_LIMIT = 3;

export function hasLogLimit(user: UserRow): boolean {
  return user.plan === 'free';
}

@Injectable()
export class QuotaService {
  constructor(
    private readonly repository: QuotaRepository,
    private readonly clock: Clock,
  ) {}

  async getQuota(user: UserRow): Promise<Quota> {
    const { weekStart, used, chargedLogIds, resetsAt } = await this.getCurrentWeek(user);
    const limit = hasLogLimit(user) ? FREE_WEEKLY_LOG_LIMIT : null;
    return { weekStart, used, limit, resetsAt: resetsAt.toISOString(), chargedLogIds };
  }

  /** Call it in the transaction that saves the log: quota_exceeded then rolls the log back. */
  async chargeLog(user: UserRow, logId: string): Promise<void> {
    if (!hasLogLimit(user)) return;
    const week = await this.getCurrentWeek(user);
    if (!(await this.repository.incrementUsage(user.id, week, logId, FREE_WEEKLY_LOG_LIMIT))) {
      const message = `The free plan allows ${FREE_WEEKLY_LOG_LIMIT} logs a week`;
      throw new ApiError(HttpStatus.PAYMENT_REQUIRED, 'quota_exceeded', message);
    }
  }

  private async getCurrentWeek(user: UserRow): Promise<QuotaWeek> {
    const latestWeek = await this.repository.findLatestWeek(user.id);
    return resolveQuotaWeek(latestWeek, this.clock.now(), user.timeZone);
  }
}
