import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError } from '@/api/errors';
import { useSetDayCompleteness } from '@/api/generated/client';
import type { DaySummary } from '@/api/generated/client.schemas';
import { ErrorText } from '@/components/ErrorText';
import { RadioRow } from '@/components/RadioRow';
import { Text } from '@/components/Text';

const CHOICES = [
  { key: 'automatic', isComplete: null },
  { key: 'complete', isComplete: true },
  { key: 'incomplete', isComplete: false },
] as const;

interface CompletenessChoiceProps {
  summary: DaySummary;
  isToday: boolean;
}

export function CompletenessChoice({ summary, isToday }: CompletenessChoiceProps): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const mutation = useSetDayCompleteness({
    mutation: { onSuccess: () => queryClient.invalidateQueries() },
  });
  const selectedValue = mutation.isPending
    ? mutation.variables.data.isComplete
    : summary.completenessOverride;

  function describeAutomaticResult(): string | undefined {
    if (summary.completenessOverride !== null) return undefined;
    if (isToday) return t('timeline.day.decidedTomorrow');
    return t(summary.isComplete ? 'timeline.day.looksComplete' : 'timeline.days.looksIncomplete');
  }

  return (
    <View className="gap-2 border-t border-separator pt-4">
      <View>
        <Text variant="heading" role="heading">
          {t('timeline.day.completeness')}
        </Text>
        <Text variant="caption" tone="muted">
          {t('timeline.day.completenessDetail')}
        </Text>
      </View>
      <View role="radiogroup" aria-label={t('timeline.day.completeness')} className="-mx-4">
        {CHOICES.map(({ key, isComplete }) => (
          <RadioRow
            key={key}
            title={t(`timeline.day.${key}`)}
            subtitle={isComplete === null && describeAutomaticResult()}
            isSelected={isComplete === selectedValue}
            onPress={() => mutation.mutate({ date: summary.date, data: { isComplete } })}
          />
        ))}
      </View>
      {mutation.isError && <ErrorText message={describeError(mutation.error)} />}
    </View>
  );
}
