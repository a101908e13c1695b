import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StepDay } from '@/api/generated/client.schemas';
import { BarChart } from '@/components/charts/BarChart';
import { formatLocalDate } from '@/lib/formatDate';
import { formatInteger } from '@/lib/formatNumber';

const PLOT_HEIGHT = 112;
const MIN_AXIS_STEP_COUNT = 5000;

interface StepChartProps {
  days: StepDay[];
  averageCount: number | null;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function StepChart({
  days,
  averageCount,
  selectedIndex,
  onSelect,
}: StepChartProps): ReactNode {
  const { t } = useTranslation();

  function describeDay({ date, count }: StepDay): string {
    const day = formatLocalDate(date, { weekday: 'long' });
    return count === null
      ? t('fitness.week.emptyBar', { day })
      : t('fitness.week.bar', { day, steps: formatInteger(count) });
  }

  return (
    <BarChart
      bars={days.map((day, index) => ({
        label: formatLocalDate(day.date, { weekday: 'short' }),
        accessibilityLabel: describeDay(day),
        value: day.count,
        isFaint: index !== selectedIndex,
      }))}
      plotHeight={PLOT_HEIGHT}
      minAxisValue={MIN_AXIS_STEP_COUNT}
      referenceValue={averageCount}
      selection={{ index: selectedIndex, onChange: onSelect }}
    />
  );
}
