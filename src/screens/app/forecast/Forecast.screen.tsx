import { useNavigation } from '@react-navigation/native';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetForecastDetail } from '@/api/generated/client';
import type { ForecastDetail } from '@/api/generated/client.schemas';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { StackScreenLayout } from '@/layouts/Screen.layout';
import { BasisCard } from './components/BasisCard';
import { ForecastExplorer } from './components/ForecastExplorer';
import { InsightCard } from './components/InsightCard';
import { MilestonesCard } from './components/MilestonesCard';
import { TargetHistoryCard } from './components/TargetHistoryCard';

function ForecastCards({ detail }: { detail: ForecastDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { forecast, basis, scenarios, insights, milestones, goalDateRange, targets } = detail;

  if (!forecast || !basis) {
    return (
      <EmptyState
        icon={ChartSpline}
        title={t('home.empty.title')}
        message={t('home.empty.message')}
        action={{ label: t('home.logWeight'), onPress: () => navigation.navigate('LogWeight') }}
      />
    );
  }
  return (
    <>
      <ForecastExplorer forecast={forecast} scenarios={scenarios} />
      <BasisCard basis={basis} />
      {milestones.length > 0 && (
        <MilestonesCard milestones={milestones} goalDateRange={goalDateRange} />
      )}
      {insights.map((insight) => (
        <InsightCard key={insight.code} insight={insight} />
      ))}
      <TargetHistoryCard targets={targets} />
    </>
  );
}

export function ForecastScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useGetForecastDetail({ query: PERSISTED_QUERY });
  return (
    <StackScreenLayout title={t('forecast.title')} onRefresh={query.refetch}>
      {query.data ? (
        <ForecastCards detail={query.data} />
      ) : (
        <QueryFallback query={query} skeletonHeights={[400, 150, 200]} />
      )}
    </StackScreenLayout>
  );
}
