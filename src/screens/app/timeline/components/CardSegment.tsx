import { cn } from 'heroui-native/utils';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

interface CardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card whose rows are separate items of a virtualised list. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  return (
    <View
      className={cn(
        'overflow-hidden bg-surface',
        isFirst && 'rounded-t-3xl pt-1.5',
        isLast && 'mb-1.5 rounded-b-3xl pb-1.5',
      )}
    >
      {children}
    </View>
  );
}
