import type { ReactNode } from 'react';
import { Text, type Tone } from './Text';

export interface QuantityProps {
  value: string;
  unit?: string;
  variant?: 'display' | 'statistic' | 'heading';
  tone?: Tone;
}

/** A number followed by its smaller, muted unit. */
export function Quantity({ value, unit, variant = 'heading', tone }: QuantityProps): ReactNode {
  return (
    <Text variant={variant} tone={tone} className="tabular-nums">
      {value}
      {unit !== undefined && (
        <Text
          variant={variant === 'display' ? 'body' : 'caption'}
          tone="muted"
          className="tracking-normal"
        >{` ${unit}`}</Text>
      )}
    </Text>
  );
}
