import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { type BadgeTone, IconBadge } from './IconBadge';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  tone?: BadgeTone;
  title: string;
  message: string;
  action?: ButtonProps;
  className?: string;
}

/** Says why there is nothing to show and what to do next. children follow the action. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  className,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View className={cn('grow items-center justify-center gap-5 px-4 py-8', className)}>
      <IconBadge icon={icon} tone={tone} isLarge />
      <View className="max-w-80 gap-1.5">
        <Text variant="statistic" role="heading" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      </View>
      <View className="min-w-48 gap-1">
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}
