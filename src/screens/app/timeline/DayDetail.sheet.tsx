import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DaySummary } from '@/api/generated/client.schemas';
import { Text } from '@/components/Text';
import { useUser } from '@/hooks/useHome';
import { useToday } from '@/hooks/useToday';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { formatRelativeDate } from '@/lib/formatDate';
import { formatKcal, formatWeight } from '@/lib/formatNumber';
import type { RootScreenProps } from '@/navigation/routes.types';
import { MealTotals } from '@/screens/app/meal/components/MealTotals';
import { listEatenItems } from '@/sync/mergeQueuedLogs';
import { useTimelineDays } from '@/sync/useTimelineDays';
import { CompletenessChoice } from './components/CompletenessChoice';

function TargetAndTrend({ summary: { target, trendKg } }: { summary: DaySummary }): ReactNode {
  const { t } = useTranslation();
  const { unit } = useUser();
  const kcal = formatKcal(target.kcal);
  return (
    <Text variant="caption" tone="muted" className="px-1">
      {trendKg === null
        ? t('timeline.day.target', { kcal })
        : t('timeline.day.targetAndTrend', { kcal, weight: formatWeight(trendKg, unit) })}
    </Text>
  );
}

export function DayDetailSheet({ route }: RootScreenProps<'DayDetail'>): ReactNode {
  const today = useToday();
  const { date } = route.params;
  const day = useTimelineDays().days.find((candidate) => candidate.date === date);
  const summary = day?.summary;

  return (
    <SheetLayout title={formatRelativeDate(date, today)}>
      <MealTotals items={day ? listEatenItems(day) : []} />
      {summary && <TargetAndTrend summary={summary} />}
      {summary && date <= today && (
        <CompletenessChoice summary={summary} isToday={date === today} />
      )}
    </SheetLayout>
  );
}
