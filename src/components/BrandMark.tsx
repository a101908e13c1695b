import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import iconSource from '@/assets/images/icon.png';

export function BrandMark({ size }: { size: number }): ReactNode {
  return (
    <Image
      accessibilityLabel=""
      source={iconSource}
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    />
  );
}
