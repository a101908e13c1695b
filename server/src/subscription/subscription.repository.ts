import { Injectable } from '@nestjs/common';
import { and, desc, eq, lte, or, sql } from 'drizzle-orm';
import { accounts } from '../auth/auth.table.js';
import { Database } from '../database/database.js';
import { users } from '../users/users.table.js';
import { type PurchaseRow, purchases } from './purchases.table.js';
import type { Plan } from './subscription.dto.js';

@Injectable()
export class SubscriptionRepository {
  constructor(private readonly database: Database) {}

  /** Resolves to false when the purchase belongs to another member. */
  async upsertPurchase(purchase: PurchaseRow): Promise<boolean> {
    const { rowCount } = await this.database.client
      .insert(purchases)
      .values(purchase)
      .onConflictDoUpdate({
        target: purchases.transactionId,
        set: purchase,
        setWhere: eq(purchases.userId, purchase.userId),
      });
    return rowCount === 1;
  }

  /** Resolves to the active purchase that expires last. */
  async findActivePurchase(userId: string): Promise<PurchaseRow | undefined> {
    const [purchase] = await this.database.client
      .select()
      .from(purchases)
      .where(and(eq(purchases.userId, userId), eq(purchases.isActive, true)))
      .orderBy(desc(purchases.expiresAt))
      .limit(1);
    return purchase;
  }

  listExpiredActivePurchases(now: Date): Promise<PurchaseRow[]> {
    return this.database.client
      .select()
      .from(purchases)
      .where(and(eq(purchases.isActive, true), lte(purchases.expiresAt, now)));
  }

  async deactivatePurchases(userId: string): Promise<void> {
    await this.database.client
      .update(purchases)
      .set({ isActive: false })
      .where(eq(purchases.userId, userId));
  }

  async updatePlan(userId: string, plan: Plan): Promise<void> {
    await this.database.client.update(users).set({ plan }).where(eq(users.id, userId));
  }

  /** identifier is a username, an email address or a phone number in international format. */
  async findUserId(identifier: string): Promise<string | undefined> {
    const lowercaseIdentifier = identifier.toLowerCase();
    const [user] = await this.database.client
      .select({ id: users.id })
      .from(users)
      .innerJoin(accounts, eq(accounts.id, users.authId))
      .where(
        or(
          eq(sql`lower(${users.username})`, lowercaseIdentifier),
          eq(accounts.email, lowercaseIdentifier),
          eq(accounts.phone, identifier),
        ),
      );
    return user?.id;
  }
}
