import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IntakeTarget } from '@/api/generated/client.schemas';
import { Card } from '@/components/Card';
import { Quantity } from '@/components/Quantity';
import { Text } from '@/components/Text';
import { useHome } from '@/hooks/useHome';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/lib/formatDate';
import { formatInteger } from '@/lib/formatNumber';
import { DetailRow } from './DetailRow';

const MAX_ROW_COUNT = 6;

export function TargetHistoryCard({ targets }: { targets: IntakeTarget[] }): ReactNode {
  const { t } = useTranslation();
  const { goal } = useHome();
  const today = useToday();
  return (
    <Card title={t('forecast.targets.title')}>
      <Text variant="caption" tone="muted" className="-mt-2">
        {t(goal.isAtIntakeFloor ? 'forecast.targets.atFloor' : 'forecast.targets.explanation')}
      </Text>
      {targets
        .slice(0, MAX_ROW_COUNT)
        .map(({ effectiveDate, kcal, allowanceDayKcal, otherDayKcal }, index) => (
          <DetailRow
            key={effectiveDate}
            title={t(index === 0 ? 'forecast.targets.current' : 'forecast.targets.past', {
              date: formatDate(effectiveDate, today),
            })}
            subtitle={
              allowanceDayKcal !== otherDayKcal &&
              t('forecast.targets.allowance', {
                allowance: formatInteger(allowanceDayKcal),
                other: formatInteger(otherDayKcal),
              })
            }
            trailing={
              <Quantity
                value={formatInteger(kcal)}
                unit={t('common.units.kcal')}
                tone={index === 0 ? 'accent' : 'muted'}
              />
            }
          />
        ))}
    </Card>
  );
}
