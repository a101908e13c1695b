import { useServices } from '@/contexts/ServicesContext';
import { useHome } from '@/hooks/useHome';
import { computeQuotaBalance, type QuotaBalance } from './computeQuotaBalance';
import { usePendingWrites } from './usePendingWrites';

/** Returns the free logs left this week, or null for a Pro account. */
export function useQuota(): QuotaBalance | null {
  const { clock } = useServices();
  const { quota } = useHome();
  const { entries } = usePendingWrites();
  return computeQuotaBalance(quota, entries, clock.now());
}
