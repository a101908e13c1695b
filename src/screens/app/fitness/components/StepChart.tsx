import { scaleLinear } from 'd3-scale';
import { useThemeColor } from 'heroui-native/hooks';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { StepDay } from '@/api/generated/client.schemas';
import { Text } from '@/components/Text';
import type { LocalDate } from '@/lib/dates';
import { formatLocalDate } from '@/lib/formatDate';
import { formatInteger } from '@/lib/formatNumber';
import { playSelectionHaptic } from '@/lib/haptics';

const PLOT_HEIGHT = 112;
const MIN_BAR_HEIGHT = 4;
/** Keeps a week with few steps from filling the plot. */
const MIN_AXIS_STEP_COUNT = 5000;

interface StepChartProps {
  days: StepDay[];
  averageCount: number | null;
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** One selectable bar a day, with the average as a dashed line. */
export function StepChart({
  days,
  averageCount,
  selectedDate,
  onSelect,
}: StepChartProps): ReactNode {
  const { t } = useTranslation();
  const lineColor = useThemeColor('muted');
  const maxCount = Math.max(MIN_AXIS_STEP_COUNT, ...days.map(({ count }) => count ?? 0));
  const getHeight = scaleLinear([0, maxCount], [0, PLOT_HEIGHT]);

  function describeDay({ date, count }: StepDay): string {
    const day = formatLocalDate(date, { weekday: 'long' });
    return count === null
      ? t('fitness.week.emptyBar', { day })
      : t('fitness.week.bar', { day, steps: formatInteger(count) });
  }

  function selectDate(date: LocalDate): void {
    playSelectionHaptic();
    onSelect(date);
  }

  return (
    <View className="-mx-1.5 flex-row">
      {days.map((day) => {
        const isSelected = day.date === selectedDate;
        return (
          <Pressable
            key={day.date}
            role="radio"
            aria-checked={isSelected}
            aria-label={describeDay(day)}
            onPress={() => selectDate(day.date)}
            className="flex-1 gap-1.5 active:opacity-70"
          >
            <View className="justify-end px-1.5" style={{ height: PLOT_HEIGHT }}>
              <View
                className={cn(
                  'rounded-lg',
                  isSelected ? 'bg-accent' : 'bg-accent/35',
                  day.count === null && 'bg-surface-secondary',
                )}
                style={{ height: Math.max(MIN_BAR_HEIGHT, getHeight(day.count ?? 0)) }}
              />
            </View>
            <Text
              variant="footnote"
              tone={isSelected ? 'foreground' : 'muted'}
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {formatLocalDate(day.date, { weekday: 'short' })}
            </Text>
          </Pressable>
        );
      })}
      {averageCount !== null && (
        <View
          aria-hidden
          className="pointer-events-none absolute inset-x-1.5"
          style={{ top: PLOT_HEIGHT - getHeight(averageCount) }}
        >
          <Svg width="100%" height={2}>
            <Line x2="100%" y1={1} y2={1} stroke={lineColor} strokeDasharray="3 4" />
          </Svg>
        </View>
      )}
    </View>
  );
}
