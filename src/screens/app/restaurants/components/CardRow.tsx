import { cn } from 'heroui-native/utils';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

interface CardRowProps extends PropsWithChildren {
  index: number;
  rowCount: number;
}

/** Draws one row's share of a card, for a virtualized list, which cannot wrap its rows in one. */
export function CardRow({ index, rowCount, children }: CardRowProps): ReactNode {
  return (
    <View
      className={cn(
        'mx-4 overflow-hidden bg-surface',
        index === 0 && 'rounded-t-3xl pt-1.5',
        index === rowCount - 1 && 'mb-3 rounded-b-3xl pb-1.5',
      )}
    >
      {index > 0 && <View className="mx-4 h-px bg-surface-secondary" />}
      {children}
    </View>
  );
}
