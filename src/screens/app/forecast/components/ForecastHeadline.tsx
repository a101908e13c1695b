import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Forecast, ForecastStatus, Insight } from '@/api/generated/client.schemas';
import { type ChipTone, StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { useHome } from '@/hooks/useHome';
import { useToday } from '@/hooks/useToday';
import { describeForecast } from '../wording/describeForecast';

type ChipStatus = ForecastStatus | 'provisional' | 'stale' | 'settling';

const STATUS_TONES: Record<ChipStatus, ChipTone> = {
  on_track: 'success',
  reached: 'success',
  in_range: 'success',
  behind_schedule: 'warning',
  not_on_track: 'warning',
  out_of_range: 'warning',
  provisional: 'accent',
  stale: 'default',
  settling: 'accent',
};

function getChipStatus({ status, isProvisional }: Forecast, insight: Insight | null): ChipStatus {
  if (status === 'reached') return status;
  if (insight?.code === 'stale_weigh_ins') return 'stale';
  if (insight?.code === 'resumed_weigh_ins' || insight?.code === 'uneven_progress')
    return 'settling';
  return isProvisional ? 'provisional' : status;
}

export function ForecastHeadline({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation();
  const { goal, insight, user } = useHome();
  const { lead, value, detail } = describeForecast(forecast, goal, user.unit, useToday());
  const status = getChipStatus(forecast, insight);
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
