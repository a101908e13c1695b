import type { Plan } from '@/api/generated/client.schemas';

export interface Offer {
  /** Formatted by the store, in the member's currency. */
  localizedPrice: string;
  period: 'month' | 'year';
}

export type PurchaseResult =
  { outcome: 'success'; receipt: string } | { outcome: 'cancelled' | 'failed' };

/** The phone's side of a store integration. A receipt grants nothing until the server verifies it. */
export interface Billing {
  getOffer(): Promise<Offer>;
  purchase(): Promise<PurchaseResult>;
  /** Resolves to the receipt of the store account's subscription, or null when it has none. */
  restore(): Promise<string | null>;
  /** The plan that the store account pays for, which the server may not know of yet. */
  currentPlan(): Promise<Plan>;
}
