import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type AccessibilityProps, Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { type BadgeTone, IconBadge } from './IconBadge';
import { Text } from './Text';

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 px-4 py-2.5';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  /** Text, or nested Text elements. */
  subtitle?: ReactNode;
  icon?: LucideIcon;
  iconTone?: BadgeTone;
  /** Shown in place of icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  className?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconTone,
  leading,
  trailing,
  hasChevron,
  onPress,
  className,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading ?? (icon && <IconBadge icon={icon} tone={iconTone} />)}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} tone="muted" size={18} />}
    </>
  );

  if (!onPress)
    return (
      <View className={cn(ROW_CLASS_NAME, className)} {...accessibilityProps}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={cn(ROW_CLASS_NAME, 'active:bg-surface-secondary', className)}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}
