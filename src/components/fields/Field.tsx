import { cn } from 'heroui-native/utils';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorText } from '../ErrorText';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string;
  className?: string;
}

/** A label, a control, and its error or hint. */
export function Field({
  label,
  hint,
  error,
  className,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <View className={cn('gap-1.5', className)}>
      <Text variant="caption" tone="muted" className="px-1 font-medium">
        {label}
      </Text>
      {children}
      <ErrorText message={error} className="px-1" />
      {!error && hint !== undefined && (
        <Text variant="caption" tone="muted" className="px-1">
          {hint}
        </Text>
      )}
    </View>
  );
}
