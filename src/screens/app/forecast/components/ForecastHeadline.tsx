import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Forecast, ForecastStatus } from '@/api/generated/client.schemas';
import { type ChipTone, StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { useHome } from '@/hooks/useHome';
import { useToday } from '@/hooks/useToday';
import { describeForecast } from '../wording/describeForecast';

const STATUS_TONES: Record<ForecastStatus | 'provisional', ChipTone> = {
  on_track: 'success',
  reached: 'success',
  in_range: 'success',
  behind_schedule: 'warning',
  not_on_track: 'warning',
  out_of_range: 'warning',
  provisional: 'accent',
};

export function ForecastHeadline({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation();
  const { goal, user } = useHome();
  const { lead, value, detail } = describeForecast(forecast, goal, user.unit, useToday());
  const status =
    forecast.isProvisional && forecast.status !== 'reached' ? 'provisional' : forecast.status;
  return (
    <View>
      <View className="flex-row items-center gap-2">
        <Text variant="caption" tone="muted" className="flex-1">
          {lead}
        </Text>
        <StatusChip label={t(`forecast.status.${status}`)} tone={STATUS_TONES[status]} />
      </View>
      <Text variant="display">{value}</Text>
      <Text variant="caption" tone="muted">
        {detail}
      </Text>
    </View>
  );
}
