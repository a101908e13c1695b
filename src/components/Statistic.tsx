import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Quantity, type QuantityProps } from './Quantity';
import { Text } from './Text';

interface StatisticProps extends Omit<QuantityProps, 'variant'> {
  label: string;
  className?: string;
}

/** One column of a row of statistics. */
export function Statistic({ label, className = 'flex-1', ...quantity }: StatisticProps): ReactNode {
  return (
    <View accessible className={className}>
      <Quantity variant="statistic" {...quantity} />
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  );
}
