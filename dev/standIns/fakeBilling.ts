import { randomUUID } from 'expo-crypto';
import type { Billing } from '@/services/billing/billing.types';
import { createDevSetting } from '../controls/devSettings';

const SLOW_PURCHASE_DURATION_MS = 8000;

/** A slow purchase succeeds after SLOW_PURCHASE_DURATION_MS. */
export const BILLING_OUTCOMES = ['success', 'cancelled', 'failed', 'slow'] as const;

export const billingOutcomeSetting = createDevSetting<(typeof BILLING_OUTCOMES)[number]>(
  'billing.outcome',
  'success',
);
export const receiptSetting = createDevSetting<string | null>('billing.receipt', null);

export function createFakeReceipt(): string {
  return `fake-receipt:${randomUUID()}`;
}

export function createFakeBilling(): Billing {
  return {
    getOffer: async () => ({ localizedPrice: '$39.99', period: 'year' }),
    async purchase() {
      const outcome = billingOutcomeSetting.get();
      if (outcome === 'cancelled' || outcome === 'failed') return { outcome };
      if (outcome === 'slow') {
        await new Promise((resolve) => setTimeout(resolve, SLOW_PURCHASE_DURATION_MS));
      }
      const receipt = createFakeReceipt();
      receiptSetting.set(receipt);
      return { outcome: 'success', receipt };
    },
    restore: async () => receiptSetting.get(),
    currentPlan: async () => (receiptSetting.get() ? 'pro' : 'free'),
  };
}
