import { addYears } from 'date-fns/addYears';
import {
  PurchaseVerifier,
  type VerifiedPurchase,
} from '../../src/subscription/purchase-verifier.js';
import type { Clock } from '../../src/time/clock.js';

const RECEIPT_PATTERN = /^fake-receipt:([\w-]{1,64})(?::(\d{4}-\d\d-\d\d))?$/;

/**
 * Accepts the receipts of the app's fake Billing: fake-receipt:ID renews every year, and
 * fake-receipt:ID:YYYY-MM-DD ends on that date.
 */
export class FakePurchaseVerifier extends PurchaseVerifier {
  constructor(private readonly clock: Clock) {
    super();
  }

  async verifyReceipt(receipt: string): Promise<VerifiedPurchase | null> {
    const [, transactionId, endDate] = RECEIPT_PATTERN.exec(receipt) ?? [];
    if (!transactionId) return null;
    return {
      transactionId,
      expiresAt: endDate ? new Date(endDate) : addYears(this.clock.now(), 1),
    };
  }
}
