import { useNavigation } from '@react-navigation/native';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/api/errors';
import { useListFlaggedWeighIns, useReviewWeighIns } from '@/api/generated/client';
import type { FlaggedWeighInPage, ReviewDecision } from '@/api/generated/client.schemas';
import { useShowToast } from '@/hooks/useShowToast';
import { playSuccessHaptic } from '@/lib/haptics';

export interface Review {
  query: UseQueryResult<FlaggedWeighInPage, unknown>;
  isSubmitting: boolean;
  errorMessage: string | null;
  /** Closes the sheet when no flagged weigh-in remains. */
  submitDecision: (decision: ReviewDecision) => void;
}

export function useReview(): Review {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const query = useListFlaggedWeighIns<FlaggedWeighInPage>(undefined, { query: { gcTime: 0 } });
  const mutation = useReviewWeighIns({
    mutation: { onSuccess: () => void queryClient.invalidateQueries() },
  });

  function showResult({ ids, status }: ReviewDecision): void {
    const reviewedIds = new Set(ids);
    const items = query.data?.items.filter(({ id }) => !reviewedIds.has(id)) ?? [];
    playSuccessHaptic();
    if (items.length > 0 || query.data?.nextCursor) {
      queryClient.setQueryData(query.queryKey, (page) => page && { ...page, items });
    } else {
      navigation.goBack();
      showToast({ text: t(`review.results.${status}`, { count: ids.length }) });
    }
  }

  return {
    query,
    isSubmitting: mutation.isPending,
    errorMessage: mutation.error && describeError(mutation.error),
    submitDecision: (data) => mutation.mutate({ data }, { onSuccess: () => showResult(data) }),
  };
}
