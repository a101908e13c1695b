export interface VerifiedPurchase {
  /** Identifies the subscription at the store across renewals. */
  transactionId: string;
  expiresAt: Date;
}

/** The server's side of a store integration. */
export abstract class PurchaseVerifier {
  /** Resolves to null when the store does not recognise receipt. */
  abstract verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}
