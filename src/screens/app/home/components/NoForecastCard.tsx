import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Statistic } from '@/components/Statistic';
import { useHome } from '@/hooks/useHome';
import { formatReadingValue } from '@/lib/formatNumber';

export function NoForecastCard(): ReactNode {
  const { t } = useTranslation();
  const { goal, user, latestWeighIn } = useHome();
  const unitName = t(`common.units.${user.unit}`);
  return (
    <Card className="gap-0">
      <EmptyState
        icon={ChartSpline}
        title={t('home.empty.title')}
        message={t('home.empty.message')}
        className="px-0 pt-4 pb-0"
      />
      <View className="flex-row border-t border-separator pt-3">
        {latestWeighIn && (
          <Statistic
            className="flex-1 items-center"
            value={formatReadingValue(latestWeighIn.weightKg, user.unit)}
            unit={unitName}
            label={t('home.empty.weight')}
          />
        )}
        <Statistic
          className="flex-1 items-center"
          value={formatReadingValue(goal.targetWeightKg, user.unit)}
          unit={unitName}
          label={t('home.empty.goal')}
        />
      </View>
    </Card>
  );
}
