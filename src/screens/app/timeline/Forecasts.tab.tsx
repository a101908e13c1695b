import { useNavigation } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { SegmentedControl } from '@/components/SegmentedControl';
import { CardSegment } from './components/CardSegment';
import { ForecastAccuracy } from './components/ForecastAccuracy';
import { ForecastMissRow } from './components/ForecastMissRow';
import { PagedList } from './components/PagedList';
import { SUMMARY_POINT_COUNT, usePastForecasts } from './hooks/usePastForecasts';

const HORIZONS_WEEKS = [1, 4, 12];

export function ForecastsTab(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [horizonWeeks, setHorizonWeeks] = useState(1);
  const { checkedPoints, upcomingPoints, query } = usePastForecasts(horizonWeeks * 7);
  const hasSnapshots = checkedPoints.length + upcomingPoints.length > 0;

  const summaryCard = (
    <Card title={t('timeline.forecasts.title')} className="mb-3">
      <SegmentedControl
        label={t('timeline.forecasts.horizon')}
        options={HORIZONS_WEEKS.map((count) => ({
          value: String(count),
          label: t('timeline.forecasts.weeksAhead', { count }),
        }))}
        value={String(horizonWeeks)}
        onChange={(value) => setHorizonWeeks(Number(value))}
      />
      <ForecastAccuracy
        horizonWeeks={horizonWeeks}
        checkedPoints={checkedPoints.slice(0, SUMMARY_POINT_COUNT)}
        upcomingPoints={upcomingPoints}
      />
    </Card>
  );
  const emptyState = (
    <EmptyState
      icon={Target}
      title={t('timeline.forecasts.emptyTitle')}
      message={t('timeline.forecasts.emptyMessage')}
      action={{
        label: t('timeline.weeks.logWeight'),
        onPress: () => navigation.navigate('LogWeight'),
      }}
      className="pt-24"
    />
  );

  return (
    <PagedList
      query={query}
      data={checkedPoints}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === checkedPoints.length - 1}>
          <ForecastMissRow point={item} />
        </CardSegment>
      )}
      keyExtractor={({ date }) => date}
      ListHeaderComponent={hasSnapshots ? summaryCard : null}
      emptyState={hasSnapshots ? null : emptyState}
    />
  );
}
