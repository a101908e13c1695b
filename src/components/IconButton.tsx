import { Button as HeroButton } from 'heroui-native/button';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import type { Tone } from './Text';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'ghost' | 'tertiary' | 'primary';
  tone?: Tone;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'ghost',
  tone = variant === 'primary' ? 'accent-foreground' : 'foreground',
  isDisabled,
  className,
}: IconButtonProps): ReactNode {
  return (
    <HeroButton
      isIconOnly
      variant={variant}
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      className={cn('size-11 rounded-full', className)}
    >
      <Icon icon={icon} tone={tone} size={22} />
    </HeroButton>
  );
}
