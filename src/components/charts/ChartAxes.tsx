import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Line } from 'react-native-svg';
import type { LocalDate } from '@/lib/dates';
import { formatLocalDate } from '@/lib/formatDate';
import { ChartLabel } from './ChartLabel';
import { type ChartScales, listDateTicks } from './chartScales';

const LABEL_HALF_WIDTH = 21;
const MIN_TICK_SPACING = 50;
const TICK_COUNT = 4;

function listSpacedTicks(scales: ChartScales): LocalDate[] {
  const ticks = listDateTicks(scales, TICK_COUNT);
  const tickStride = Math.ceil((ticks.length * MIN_TICK_SPACING) / scales.plot.right);
  return ticks.filter((_date, index) => index % tickStride === 0);
}

function chooseTickFormat(ticks: LocalDate[]): Intl.DateTimeFormatOptions {
  if (ticks.every((date) => date.endsWith('-01'))) return { month: 'short' };
  return { day: 'numeric', month: 'short' };
}

export function ChartAxes({ scales, today }: { scales: ChartScales; today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const separatorColor = useThemeColor('separator');
  const { plot, weightScale, getX } = scales;
  const todayX = getX(today);
  const todayLabelX = Math.max(todayX, LABEL_HALF_WIDTH);
  const dateTicks = listSpacedTicks(scales);
  const tickFormat = chooseTickFormat(dateTicks);
  const visibleTicks = dateTicks.filter(
    (date) =>
      getX(date) >= LABEL_HALF_WIDTH && Math.abs(getX(date) - todayLabelX) > 2 * LABEL_HALF_WIDTH,
  );

  return (
    <>
      {weightScale.ticks(3).map((weight) => (
        <ChartLabel key={weight} x={plot.right + 8} y={weightScale(weight) + 4}>
          {weight}
        </ChartLabel>
      ))}
      {visibleTicks.map((date) => (
        <ChartLabel key={date} x={getX(date)} y={plot.bottom + 18} textAnchor="middle">
          {formatLocalDate(
            date,
            date.endsWith('-01-01') && !tickFormat.day ? { year: 'numeric' } : tickFormat,
          )}
        </ChartLabel>
      ))}
      {todayX <= plot.right && (
        <>
          <Line x1={todayX} x2={todayX} y1={plot.top} y2={plot.bottom} stroke={separatorColor} />
          <ChartLabel tone="foreground" x={todayLabelX} y={plot.bottom + 18} textAnchor="middle">
            {t('common.today')}
          </ChartLabel>
        </>
      )}
    </>
  );
}
