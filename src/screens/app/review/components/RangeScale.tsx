import { scaleLinear } from 'd3-scale';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ExpectedRange, WeightUnit } from '@/api/generated/client.schemas';
import { Text } from '@/components/Text';
import { describeRange } from '../describeRange';

const MARGIN_PERCENT = 6;
const TICK_COUNT = 41;
const MAJOR_TICK_INTERVAL = 5;

interface RangeScaleProps {
  weightKg: number;
  range: ExpectedRange;
  unit: WeightUnit;
}

/** A ruler that shows the reading beside its expected range. */
export function RangeScale({ weightKg, range, unit }: RangeScaleProps): ReactNode {
  const { t } = useTranslation();
  const { lowKg, highKg } = range;
  const rangeText = describeRange(range, unit);
  const getPercent = scaleLinear(
    [Math.min(weightKg, lowKg), Math.max(weightKg, highKg)],
    [MARGIN_PERCENT, 100 - MARGIN_PERCENT],
  );

  return (
    <View accessible role="img" aria-label={rangeText} className="gap-2">
      <View className="h-10 flex-row items-center justify-between">
        {Array.from({ length: TICK_COUNT }, (_, index) => (
          <View
            key={index}
            className={cn('w-px bg-muted/50', index % MAJOR_TICK_INTERVAL === 0 ? 'h-4' : 'h-2')}
          />
        ))}
        <View
          className="absolute inset-y-1 rounded-lg border border-success bg-success/20"
          style={{ left: `${getPercent(lowKg)}%`, right: `${100 - getPercent(highKg)}%` }}
        />
        <View
          className="absolute inset-y-0 -ml-0.5 w-1 rounded-full bg-warning"
          style={{ left: `${getPercent(weightKg)}%` }}
        />
      </View>
      <View
        className={cn(
          'flex-wrap justify-between gap-x-3',
          weightKg > highKg ? 'flex-row-reverse' : 'flex-row',
        )}
      >
        <Text variant="caption" tone="warning" className="font-medium">
          {t('review.detail.reading')}
        </Text>
        <Text variant="caption" tone="success" className="font-medium">
          {rangeText}
        </Text>
      </View>
    </View>
  );
}
