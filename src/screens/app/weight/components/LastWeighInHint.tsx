import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/Text';
import { useUser } from '@/hooks/useHome';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate } from '@/lib/formatDate';
import { formatReadingValue } from '@/lib/formatNumber';
import { useLatestWeighIn } from '../hooks/useLatestWeighIn';

export function LastWeighInHint(): ReactNode {
  const { t } = useTranslation();
  const { unit } = useUser();
  const today = useToday();
  const weighIn = useLatestWeighIn();
  if (!weighIn) return null;
  return (
    <Text variant="caption" tone="muted" className="-mt-1 text-center">
      {t('weight.last', {
        weight: `${formatReadingValue(weighIn.weightKg, unit)} ${t(`common.units.${unit}`)}`,
        date: formatRelativeDate(weighIn.localDate, today),
      })}
    </Text>
  );
}
