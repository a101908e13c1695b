import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const HALF_PERIOD_MS = 500;
const MIN_SCALE = 0.7;

/** A shape that grows and shrinks continuously. */
export function Pulse({
  className,
  delayMs = 0,
}: {
  className: string;
  delayMs?: number;
}): ReactNode {
  const scale = useSharedValue(MIN_SCALE);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(
      withDelay(delayMs, withRepeat(withTiming(1, { duration: HALF_PERIOD_MS }), -1, true)),
    );
  }, [delayMs, scale]);

  return (
    <Animated.View style={style}>
      <View className={className} />
    </Animated.View>
  );
}
