import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import type { SnapshotPoint } from '@/api/generated/client.schemas';
import { ChartAxes } from '@/components/charts/ChartAxes';
import { createChartScales } from '@/components/charts/chartScales';
import { WeightSeries } from '@/components/charts/WeightSeries';
import { useUser } from '@/hooks/useHome';
import { useToday } from '@/hooks/useToday';
import { isChecked } from '../hooks/usePastForecasts';

const HEIGHT = 200;

/** Draws predictions, oldest first, with their band and the actual weight on each date. */
export function PastForecastChart({ points }: { points: SnapshotPoint[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { unit } = useUser();
  const [width, setWidth] = useState(0);
  const actualPoints = points
    .filter(isChecked)
    .map(({ date, actualKg }) => ({ date, kg: actualKg }));
  const fittedPoints = points.flatMap((point) =>
    [point.lowKg, point.highKg, point.actualKg ?? point.kg].map((kg) => ({ ...point, kg })),
  );
  const scales = createChartScales(
    { today, history: [], projection: fittedPoints },
    unit,
    width,
    HEIGHT,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('timeline.forecasts.chart')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: HEIGHT }}
    >
      {width > 0 && (
        <Svg width="100%" height={HEIGHT}>
          <ChartAxes scales={scales} today={today} />
          <WeightSeries
            data={{ today, history: [], projection: points, comparison: actualPoints }}
            scales={scales}
          />
        </Svg>
      )}
    </View>
  );
}
