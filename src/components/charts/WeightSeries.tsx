import { area, curveMonotoneX, line } from 'd3-shape';
import { useThemeColor } from 'heroui-native/hooks';
import { type ReactNode, useId } from 'react';
import {
  Circle,
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Mask,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { countDaysBetween } from '@/lib/dates';
import type { ChartScales } from './chartScales';
import type {
  HistoryPoint,
  LinePoint,
  ProjectionPoint,
  WeightChartData,
} from './weightChart.types';

/** The trend restarts after a longer gap, so no line is drawn across it. */
const MAX_CONNECTED_GAP_DAYS = 60;

function splitTrendAtGaps(history: HistoryPoint[]): LinePoint[][] {
  const segments: LinePoint[][] = [];
  history.forEach(({ date, trendKg }, index) => {
    const previous = history[index - 1];
    if (!previous || countDaysBetween(previous.date, date) > MAX_CONNECTED_GAP_DAYS)
      segments.push([]);
    segments.at(-1)?.push({ date, kg: trendKg });
  });
  return segments;
}

export function WeightSeries({
  data,
  scales: { plot, getX, getY },
}: {
  data: WeightChartData;
  scales: ChartScales;
}): ReactNode {
  const [accent, muted, foreground, surface] = useThemeColor([
    'accent',
    'muted',
    'foreground',
    'surface',
  ]);
  const id = useId();
  const drawLine = line<LinePoint>(
    (point) => getX(point.date),
    (point) => getY(point.kg),
  );
  const drawBand = area<ProjectionPoint>(
    (point) => getX(point.date),
    (point) => getY(point.lowKg),
    (point) => getY(point.highKg),
  ).curve(curveMonotoneX);
  // One path of round-capped strokes costs far less than a native view for each reading.
  const readingsPath = data.history
    .map(({ date, weightKg }) => (weightKg === null ? '' : `M${getX(date)},${getY(weightKg)}h0.01`))
    .join('');
  const latestPoint = data.history.at(-1);
  const comparisonEnd = data.comparison?.at(-1);

  return (
    <>
      <Defs>
        <LinearGradient id={`${id}band`} x1="0" x2="1" y1="0" y2="0">
          <Stop offset="0" stopColor={accent} stopOpacity={0.3} />
          <Stop offset="1" stopColor={accent} stopOpacity={0.04} />
        </LinearGradient>
        <LinearGradient id={`${id}fade`} x1="0" x2="0" y1="0" y2="1">
          <Stop offset="0" stopColor="white" stopOpacity={0} />
          <Stop offset="0.14" stopColor="white" />
          <Stop offset="0.86" stopColor="white" />
          <Stop offset="1" stopColor="white" stopOpacity={0} />
        </LinearGradient>
        <Mask id={`${id}edges`}>
          <Rect width={plot.right} height={plot.bottom} fill={`url(#${id}fade)`} />
        </Mask>
        <ClipPath id={`${id}plot`}>
          <Rect width={plot.right} height={plot.bottom} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id}plot)`} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={drawBand(data.projection) ?? ''}
          fill={`url(#${id}band)`}
          mask={`url(#${id}edges)`}
        />
        <Path d={readingsPath} stroke={muted} strokeOpacity={0.55} strokeWidth={3.5} />
        <Path
          d={splitTrendAtGaps(data.history)
            .map((segment) => drawLine(segment))
            .join('')}
          stroke={accent}
          strokeWidth={3}
        />
        <Path
          d={drawLine(data.projection) ?? ''}
          stroke={accent}
          strokeWidth={2.5}
          strokeDasharray="1.5 6"
        />
        <Path d={drawLine(data.comparison ?? []) ?? ''} stroke={foreground} strokeWidth={2} />
        {comparisonEnd && (
          <Circle
            cx={getX(comparisonEnd.date)}
            cy={getY(comparisonEnd.kg)}
            r={4.5}
            fill={foreground}
          />
        )}
      </G>
      {latestPoint && (
        <Circle
          cx={getX(latestPoint.date)}
          cy={getY(latestPoint.trendKg)}
          r={6}
          fill={accent}
          stroke={surface}
          strokeWidth={2}
        />
      )}
    </>
  );
}
