import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FlaggedWeighIn, ReviewDecision } from '@/api/generated/client.schemas';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import type { Review } from '../hooks/useReview';

export function BulkActions({
  weighIns,
  review,
}: {
  weighIns: FlaggedWeighIn[];
  review: Review;
}): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  async function reviewAll(status: ReviewDecision['status']): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`review.bulk.${status}.title`, { count: weighIns.length }),
      message: t(`review.bulk.${status}.message`),
      confirmLabel: t(status === 'accepted' ? 'review.actions.accept' : 'review.actions.ignore'),
    });
    if (isConfirmed) review.submitDecision({ ids: weighIns.map(({ id }) => id), status });
  }

  return (
    <>
      <ErrorText message={review.errorMessage} className="text-center" />
      <View className="flex-row gap-2">
        {(['ignored', 'accepted'] as const).map((status) => (
          <Button
            key={status}
            label={t(`review.bulk.${status}.action`)}
            variant="secondary"
            className="flex-1"
            isDisabled={review.isSubmitting}
            onPress={() => void reviewAll(status)}
          />
        ))}
      </View>
    </>
  );
}
