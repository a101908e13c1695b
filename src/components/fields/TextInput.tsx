import { Input } from 'heroui-native/input';
import { cn } from 'heroui-native/utils';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';

export interface TextInputProps extends ComponentProps<typeof Input> {
  /** A unit or an icon, shown inside the input's end. */
  suffix?: ReactNode;
}

/** An input with no visible label. Give it an aria-label. */
export function TextInput({ suffix, className, ...inputProps }: TextInputProps): ReactNode {
  return (
    <View className="justify-center">
      <Input
        variant="secondary"
        maxFontSizeMultiplier={2}
        className={cn('min-h-13 rounded-2xl px-4 text-[16px]', suffix && 'pr-12', className)}
        {...inputProps}
      />
      <View className="pointer-events-none absolute right-4">
        {typeof suffix === 'string' ? (
          <Text tone="muted" maxFontSizeMultiplier={1.3}>
            {suffix}
          </Text>
        ) : (
          suffix
        )}
      </View>
    </View>
  );
}
