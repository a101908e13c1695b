import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/components/ListRow';
import { Quantity } from '@/components/Quantity';
import { Text } from '@/components/Text';
import { useUser } from '@/hooks/useHome';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate } from '@/lib/formatDate';
import { formatWeightValue } from '@/lib/formatNumber';
import { getDirection } from '../getDirection';
import type { CheckedPoint } from '../hooks/usePastForecasts';

export function ForecastMissRow({ point }: { point: CheckedPoint }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { unit } = useUser();
  const forecast = formatWeightValue(point.kg, unit);
  const actual = formatWeightValue(point.actualKg, unit);
  // Taken from the rounded values, so that the three numbers of the row agree.
  const miss = Number(actual) - Number(forecast);

  return (
    <ListRow
      accessible
      title={formatRelativeDate(point.date, today)}
      subtitle={t('timeline.forecasts.comparison', { forecast, actual })}
      trailing={
        <View className="items-end">
          <Quantity value={Math.abs(miss).toFixed(1)} unit={t(`common.units.${unit}`)} />
          <Text variant="caption" tone="muted">
            {t(`timeline.forecasts.miss.${getDirection(miss)}`)}
          </Text>
        </View>
      }
    />
  );
}
