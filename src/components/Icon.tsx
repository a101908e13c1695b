import { useThemeColor } from 'heroui-native/hooks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from './Text';

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** A decorative icon. The control that contains it carries the label. */
export function Icon({ icon: Glyph, tone = 'foreground', size = 20 }: IconProps): ReactNode {
  const color = useThemeColor(tone);
  return (
    <View aria-hidden>
      <Glyph color={color} size={size} />
    </View>
  );
}
