import { scaleLinear } from 'd3-scale';
import { useThemeColor } from 'heroui-native/hooks';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from '@/components/Text';
import { playSelectionHaptic } from '@/lib/haptics';

const MIN_BAR_HEIGHT = 4;

interface Bar {
  label: string;
  accessibilityLabel: string;
  /** Null draws only the track. */
  value: number | null;
  /** The height of the grey track behind the bar, such as a target. */
  trackValue?: number;
  isFaint?: boolean;
}

interface BarChartProps {
  bars: Bar[];
  plotHeight: number;
  /** The axis reaches at least this value, so that small values do not fill the plot. */
  minAxisValue?: number;
  /** Drawn as a dashed line. */
  referenceValue?: number | null;
  /** Makes the bars a radio group. */
  selection?: { index: number; onChange: (index: number) => void };
}

export function BarChart({
  bars,
  plotHeight,
  minAxisValue = 1,
  referenceValue = null,
  selection,
}: BarChartProps): ReactNode {
  const lineColor = useThemeColor('muted');
  const maxValue = Math.max(
    minAxisValue,
    referenceValue ?? 0,
    ...bars.flatMap(({ value, trackValue }) => [value ?? 0, trackValue ?? 0]),
  );
  const scale = scaleLinear([0, maxValue], [0, plotHeight]);
  const getHeight = (value = 0): number => Math.max(MIN_BAR_HEIGHT, scale(value));

  function selectBar(index: number): void {
    playSelectionHaptic();
    selection?.onChange(index);
  }

  function renderBar(
    { label, accessibilityLabel, value, trackValue, isFaint }: Bar,
    index: number,
  ): ReactNode {
    const isSelected = index === selection?.index;
    const content = (
      <>
        <View className="w-2/3" style={{ height: plotHeight }}>
          {(value === null || trackValue !== undefined) && (
            <View
              className="absolute inset-x-0 bottom-0 rounded-lg bg-surface-secondary"
              style={{ height: getHeight(trackValue) }}
            />
          )}
          {value !== null && (
            <View
              className={cn(
                'absolute inset-x-0 bottom-0 rounded-lg',
                isFaint ? 'bg-accent/35' : 'bg-accent',
              )}
              style={{ height: getHeight(value) }}
            />
          )}
        </View>
        <Text
          variant="footnote"
          tone={isSelected ? 'foreground' : 'muted'}
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      </>
    );
    const columnProps = {
      'aria-label': accessibilityLabel,
      className: 'flex-1 items-center gap-1.5',
    };
    return selection ? (
      <Pressable
        key={index}
        role="radio"
        aria-checked={isSelected}
        onPress={() => selectBar(index)}
        {...columnProps}
      >
        {content}
      </Pressable>
    ) : (
      <View key={index} accessible role="img" {...columnProps}>
        {content}
      </View>
    );
  }

  return (
    <View className="flex-row">
      {bars.map(renderBar)}
      {referenceValue !== null && (
        <View
          aria-hidden
          className="pointer-events-none absolute inset-x-1.5"
          style={{ top: plotHeight - scale(referenceValue) }}
        >
          <Svg width="100%" height={2}>
            <Line x2="100%" y1={1} y2={1} stroke={lineColor} strokeDasharray="3 4" />
          </Svg>
        </View>
      )}
    </View>
  );
}
