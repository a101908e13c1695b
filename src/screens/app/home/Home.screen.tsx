import { useQueryClient } from '@tanstack/react-query';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getGetHomeQueryKey } from '@/api/generated/client';
import { Notice } from '@/components/Notice';
import { useHome } from '@/hooks/useHome';
import { TabScreenLayout } from '@/layouts/Screen.layout';
import { useHealthConnection } from '../fitness/hooks/useHealthConnection';
import { InsightCard } from '../forecast/components/InsightCard';
import { ReviewNotice } from '../review/ReviewNotice';
import { SyncNotice } from '../timeline/SyncNotice';
import { AdherenceCard } from './components/AdherenceCard';
import { DraftMealNotice } from './components/DraftMealNotice';
import { ForecastCard } from './components/ForecastCard';
import { GoalDateNotice } from './components/GoalDateNotice';
import { GoalReachedCard } from './components/GoalReachedCard';
import { IntakeCard } from './components/IntakeCard';
import { LogButtons } from './components/LogButtons';
import { NoForecastCard } from './components/NoForecastCard';
import { QuotaRow } from './components/QuotaRow';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const healthConnection = useHealthConnection();
  const { goal, forecast, insight, adherence, draftMeals } = useHome();
  const isInsightUrgent = insight?.tone === 'warning' || insight?.tone === 'caution';

  function refreshHome(): Promise<void> {
    void healthConnection.requestSync();
    return queryClient.refetchQueries({ queryKey: getGetHomeQueryKey() });
  }

  return (
    <TabScreenLayout title={t('common.appName')} onRefresh={refreshHome}>
      <SyncNotice />
      <ReviewNotice />
      {goal.status === 'reached' && <GoalReachedCard />}
      {forecast ? <ForecastCard forecast={forecast} /> : <NoForecastCard />}
      <LogButtons />
      <QuotaRow />
      {draftMeals.map((meal) => (
        <DraftMealNotice key={meal.id} meal={meal} />
      ))}
      {insight && isInsightUrgent && <InsightCard insight={insight} />}
      {forecast?.isProvisional && (
        <Notice
          icon={Sprout}
          title={t('home.learning.title')}
          subtitle={t('home.learning.message')}
        />
      )}
      <IntakeCard />
      {insight && !isInsightUrgent && <InsightCard insight={insight} />}
      <GoalDateNotice goal={goal} />
      <AdherenceCard adherence={adherence} />
    </TabScreenLayout>
  );
}
