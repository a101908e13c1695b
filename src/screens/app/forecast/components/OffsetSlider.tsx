import { Slider } from 'heroui-native/slider';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { playSelectionHaptic } from '@/lib/haptics';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface OffsetSliderProps {
  label: string;
  valueText: string;
  /** The selectable values, ascending. */
  offsets: number[];
  offset: number;
  onChange: (offset: number) => void;
}

/** A slider whose fill runs from zero to the thumb, in either direction. */
export function OffsetSlider({
  label,
  valueText,
  offsets,
  offset,
  onChange,
}: OffsetSliderProps): ReactNode {
  const maxIndex = offsets.length - 1;
  const selectedIndex = offsets.indexOf(offset);
  const zeroIndex = Math.max(0, offsets.indexOf(0));
  const fillStartPercent = (100 * Math.min(selectedIndex, zeroIndex)) / maxIndex;
  const fillWidthPercent = (100 * Math.abs(selectedIndex - zeroIndex)) / maxIndex;

  function selectIndex(index: number): void {
    const newOffset = offsets[index];
    if (newOffset === undefined || newOffset === offset) return;
    playSelectionHaptic();
    onChange(newOffset);
  }

  return (
    <Slider
      minValue={0}
      maxValue={maxIndex}
      value={selectedIndex}
      onChange={(index) => selectIndex(Number(index))}
    >
      <Slider.Track className="h-11 bg-transparent">
        <View className="h-2 rounded-full bg-surface-secondary px-3.5">
          <View
            className="h-2 bg-accent"
            style={{ marginLeft: `${fillStartPercent}%`, width: `${fillWidthPercent}%` }}
          />
        </View>
        <Slider.Thumb
          accessible
          aria-label={label}
          aria-valuetext={valueText}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          classNames={{ thumbContainer: 'size-7 rounded-full', thumbKnob: 'rounded-full bg-white' }}
        />
      </Slider.Track>
    </Slider>
  );
}
