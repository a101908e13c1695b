import type { UseQueryResult } from '@tanstack/react-query';
import { daysInWeek } from 'date-fns/constants';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FitnessWeek } from '@/api/generated/client.schemas';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { QueryFallback } from '@/components/QueryFallback';
import { useToday } from '@/hooks/useToday';
import { addDays } from '@/lib/dates';
import { formatDate, formatLocalDate } from '@/lib/formatDate';
import { WeekSummary } from './WeekSummary';

interface WeekCardProps {
  query: UseQueryResult<FitnessWeek, unknown>;
  weeksAgo: number;
  onChangeWeek: (weeksAgo: number) => void;
}

export function WeekCard({ query, weeksAgo, onChangeWeek }: WeekCardProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const endDate = addDays(today, -weeksAgo * daysInWeek);
  const startDate = addDays(endDate, 1 - daysInWeek);
  const dateRange = `${formatLocalDate(startDate, { day: 'numeric', month: 'short' })} – ${formatDate(endDate, today)}`;
  // Offline, the placeholder would keep showing another week's figures under this week's dates.
  const week = query.isPlaceholderData && query.isPaused ? undefined : query.data;

  return (
    <Card
      title={weeksAgo === 0 ? t('fitness.week.current') : dateRange}
      accessory={
        <View className="-my-2.5 -mr-2.5 flex-row">
          <IconButton
            icon={ChevronLeft}
            label={t('fitness.week.previous')}
            onPress={() => onChangeWeek(weeksAgo + 1)}
          />
          <IconButton
            icon={ChevronRight}
            label={t('fitness.week.next')}
            isDisabled={weeksAgo === 0}
            onPress={() => onChangeWeek(weeksAgo - 1)}
          />
        </View>
      }
    >
      {week ? <WeekSummary week={week} /> : <QueryFallback query={query} skeletonHeights={[300]} />}
    </Card>
  );
}
