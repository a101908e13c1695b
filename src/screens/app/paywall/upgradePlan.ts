import { getErrorCode } from '@/api/errors';
import { getSubscription, redeemReceipt } from '@/api/generated/client';
import type { Billing } from '@/services/billing/billing.types';

export type UpgradeOutcome =
  'upgraded' | 'cancelled' | 'failed' | 'unverified' | 'inUse' | 'nothingToRestore';

async function submitReceipt(receipt: string): Promise<UpgradeOutcome> {
  try {
    await redeemReceipt({ receipt });
    return 'upgraded';
  } catch (error) {
    const code = getErrorCode(error);
    if (code === 'purchase_in_use') return 'inUse';
    return code === 'invalid_receipt' ? 'nothingToRestore' : 'unverified';
  }
}

export async function purchasePlan(billing: Billing): Promise<UpgradeOutcome> {
  // A store account that already pays for Pro must not be charged again.
  if ((await billing.currentPlan()) === 'pro') return restorePlan(billing);
  const result = await billing.purchase();
  return result.outcome === 'success' ? submitReceipt(result.receipt) : result.outcome;
}

/** Asks the server first, which knows of a plan from another phone or from support. */
export async function restorePlan(billing: Billing | null): Promise<UpgradeOutcome> {
  const { plan } = await getSubscription();
  if (plan === 'pro') return 'upgraded';
  const receipt = await billing?.restore();
  return receipt ? submitReceipt(receipt) : 'nothingToRestore';
}
