import { Surface } from 'heroui-native/surface';
import { cn } from 'heroui-native/utils';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** Shown at the end of the title's row. */
  accessory?: ReactNode;
  className?: string;
}

export function Card({ title, accessory, className, children }: CardProps): ReactNode {
  return (
    <Surface className={cn('gap-3', className)}>
      {title !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="heading" role="heading" className="shrink">
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </Surface>
  );
}
