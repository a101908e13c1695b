import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { FlaggedWeighIn } from '@/api/generated/client.schemas';
import { IconButton } from '@/components/IconButton';
import { Quantity } from '@/components/Quantity';
import { Text } from '@/components/Text';
import { useUser } from '@/hooks/useHome';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate } from '@/lib/formatDate';
import { formatReadingValue } from '@/lib/formatNumber';
import { describeRange } from '../describeRange';
import type { Review } from '../hooks/useReview';

interface FlaggedRowProps {
  weighIn: FlaggedWeighIn;
  review: Review;
  onPress: () => void;
}

export function FlaggedRow({ weighIn, review, onPress }: FlaggedRowProps): ReactNode {
  const { t } = useTranslation();
  const { unit } = useUser();
  const { id, weightKg, localDate, sourceApp, expectedRange } = weighIn;
  const date = formatRelativeDate(localDate, useToday());
  const weight = { value: formatReadingValue(weightKg, unit), unit: t(`common.units.${unit}`) };

  return (
    <View className="mb-2 flex-row items-center gap-2 rounded-3xl border border-border pr-3">
      <Pressable
        role="button"
        accessibilityHint={t('review.list.rowHint')}
        onPress={() => onPress()}
        className="flex-1 py-3 pl-4 active:opacity-70"
      >
        <Quantity variant="statistic" {...weight} />
        <Text
          variant="caption"
          tone="muted"
        >{`${date} · ${sourceApp ?? t('review.checkIn')}`}</Text>
        {expectedRange && (
          <Text variant="caption" tone="success">
            {describeRange(expectedRange, unit)}
          </Text>
        )}
      </Pressable>
      <IconButton
        icon={X}
        variant="tertiary"
        label={t('review.list.ignore', { ...weight, date })}
        isDisabled={review.isSubmitting}
        onPress={() => review.submitDecision({ ids: [id], status: 'ignored' })}
      />
      <IconButton
        icon={Check}
        variant="tertiary"
        tone="accent"
        label={t('review.list.accept', { ...weight, date })}
        isDisabled={review.isSubmitting}
        onPress={() => review.submitDecision({ ids: [id], status: 'accepted' })}
      />
    </View>
  );
}
