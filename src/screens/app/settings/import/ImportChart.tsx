import { scaleLinear } from 'd3-scale';
import { useThemeColor } from 'heroui-native/hooks';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, G, Line, Polyline, Svg } from 'react-native-svg';
import type { ImportPoint } from '@/api/generated/client.schemas';
import { ChartLabel } from '@/components/charts/ChartLabel';
import { toDayNumber } from '@/lib/dates';
import { formatInteger } from '@/lib/formatNumber';

const HEIGHT = 170;
const PADDING = 10;
const LABEL_CHARACTER_WIDTH = 7;

interface ImportChartProps {
  /** In date order. */
  points: ImportPoint[];
  unitName: string;
}

/** Draws the file's raw values, so that a wrong unit or an outlier shows before the import. */
export function ImportChart({ points, unitName }: ImportChartProps): ReactNode {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [accentColor, separatorColor] = useThemeColor(['accent', 'separator']);
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return null;

  const values = points.map((point) => point.value);
  const maxValue = Math.max(...values) + 1;
  const formatValue = (value: number): string => `${formatInteger(value)} ${unitName}`;
  const plotRight = width - PADDING - formatValue(maxValue).length * LABEL_CHARACTER_WIDTH;
  const dayScale = scaleLinear(
    [toDayNumber(firstPoint.date), toDayNumber(lastPoint.date)],
    [PADDING, plotRight],
  );
  const valueScale = scaleLinear([Math.min(...values) - 1, maxValue], [HEIGHT - PADDING, PADDING]);
  const getX = (point: ImportPoint): number => dayScale(toDayNumber(point.date));

  return (
    <View
      accessible
      role="img"
      aria-label={t('settings.import.chartSummary', {
        first: formatValue(firstPoint.value),
        last: formatValue(lastPoint.value),
      })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        {valueScale
          .ticks(3)
          .filter(Number.isInteger)
          .map((value) => (
            <G key={value}>
              <Line
                x2={plotRight}
                y1={valueScale(value)}
                y2={valueScale(value)}
                stroke={separatorColor}
              />
              <ChartLabel x={width} y={valueScale(value) + 4} textAnchor="end">
                {formatValue(value)}
              </ChartLabel>
            </G>
          ))}
        <Polyline
          points={points.map((point) => `${getX(point)},${valueScale(point.value)}`).join(' ')}
          fill="none"
          stroke={accentColor}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={getX(lastPoint)} cy={valueScale(lastPoint.value)} r={4.5} fill={accentColor} />
      </Svg>
    </View>
  );
}
