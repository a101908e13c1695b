import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Svg } from 'react-native-svg';
import type { WeightUnit } from '@/api/generated/client.schemas';
import { ChartAxes } from './ChartAxes';
import { ChartInspector } from './ChartInspector';
import { createChartScales } from './chartScales';
import { GoalLine } from './GoalLine';
import type { WeightChartData } from './weightChart.types';
import { WeightSeries } from './WeightSeries';

const REVEAL_DURATION_MS = 600;

interface WeightChartProps {
  data: WeightChartData;
  unit: WeightUnit;
  height: number;
  /** What a screen reader says in place of the picture. */
  summary: string;
  onPress?: () => void;
}

/** Uncovers its children from the left, once. */
function HorizontalReveal({ width, children }: PropsWithChildren<{ width: number }>): ReactNode {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ width: width * progress.get() }));
  useEffect(() => progress.set(withTiming(1, { duration: REVEAL_DURATION_MS })), [progress]);
  return (
    <Animated.View style={[{ position: 'absolute', overflow: 'hidden' }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

export function WeightChart({ data, unit, height, summary, onPress }: WeightChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const scales = createChartScales(data, unit, width, height);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={{ height }}
    >
      {width > 0 && (
        <>
          <HorizontalReveal width={width}>
            <Svg width={width} height={height}>
              <ChartAxes scales={scales} today={data.today} />
              <WeightSeries data={data} scales={scales} />
              {data.goal && (
                <GoalLine
                  goal={data.goal}
                  firstWeightKg={data.history[0]?.trendKg ?? 0}
                  scales={scales}
                  unit={unit}
                />
              )}
            </Svg>
          </HorizontalReveal>
          <ChartInspector data={data} scales={scales} unit={unit} onPress={onPress} />
        </>
      )}
    </View>
  );
}
