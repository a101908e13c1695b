import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FlaggedWeighIn } from '@/api/generated/client.schemas';
import { FormTextField } from '@/components/fields/FormTextField';
import { IconBadge } from '@/components/IconBadge';
import { Quantity } from '@/components/Quantity';
import { Text } from '@/components/Text';
import { useUser } from '@/hooks/useHome';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate, formatTime } from '@/lib/formatDate';
import { formatReadingValue } from '@/lib/formatNumber';
import { SourceBadge } from '../../fitness/components/SourceBadge';
import type { WeightCorrection } from '../hooks/useWeightCorrection';
import { RangeScale } from './RangeScale';

interface ReviewDetailProps {
  weighIn: FlaggedWeighIn;
  correction: WeightCorrection;
}

/** Accepting other weigh-ins can move the range onto one that is still flagged. */
function compareWithRange({
  weightKg,
  expectedRange,
}: FlaggedWeighIn): 'below' | 'above' | 'within' {
  if (expectedRange && weightKg < expectedRange.lowKg) return 'below';
  return expectedRange && weightKg > expectedRange.highKg ? 'above' : 'within';
}

export function ReviewDetail({ weighIn, correction }: ReviewDetailProps): ReactNode {
  const { t } = useTranslation();
  const { unit } = useUser();
  const today = useToday();
  const weightKg = correction.typedWeightKg ?? weighIn.weightKg;
  const { expectedRange, sourceApp, sourceIcon, localDate, takenAt, timeZone } = weighIn;
  const time = `${formatRelativeDate(localDate, today)}, ${formatTime(takenAt, timeZone)}`;

  return (
    <>
      {correction.isEditing && (
        <FormProvider {...correction.form}>
          <FormTextField
            name="weight"
            label={t('review.detail.correctWeight')}
            suffix={t(`common.units.${unit}`)}
            inputMode="decimal"
            autoFocus
            selectTextOnFocus
            onSubmitEditing={correction.submitWeight}
          />
        </FormProvider>
      )}
      <View className="gap-4 rounded-3xl border border-border p-4">
        <View>
          <View className="flex-row items-center justify-between">
            <Quantity
              variant="display"
              value={formatReadingValue(weightKg, unit)}
              unit={t(`common.units.${unit}`)}
            />
            {sourceApp ? (
              <SourceBadge sourceApp={sourceApp} sourceIcon={sourceIcon} />
            ) : (
              <IconBadge icon={MessageSquareText} />
            )}
          </View>
          <Text
            variant="caption"
            tone="muted"
          >{`${time} · ${sourceApp ?? t('review.checkIn')}`}</Text>
        </View>
        {expectedRange && <RangeScale weightKg={weightKg} range={expectedRange} unit={unit} />}
      </View>
      {!correction.isEditing && (
        <Text tone="muted" className="px-1">
          {t(`review.detail.${compareWithRange(weighIn)}`)}
        </Text>
      )}
    </>
  );
}
