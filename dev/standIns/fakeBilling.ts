import { randomUUID } from 'expo-crypto';
import type { Billing } from '@/services/billing/billing.types';
import type { KeyValueStore } from '@/services/storage/storage.types';

export const BILLING_OUTCOMES = ['success', 'cancelled', 'failed', 'slow'] as const;
type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

const SLOW_PURCHASE_DURATION_MS = 8_000;
const OUTCOME_KEY = 'billing.outcome';
const RECEIPT_KEY = 'billing.receipt';

export interface FakeBilling extends Billing {
  getOutcome(): BillingOutcome;
  /** Scripts the following purchases. A slow purchase succeeds after a delay. */
  setOutcome(outcome: BillingOutcome): void;
  deleteReceipt(): void;
}

export function createFakeBilling(store: KeyValueStore): FakeBilling {
  const getOutcome = (): BillingOutcome =>
    BILLING_OUTCOMES.find((outcome) => outcome === store.getString(OUTCOME_KEY)) ?? 'success';

  return {
    getOutcome,
    setOutcome: (outcome) => store.set(OUTCOME_KEY, outcome),
    deleteReceipt: () => store.remove(RECEIPT_KEY),
    getOffer: async () => ({ localizedPrice: '$39.99', period: 'year' }),
    async purchase() {
      const outcome = getOutcome();
      if (outcome === 'cancelled' || outcome === 'failed') return { outcome };
      if (outcome === 'slow') {
        await new Promise((resolve) => setTimeout(resolve, SLOW_PURCHASE_DURATION_MS));
      }
      const receipt = `fake-receipt:${randomUUID()}`;
      store.set(RECEIPT_KEY, receipt);
      return { outcome: 'success', receipt };
    },
    restore: async () => store.getString(RECEIPT_KEY) ?? null,
    currentPlan: async () => (store.getString(RECEIPT_KEY) ? 'pro' : 'free'),
  };
}
