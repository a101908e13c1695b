import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import type { Review } from '../hooks/useReview';
import type { WeightCorrection } from '../hooks/useWeightCorrection';

interface ReviewActionsProps {
  weighInId: string;
  review: Review;
  correction: WeightCorrection;
}

export function ReviewActions({ weighInId, review, correction }: ReviewActionsProps): ReactNode {
  const { t } = useTranslation();
  const { isSubmitting, errorMessage, submitDecision } = review;
  return (
    <>
      <ErrorText message={errorMessage} className="text-center" />
      {correction.isEditing ? (
        <View className="flex-row gap-2">
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={correction.cancelEditing}
          />
          <Button
            label={t('review.actions.saveAndAccept')}
            className="flex-1"
            isLoading={isSubmitting}
            onPress={correction.submitWeight}
          />
        </View>
      ) : (
        <>
          <Button
            label={t('review.actions.accept')}
            isDisabled={isSubmitting}
            onPress={() => submitDecision({ ids: [weighInId], status: 'accepted' })}
          />
          <View className="flex-row gap-2">
            <Button
              label={t('review.actions.ignore')}
              variant="secondary"
              className="flex-1"
              isDisabled={isSubmitting}
              onPress={() => submitDecision({ ids: [weighInId], status: 'ignored' })}
            />
            <Button
              label={t('common.edit')}
              variant="secondary"
              className="flex-1"
              isDisabled={isSubmitting}
              onPress={correction.startEditing}
            />
          </View>
        </>
      )}
    </>
  );
}
