import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { WeightChart } from '@/components/charts/WeightChart';
import type { WeightChartData } from '@/components/charts/weightChart.types';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useToday';
import { addDays, type LocalDate } from '@/lib/dates';
import { formatLocalDate } from '@/lib/formatDate';
import { getRegionalWeightUnit } from '@/lib/getRegionalWeightUnit';

const SAMPLE = {
  trendKg: 82,
  kgPerDay: -1 / 16,
  historyDays: 60,
  daysToGoal: 64,
  projectionDays: 88,
};
const CHART_HEIGHT_RATIO = 0.36;

function buildSampleData(today: LocalDate): WeightChartData {
  const getLineKg = (dayOffset: number): number => SAMPLE.trendKg + SAMPLE.kgPerDay * dayOffset;
  return {
    today,
    goal: { weightKg: getLineKg(SAMPLE.daysToGoal), date: addDays(today, SAMPLE.daysToGoal) },
    history: Array.from({ length: SAMPLE.historyDays + 1 }, (_, index) => {
      const dayOffset = index - SAMPLE.historyDays;
      const trendKg = getLineKg(dayOffset) + 0.1 * Math.sin(dayOffset / 3.5);
      return {
        date: addDays(today, dayOffset),
        trendKg,
        weightKg: trendKg - 0.3 + 0.5 * Math.sin(index ** 2),
      };
    }),
    projection: Array.from({ length: SAMPLE.projectionDays }, (_, dayOffset) => {
      const kg = getLineKg(dayOffset);
      const marginKg = 0.2 * Math.sqrt(dayOffset);
      return { date: addDays(today, dayOffset), kg, lowKg: kg - marginKg, highKg: kg + marginKg };
    }),
  };
}

export function ForecastIllustration(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { height } = useWindowDimensions();
  return (
    <View className="pt-6">
      <WeightChart
        data={buildSampleData(today)}
        unit={getRegionalWeightUnit()}
        height={height * CHART_HEIGHT_RATIO}
        summary={t('intro.forecast.title')}
      />
      <View className="absolute top-0 right-10 rounded-2xl bg-white/80 dark:bg-white/10 px-4 py-2.5">
        <Text variant="caption" className="opacity-80">
          {t('intro.forecast.goalDate')}
        </Text>
        <Text variant="statistic">
          {formatLocalDate(addDays(today, SAMPLE.daysToGoal), { day: 'numeric', month: 'long' })}
        </Text>
      </View>
    </View>
  );
}
