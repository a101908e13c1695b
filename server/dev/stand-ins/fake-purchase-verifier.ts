import { addYears } from 'date-fns/addYears';
import {
  PurchaseVerifier,
  type VerifiedPurchase,
} from '../../src/subscription/purchase-verifier.js';
import type { Clock } from '../../src/time/clock.js';

/** Accepts the receipts that the app's fake Billing issues. */
export class FakePurchaseVerifier extends PurchaseVerifier {
  constructor(private readonly clock: Clock) {
    super();
  }

  async verifyReceipt(receipt: string): Promise<VerifiedPurchase | null> {
    if (!receipt.startsWith('fake-receipt:')) return null;
    return { transactionId: receipt, expiresAt: addYears(this.clock.now(), 1) };
  }
}
