import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Text, type Tone } from './Text';

export interface QuantityProps {
  value: string;
  unit?: string;
  variant?: 'display' | 'statistic' | 'heading';
  tone?: Tone;
}

/**
 * A number followed by its smaller, muted unit. The unit sets no line height, because Android
 * would apply it to the whole line and clip the number.
 */
export function Quantity({ value, unit, variant = 'heading', tone }: QuantityProps): ReactNode {
  return (
    <Text variant={variant} tone={tone} className="tabular-nums">
      {value}
      {unit !== undefined && (
        <Text
          variant={variant}
          tone="muted"
          className={cn(
            'font-normal tracking-normal',
            variant === 'display' ? 'text-[16px]' : 'text-[13px]',
          )}
        >{` ${unit}`}</Text>
      )}
    </Text>
  );
}
