import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { WeightUnit } from '@/api/generated/client.schemas';
import { formatDate } from '@/lib/formatDate';
import { formatWeight, formatWeightValue } from '@/lib/formatNumber';
import { playSelectionHaptic } from '@/lib/haptics';
import { Text } from '../Text';
import type { ChartScales } from './chartScales';
import type { HistoryPoint, ProjectionPoint, WeightChartData } from './weightChart.types';

const DRAG_THRESHOLD = 8;
const TOOLTIP_GAP = 10;

type ChartPoint = HistoryPoint | ProjectionPoint;

interface ChartInspectorProps {
  data: WeightChartData;
  scales: ChartScales;
  unit: WeightUnit;
  onPress?: () => void;
}

function findNearestPoint(
  { history, projection }: WeightChartData,
  { getX }: ChartScales,
  x: number,
): ChartPoint {
  const getDistance = (point: ChartPoint): number => Math.abs(getX(point.date) - x);
  return [...history, ...projection].reduce((nearest, point) =>
    getDistance(point) < getDistance(nearest) ? point : nearest,
  );
}

function PointValues({ point, unit }: { point: ChartPoint; unit: WeightUnit }): ReactNode {
  const { t } = useTranslation();
  if ('kg' in point) {
    return (
      <>
        <Text variant="caption" className="font-semibold">
          {t('forecast.chart.projected', { weight: formatWeight(point.kg, unit) })}
        </Text>
        <Text variant="footnote" tone="muted">
          {t('forecast.chart.range', {
            low: formatWeightValue(point.lowKg, unit),
            high: formatWeight(point.highKg, unit),
          })}
        </Text>
      </>
    );
  }
  return (
    <>
      <Text variant="caption" className="font-semibold">
        {t('forecast.chart.trend', { weight: formatWeight(point.trendKg, unit) })}
      </Text>
      {point.weightKg !== null && (
        <Text variant="footnote" tone="muted">
          {t('forecast.chart.reading', { weight: formatWeight(point.weightKg, unit) })}
        </Text>
      )}
    </>
  );
}

/** The drag layer. It holds the selection, so dragging re-renders neither the chart nor its screen. */
export function ChartInspector({ data, scales, unit, onPress }: ChartInspectorProps): ReactNode {
  const [point, setPoint] = useState<ChartPoint | null>(null);
  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Pan()
          .runOnJS(true)
          .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
          .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
          .onUpdate(({ x }) => setPoint(findNearestPoint(data, scales, x)))
          .onFinalize(() => setPoint(null)),
        Gesture.Tap()
          .runOnJS(true)
          .maxDistance(DRAG_THRESHOLD)
          .onStart(() => onPress?.()),
      ),
    [data, scales, onPress],
  );

  useEffect(() => {
    if (point) playSelectionHaptic();
  }, [point]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="absolute inset-0">
        {point && <PointMarker point={point} data={data} scales={scales} unit={unit} />}
      </View>
    </GestureDetector>
  );
}

function PointMarker({
  point,
  data,
  scales: { plot, getX, getY },
  unit,
}: ChartInspectorProps & { point: ChartPoint }): ReactNode {
  const x = getX(point.date);
  const y = getY('kg' in point ? point.kg : point.trendKg);
  const tooltipPosition =
    x < plot.right / 2 ? { left: x + TOOLTIP_GAP } : { right: plot.right - x + TOOLTIP_GAP };
  return (
    <View className="pointer-events-none" style={{ width: plot.right, height: plot.bottom }}>
      <View className="absolute h-full w-px bg-muted" style={{ left: x }} />
      <View
        className="absolute -mt-1.5 -ml-1.5 size-3 rounded-full border-2 border-surface bg-foreground"
        style={{ left: x, top: y }}
      />
      <View
        className="absolute rounded-xl bg-surface-secondary px-3 py-1.5"
        style={tooltipPosition}
      >
        <Text variant="footnote" tone="muted">
          {formatDate(point.date, data.today)}
        </Text>
        <PointValues point={point} unit={unit} />
      </View>
    </View>
  );
}
