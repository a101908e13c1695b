import { createHmac } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import { RateLimitError } from '../http/api-error.js';
import { rateLimits } from './rate-limits.table.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Fixed-window counters in PostgreSQL, shared by all processes. */
@Injectable()
export class RateLimiter {
  private readonly counters: RateLimiterPostgres;

  constructor(
    database: Database,
    @Inject(CONFIG) private readonly config: Config,
  ) {
    this.counters = new RateLimiterPostgres({
      storeClient: database.pool,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      // Required options. Each call supplies the values of its own RateLimit.
      points: 1,
      duration: 1,
    });
  }

  /**
   * Counts one use by subject and throws RateLimitError past the limit.
   * Call it outside transactions: it takes its own connection from the pool.
   */
  async consume(limit: RateLimit, subject: string): Promise<void> {
    const counter = await this.counters.penalty(this.buildKey(limit, subject), 1, {
      customDuration: limit.windowSeconds,
    });
    if (counter.consumedPoints > limit.maxCount) {
      throw new RateLimitError(Math.ceil(counter.msBeforeNext / 1000));
    }
  }

  /** Reverts one use that consume has counted. */
  async refund(limit: RateLimit, subject: string): Promise<void> {
    await this.counters.reward(this.buildKey(limit, subject), 1, {
      customDuration: limit.windowSeconds,
    });
  }

  async reset(limit: RateLimit, subject: string): Promise<void> {
    await this.counters.delete(this.buildKey(limit, subject));
  }

  /** Subjects are addresses and user ids, so the table stores only their keyed hash. */
  private buildKey(limit: RateLimit, subject: string): string {
    const hash = createHmac('sha256', this.config.AUTH_SECRET).update(subject).digest('base64url');
    return `${limit.name}:${hash}`;
  }
}
