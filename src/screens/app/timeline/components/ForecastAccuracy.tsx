import { cn } from 'heroui-native/utils';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SnapshotPoint } from '@/api/generated/client.schemas';
import { EmptyState } from '@/components/EmptyState';
import { Statistic } from '@/components/Statistic';
import { Text } from '@/components/Text';
import { useUser } from '@/hooks/useHome';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/lib/formatDate';
import { formatInteger, formatWeightValue } from '@/lib/formatNumber';
import type { CheckedPoint } from '../hooks/usePastForecasts';
import { PastForecastChart } from './PastForecastChart';

interface ForecastAccuracyProps {
  horizonWeeks: number;
  checkedPoints: CheckedPoint[];
  upcomingPoints: SnapshotPoint[];
}

function LegendEntry({
  label,
  colorClassName,
}: {
  label: string;
  colorClassName: string;
}): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={cn('h-1 w-4 rounded-full', colorClassName)} />
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  );
}

function AccuracyStatistics({ points }: { points: CheckedPoint[] }): ReactNode {
  const { t } = useTranslation();
  const { unit } = useUser();
  const totalMissKg = points.reduce((sum, { missKg }) => sum + Math.abs(missKg), 0);
  const withinRangeCount = points.filter(
    ({ actualKg, lowKg, highKg }) => actualKg >= lowKg && actualKg <= highKg,
  ).length;
  return (
    <View className="flex-row flex-wrap gap-2 border-t border-separator pt-3">
      <Statistic
        className="grow"
        label={t('timeline.forecasts.averageMiss')}
        value={formatWeightValue(totalMissKg / points.length, unit)}
        unit={t(`common.units.${unit}`)}
      />
      <Statistic
        className="grow"
        label={t('timeline.forecasts.withinRange')}
        value={formatInteger((withinRangeCount / points.length) * 100)}
        unit={t('common.units.percent')}
      />
      <Statistic
        className="grow"
        label={t('timeline.forecasts.checked')}
        value={formatInteger(points.length)}
      />
    </View>
  );
}

export function ForecastAccuracy({
  horizonWeeks,
  checkedPoints,
  upcomingPoints,
}: ForecastAccuracyProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  if (checkedPoints.length === 0) {
    const date = formatDate(upcomingPoints.at(-1)?.date ?? today, today, 'long');
    return (
      <EmptyState
        icon={Hourglass}
        title={t('timeline.forecasts.notDue')}
        message={t('timeline.forecasts.firstResult', { date })}
        className="pb-2"
      />
    );
  }

  return (
    <>
      <PastForecastChart points={[...upcomingPoints, ...checkedPoints].reverse()} />
      <View className="flex-row flex-wrap gap-x-4">
        <LegendEntry label={t('timeline.forecasts.legend.actual')} colorClassName="bg-foreground" />
        <LegendEntry
          label={t('timeline.forecasts.legend.forecast', { count: horizonWeeks })}
          colorClassName="bg-accent"
        />
      </View>
      <AccuracyStatistics points={checkedPoints} />
    </>
  );
}
