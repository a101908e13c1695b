import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Text } from './Text';

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  accessibilityLabel?: string;
  className?: string;
}

export function ChoiceChip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  accessibilityLabel = label,
  className,
}: ChoiceChipProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={cn(
        'min-h-11 items-center justify-center rounded-3xl px-4 active:opacity-70',
        isSelected ? 'bg-accent' : 'bg-surface-secondary',
        className,
      )}
    >
      <Text
        variant="label"
        tone={isSelected ? 'accent-foreground' : 'foreground'}
        className="text-[14px]"
      >
        {label}
      </Text>
    </Pressable>
  );
}
