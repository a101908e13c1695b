import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useToday';
import { toLocalDate } from '@/lib/dates';
import { formatRelativeDate, formatTime } from '@/lib/formatDate';

interface MealTimeButtonProps {
  eatenAt: Date;
  timeZone: string;
  isExpanded: boolean;
  onPress: () => void;
}

export function MealTimeButton({
  eatenAt,
  timeZone,
  isExpanded,
  onPress,
}: MealTimeButtonProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const time = `${formatRelativeDate(toLocalDate(eatenAt, timeZone), today)}, ${formatTime(eatenAt, timeZone)}`;
  return (
    <Pressable
      role="button"
      aria-label={t('meal.changeTime', { time })}
      aria-expanded={isExpanded}
      hitSlop={4}
      onPress={onPress}
      className="max-w-[46%] min-h-9 flex-row items-center gap-1.5 rounded-3xl bg-surface-secondary px-3 active:opacity-70"
    >
      <Icon icon={Clock} tone={isExpanded ? 'accent' : 'foreground'} size={16} />
      <Text variant="caption" maxFontSizeMultiplier={1.3} className="shrink font-medium">
        {time}
      </Text>
    </Pressable>
  );
}
