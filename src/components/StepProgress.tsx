import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function StepProgress({
  stepIndex,
  stepCount,
}: {
  stepIndex: number;
  stepCount: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.step', { number: stepIndex + 1, total: stepCount })}
      className="flex-1 flex-row gap-1.5"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={cn(
            'h-1.5 flex-1 rounded-full',
            index <= stepIndex ? 'bg-accent' : 'bg-surface-secondary',
          )}
        />
      ))}
    </View>
  );
}
