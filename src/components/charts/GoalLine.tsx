import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Line, Rect } from 'react-native-svg';
import type { WeightUnit } from '@/api/generated/client.schemas';
import { formatGoalWeight } from '@/lib/formatNumber';
import { ChartLabel } from './ChartLabel';
import type { ChartScales } from './chartScales';
import type { WeightChartData } from './weightChart.types';

const LABEL_HEIGHT = 15;

interface GoalLineProps {
  goal: NonNullable<WeightChartData['goal']>;
  /** The weight at the chart's left edge. The label goes on the other side of the line. */
  firstWeightKg: number;
  scales: ChartScales;
  unit: WeightUnit;
}

export function GoalLine({
  goal,
  firstWeightKg,
  scales: { plot, getX, getY },
  unit,
}: GoalLineProps): ReactNode {
  const { t } = useTranslation();
  const [success, surface] = useThemeColor(['success', 'surface']);
  const weight = formatGoalWeight(goal.weightKg, unit);
  const goalY = getY(goal.weightKg);
  const rangeTopY = getY(goal.weightKg + (goal.toleranceKg ?? 0));
  const isLabelBelow =
    !goal.toleranceKg && firstWeightKg > goal.weightKg && goalY + LABEL_HEIGHT < plot.bottom;

  if (goalY > plot.bottom) {
    return (
      <ChartLabel tone="success" x={0} y={plot.bottom - 2}>
        {t('forecast.chart.goalBelow', { weight })}
      </ChartLabel>
    );
  }
  if (goalY < plot.top) {
    return (
      <ChartLabel tone="success" x={0} y={plot.top + 6}>
        {t('forecast.chart.goalAbove', { weight })}
      </ChartLabel>
    );
  }
  return (
    <>
      <Rect
        x={0}
        y={rangeTopY}
        width={plot.right}
        height={2 * (goalY - rangeTopY)}
        rx={8}
        fill={success}
        opacity={0.08}
      />
      <Line
        x1={0}
        x2={plot.right}
        y1={goalY}
        y2={goalY}
        stroke={success}
        strokeWidth={1.5}
        strokeDasharray="3 4"
      />
      <ChartLabel tone="success" x={0} y={isLabelBelow ? goalY + LABEL_HEIGHT : rangeTopY - 6}>
        {t('forecast.chart.goal', { weight })}
      </ChartLabel>
      {goal.date !== null && getX(goal.date) <= plot.right && (
        <Circle
          cx={getX(goal.date)}
          cy={goalY}
          r={5}
          fill={surface}
          stroke={success}
          strokeWidth={3}
        />
      )}
    </>
  );
}
