import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native-svg';
import type { Tone } from '../Text';

export function ChartLabel({ tone = 'muted', ...props }: TextProps & { tone?: Tone }): ReactNode {
  return (
    <Text fill={useThemeColor(tone)} fontFamily="Manrope_600SemiBold" fontSize={12} {...props} />
  );
}
