import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate } from '@/lib/formatDate';
import type { MergedDay } from '@/sync/mergeQueuedLogs';
import { describeIntake } from '../describeIntake';

export function DayHeader({ day }: { day: MergedDay }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Pressable
      role="button"
      accessibilityHint={t('timeline.days.openHint')}
      onPress={() => navigation.navigate('DayDetail', { date: day.date })}
      className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3 py-2.5 pl-1 active:opacity-60"
    >
      <Text variant="heading">{formatRelativeDate(day.date, today)}</Text>
      <View className="shrink flex-row items-center gap-0.5">
        <Text variant="caption" tone="muted" className="shrink tabular-nums">
          {describeIntake(day, today)}
        </Text>
        <Icon icon={ChevronRight} tone="muted" size={16} />
      </View>
    </Pressable>
  );
}
