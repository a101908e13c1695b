import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Forecast } from '@/api/generated/client.schemas';
import { Statistic } from '@/components/Statistic';
import { useHome } from '@/hooks/useHome';
import { useToday } from '@/hooks/useToday';
import { formatInteger, formatWeightValue } from '@/lib/formatNumber';
import { computeDisplayedChangeKg } from '@/lib/units';
import { formatHorizon, formatProbability } from '../../forecast/wording/formatFigures';

export function ForecastStatistics({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation();
  const { goal, user } = useHome();
  const today = useToday();
  const isReached = forecast.status === 'reached';
  const referenceKg = isReached ? goal.startWeightKg : goal.targetWeightKg;
  const distanceKg = Math.abs(computeDisplayedChangeKg(referenceKg, forecast.trendKg, user.unit));
  const remainingLabel = t(goal.type === 'maintain' ? 'home.fromGoal' : 'home.toGo');
  const percentUnit = t('common.units.percent');

  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2 border-t border-separator pt-3">
      {!isReached && (
        <Statistic
          className="grow basis-25"
          value={formatProbability(forecast.successProbability)}
          unit={percentUnit}
          label={formatHorizon(forecast.probabilityHorizon, today)}
        />
      )}
      <Statistic
        className="grow"
        value={formatInteger(forecast.adherence * 100)}
        unit={percentUnit}
        label={t('home.adherence')}
      />
      <Statistic
        className="grow"
        value={formatWeightValue(distanceKg, user.unit)}
        unit={t(`common.units.${user.unit}`)}
        label={isReached ? t('home.sinceStart') : remainingLabel}
      />
    </View>
  );
}
