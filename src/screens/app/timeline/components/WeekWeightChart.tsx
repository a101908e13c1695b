import { scaleLinear } from 'd3-scale';
import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';
import type { DaySummary, WeightUnit } from '@/api/generated/client.schemas';
import { formatLocalDate } from '@/lib/formatDate';
import { formatWeight } from '@/lib/formatNumber';

const HEIGHT = 56;
const DOT_RADIUS = 3.5;
/** Keeps a steady week from looking volatile. */
const MIN_HALF_RANGE_KG = 0.75;

interface WeekWeightChartProps {
  days: DaySummary[];
  averageKg: number;
  unit: WeightUnit;
}

/** Daily weights around a dotted line at their average. */
export function WeekWeightChart({ days, averageKg, unit }: WeekWeightChartProps): ReactNode {
  const { t } = useTranslation();
  const [accent, muted] = useThemeColor(['accent', 'muted']);
  const points = days.flatMap(({ date, weightKg }, index) =>
    weightKg === null ? [] : { date, weightKg, x: `${((index + 0.5) / days.length) * 100}%` },
  );
  const halfRangeKg = Math.max(
    MIN_HALF_RANGE_KG,
    ...points.map(({ weightKg }) => Math.abs(weightKg - averageKg)),
  );
  const getY = scaleLinear(
    [averageKg - halfRangeKg, averageKg + halfRangeKg],
    [HEIGHT - DOT_RADIUS, DOT_RADIUS],
  );
  const values = points
    .map(
      ({ date, weightKg }) =>
        `${formatLocalDate(date, { weekday: 'long' })} ${formatWeight(weightKg, unit)}`,
    )
    .join(', ');

  return (
    <View accessible role="img" aria-label={t('timeline.weeks.weightChart', { values })}>
      <Svg width="100%" height={HEIGHT}>
        <Line
          x1="2%"
          x2="98%"
          y1={HEIGHT / 2}
          y2={HEIGHT / 2}
          stroke={muted}
          strokeOpacity={0.5}
          strokeDasharray="2 4"
        />
        {points.map((point, index) => {
          const previous = points[index - 1] ?? point;
          return (
            <G key={point.date}>
              <Line
                x1={previous.x}
                y1={getY(previous.weightKg)}
                x2={point.x}
                y2={getY(point.weightKg)}
                stroke={accent}
                strokeWidth={2}
              />
              <Circle cx={point.x} cy={getY(point.weightKg)} r={DOT_RADIUS} fill={accent} />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
