import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getGetHomeQueryKey } from '@/api/generated/client';
import type { Home } from '@/api/generated/client.schemas';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/hooks/useShowToast';
import { playSuccessHaptic } from '@/lib/haptics';
import { useWriteQueue } from '@/sync/WriteQueueContext';
import { purchasePlan, restorePlan, type UpgradeOutcome } from '../upgradePlan';

/** Runs a purchase or a restore. Its effect applies even if the Paywall has been closed. */
export function useUpgrade(): UseMutationResult<UpgradeOutcome, Error, 'purchase' | 'restore'> {
  const { t } = useTranslation();
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const queue = useWriteQueue();
  const showToast = useShowToast();

  function applyProPlan(): void {
    // The form that opened the Paywall can be saved before Home has been fetched again.
    queryClient.setQueryData<Home>(
      getGetHomeQueryKey(),
      (home) =>
        home && {
          ...home,
          user: { ...home.user, plan: 'pro' },
          quota: { ...home.quota, limit: null },
        },
    );
    void queryClient.invalidateQueries();
    for (const { id, failureCode } of queue.getEntries()) {
      if (failureCode === 'quota_exceeded') queue.releaseEntry(id);
    }
  }

  return useMutation({
    mutationFn: (action) =>
      action === 'purchase' && billing ? purchasePlan(billing) : restorePlan(billing),
    onSuccess(outcome) {
      if (outcome !== 'upgraded') return;
      applyProPlan();
      playSuccessHaptic();
      showToast({ text: t('paywall.upgraded') });
    },
  });
}
