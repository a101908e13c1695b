import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ForecastDetail } from '@/api/generated/client.schemas';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useUser } from '@/hooks/useHome';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/lib/formatDate';
import { formatGoalWeight } from '@/lib/formatNumber';
import { DetailRow } from './DetailRow';

export function MilestonesCard({
  milestones,
  goalDateRange,
}: Pick<ForecastDetail, 'milestones' | 'goalDateRange'>): ReactNode {
  const { t } = useTranslation();
  const { unit } = useUser();
  const today = useToday();
  const goalSubtitle = goalDateRange
    ? t('forecast.milestones.likely', {
        earliest: formatDate(goalDateRange.earliestDate, today),
        latest: formatDate(goalDateRange.latestDate, today),
      })
    : t('forecast.milestones.goal');

  return (
    <Card title={t('forecast.milestones.title')}>
      {milestones.map(({ percent, weightKg, isReached, date }) => (
        <DetailRow
          key={percent}
          icon={isReached ? Check : Flag}
          iconTone={isReached ? 'success' : 'accent'}
          title={formatGoalWeight(weightKg, unit)}
          subtitle={percent === 100 ? goalSubtitle : t('forecast.milestones.share', { percent })}
          trailing={
            <Text variant="label" tone={isReached || !date ? 'muted' : 'foreground'}>
              {date
                ? formatDate(date, today)
                : t(`forecast.milestones.${isReached ? 'reached' : 'noDate'}`)}
            </Text>
          }
        />
      ))}
    </Card>
  );
}
