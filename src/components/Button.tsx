import { Button as HeroButton, type ButtonVariant } from 'heroui-native/button';
import { useThemeColor } from 'heroui-native/hooks';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from './Icon';
import { Text, type Tone } from './Text';

const VARIANTS = {
  primary: { base: 'primary', labelTone: 'accent-foreground', iconTone: 'accent-foreground' },
  secondary: { base: 'tertiary', labelTone: 'foreground', iconTone: 'accent' },
  link: { base: 'ghost', labelTone: 'accent', iconTone: 'accent' },
  muted: { base: 'ghost', labelTone: 'muted', iconTone: 'muted' },
  danger: { base: 'danger', labelTone: 'danger-foreground', iconTone: 'danger-foreground' },
  dangerLink: { base: 'ghost', labelTone: 'danger', iconTone: 'danger' },
} satisfies Record<string, { base: ButtonVariant; labelTone: Tone; iconTone: Tone }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactNode {
  const { base, labelTone, iconTone } = VARIANTS[variant];
  const indicatorColor = useThemeColor(labelTone);
  return (
    <HeroButton
      variant={base}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={cn('h-auto py-2', size === 'small' ? 'min-h-11 gap-1.5' : 'min-h-13', className)}
    >
      {isLoading && <ActivityIndicator aria-hidden color={indicatorColor} />}
      {icon && !isLoading && <Icon icon={icon} tone={iconTone} size={size === 'small' ? 18 : 20} />}
      <Text
        tone={labelTone}
        className={cn('shrink text-center font-semibold', size === 'small' && 'text-[15px]')}
      >
        {label}
      </Text>
    </HeroButton>
  );
}
