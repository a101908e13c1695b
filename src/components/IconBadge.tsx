import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';

const BACKGROUND_CLASS_NAMES = {
  accent: 'bg-accent-soft',
  success: 'bg-success-soft',
  warning: 'bg-warning-soft',
  danger: 'bg-danger-soft',
  muted: 'bg-surface-secondary',
};

export type BadgeTone = keyof typeof BACKGROUND_CLASS_NAMES;

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: BadgeTone;
  isLarge?: boolean;
}

export function IconBadge({ icon, tone = 'accent', isLarge }: IconBadgeProps): ReactNode {
  return (
    <View
      className={cn(
        'items-center justify-center',
        isLarge ? 'size-18 rounded-3xl' : 'size-10 rounded-xl',
        BACKGROUND_CLASS_NAMES[tone],
      )}
    >
      <Icon icon={icon} tone={tone} size={isLarge ? 32 : 20} />
    </View>
  );
}
