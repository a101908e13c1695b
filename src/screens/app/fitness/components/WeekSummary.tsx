import { Separator } from 'heroui-native/separator';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FitnessWeek } from '@/api/generated/client.schemas';
import { Quantity } from '@/components/Quantity';
import { Statistic } from '@/components/Statistic';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useToday';
import { formatLocalDate } from '@/lib/formatDate';
import { formatInteger } from '@/lib/formatNumber';
import { SourceBadge } from './SourceBadge';
import { StepChart } from './StepChart';

function formatStepCount(count: number | null): string {
  return count === null ? '–' : formatInteger(count);
}

export function WeekSummary({ week }: { week: FitnessWeek }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [selectedIndex, setSelectedIndex] = useState(week.steps.length - 1);
  const { steps, stepSource, averageStepCount } = week;
  const selectedDay = steps[selectedIndex];
  if (!selectedDay) return null;

  return (
    <>
      <View>
        <Quantity
          variant="display"
          value={formatStepCount(selectedDay.count)}
          unit={t(selectedDay.date === today ? 'fitness.units.stepsToday' : 'fitness.units.steps')}
        />
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="caption" tone="muted">
            {formatLocalDate(selectedDay.date, {
              weekday: 'short',
              day: 'numeric',
              month: 'short',
            })}
          </Text>
          {stepSource && (
            <View className="flex-row items-center gap-1.5">
              <SourceBadge {...stepSource} size={18} />
              <Text variant="caption" tone="muted">
                {stepSource.sourceApp}
              </Text>
            </View>
          )}
        </View>
      </View>
      <StepChart
        days={steps}
        averageCount={averageStepCount}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <Separator />
      <View className="flex-row flex-wrap justify-between gap-3">
        <Statistic
          className="grow"
          label={t('fitness.week.averageSteps')}
          value={formatStepCount(averageStepCount)}
        />
        <Statistic
          className="grow"
          label={t('fitness.week.workouts', { count: week.workoutCount })}
          value={formatInteger(week.workoutCount)}
        />
        <Statistic
          className="grow"
          label={t('fitness.week.workoutTime')}
          value={formatInteger(week.workoutDurationMin)}
          unit={t('fitness.units.minutes')}
        />
      </View>
    </>
  );
}
