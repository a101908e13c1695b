import {
  HttpStatus,
  Inject,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { Database } from '../database/database.js';
import { ApiError } from '../http/api-error.js';
import { JobQueue } from '../jobs/job-queue.js';
import { type RateLimit, RateLimiter } from '../rate-limit/rate-limiter.js';
import { Clock } from '../time/clock.js';
import type { UserRow } from '../users/users.table.js';
import { PurchaseVerifier, type VerifiedPurchase } from './purchase-verifier.js';
import type { PurchaseRow } from './purchases.table.js';
import type { Subscription } from './subscription.dto.js';
import { SubscriptionRepository } from './subscription.repository.js';

const REDEEM_RATE_LIMIT: RateLimit = { name: 'redeem-receipt', maxCount: 30, windowSeconds: 3600 };

@Injectable()
export class SubscriptionService implements OnApplicationBootstrap {
  private readonly logger = new Logger(SubscriptionService.name);

  constructor(
    private readonly repository: SubscriptionRepository,
    @Inject(PurchaseVerifier) private readonly verifier: PurchaseVerifier | null,
    private readonly rateLimiter: RateLimiter,
    private readonly jobQueue: JobQueue,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.jobQueue.registerSchedule('verify-expired-purchases', '*/15 * * * *', () =>
      this.verifyExpiredPurchases(),
    );
  }

  async getSubscription({ id, plan }: UserRow): Promise<Subscription> {
    const purchase = await this.repository.findActivePurchase(id);
    return { plan, expiresAt: purchase?.expiresAt.toISOString() ?? null };
  }

  /** Grants Pro for a purchase or a restore. Repeating it has no second effect. */
  async redeemReceipt(user: UserRow, receipt: string): Promise<Subscription> {
    if (!this.verifier) {
      const message = 'The server has no PurchaseVerifier';
      throw new ApiError(HttpStatus.SERVICE_UNAVAILABLE, 'purchases_unavailable', message);
    }
    await this.rateLimiter.consume(REDEEM_RATE_LIMIT, user.id);
    const verified = await this.findUnexpiredPurchase(receipt);
    if (!verified) {
      const message = 'receipt is unknown to the store or has expired';
      throw new ApiError(HttpStatus.BAD_REQUEST, 'invalid_receipt', message);
    }

    await this.database.runInTransaction(async () => {
      const purchase = { ...verified, userId: user.id, receipt, isActive: true };
      if (!(await this.repository.upsertPurchase(purchase))) {
        const message = 'The purchase belongs to another account';
        throw new ApiError(HttpStatus.CONFLICT, 'purchase_in_use', message);
      }
      await this.repository.updatePlan(user.id, 'pro');
    });
    return this.getSubscription({ ...user, plan: 'pro' });
  }

  /** Renews or lapses each expired purchase. One that the store cannot answer for stays active. */
  async verifyExpiredPurchases(): Promise<void> {
    for (const purchase of await this.repository.listExpiredActivePurchases(this.clock.now())) {
      await this.renewOrLapsePurchase(purchase).catch((error: unknown) =>
        this.logger.error({ err: error }, 'Purchase verification failed'),
      );
    }
  }

  private async renewOrLapsePurchase(purchase: PurchaseRow): Promise<void> {
    const renewal = await this.findUnexpiredPurchase(purchase.receipt);
    if (renewal) {
      await this.repository.upsertPurchase({ ...purchase, expiresAt: renewal.expiresAt });
      return;
    }
    await this.database.runInTransaction(async () => {
      await this.repository.upsertPurchase({ ...purchase, isActive: false });
      const otherPurchase = await this.repository.findActivePurchase(purchase.userId);
      if (!otherPurchase) await this.repository.updatePlan(purchase.userId, 'free');
    });
  }

  private async findUnexpiredPurchase(receipt: string): Promise<VerifiedPurchase | null> {
    const purchase = await this.verifier?.verifyReceipt(receipt);
    return purchase && purchase.expiresAt > this.clock.now() ? purchase : null;
  }
}
