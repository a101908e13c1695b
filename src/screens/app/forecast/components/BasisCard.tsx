import Flame from 'lucide-react-native/icons/flame';
import Target from 'lucide-react-native/icons/target';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ForecastBasis } from '@/api/generated/client.schemas';
import { Card } from '@/components/Card';
import { Quantity } from '@/components/Quantity';
import { useUser } from '@/hooks/useHome';
import { formatInteger, formatWeightValue } from '@/lib/formatNumber';
import { DetailRow } from './DetailRow';

export function BasisCard({ basis }: { basis: ForecastBasis }): ReactNode {
  const { t } = useTranslation();
  const { unit } = useUser();
  const { typicalMiss } = basis;
  return (
    <Card title={t('forecast.basis.title')}>
      <DetailRow
        icon={Flame}
        title={t('forecast.basis.burn')}
        subtitle={
          basis.isTdeeLearned
            ? t('forecast.basis.learned', { count: basis.completeDayCount })
            : t('forecast.basis.formula')
        }
        trailing={<Quantity value={formatInteger(basis.tdeeKcal)} unit={t('common.units.kcal')} />}
      />
      <DetailRow
        icon={Utensils}
        title={t('forecast.basis.eat')}
        subtitle={t(
          basis.recentCompleteDayCount > 0 ? 'forecast.basis.fromLogs' : 'forecast.basis.fromScale',
        )}
        trailing={
          <Quantity value={formatInteger(basis.recentIntakeKcal)} unit={t('common.units.kcal')} />
        }
      />
      <DetailRow
        icon={Target}
        title={t('forecast.basis.miss')}
        subtitle={
          typicalMiss
            ? t('forecast.basis.missDetail', { weeks: Math.round(typicalMiss.horizonDays / 7) })
            : t('forecast.basis.noMiss')
        }
        trailing={
          typicalMiss && (
            <Quantity
              value={formatWeightValue(typicalMiss.missKg, unit)}
              unit={t(`common.units.${unit}`)}
            />
          )
        }
      />
    </Card>
  );
}
