import { LinearGradient } from 'expo-linear-gradient';
import { cn } from 'heroui-native/utils';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUniwind } from 'uniwind';

const DARK_COLORS = ['#1560C4', '#0D2A55', '#0A1426'] as const;
const LIGHT_COLORS = ['#A6CEFF', '#DAEBFF', '#FFFFFF'] as const;

/** The blue panel behind illustrations. */
export function HeroPanel({
  className,
  children,
}: PropsWithChildren<{ className?: string }>): ReactNode {
  const isDark = useUniwind().theme === 'dark';
  return (
    <View className={cn('justify-center overflow-hidden rounded-4xl', className)}>
      <LinearGradient
        colors={isDark ? DARK_COLORS : LIGHT_COLORS}
        locations={[0, 0.4, 1]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
