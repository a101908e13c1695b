import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import type { Forecast } from '@/api/generated/client.schemas';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useToday } from '@/hooks/useToday';
import { toLocalDate } from '@/lib/dates';
import { formatDate, formatTime } from '@/lib/formatDate';
import { ForecastChart } from '../../forecast/components/ForecastChart';
import { ForecastHeadline } from '../../forecast/components/ForecastHeadline';
import type { ChartWindow } from '../../forecast/selectChartData';
import { ForecastStatistics } from './ForecastStatistics';

const CHART_HEIGHT = 170;

function chooseChartWindow({ isProvisional, status }: Forecast): ChartWindow {
  // A history of a few days would be invisible beside half a year of projection.
  if (isProvisional) return { pastDays: 28, futureDays: 28 };
  const isAtGoal = status === 'reached' || status === 'in_range' || status === 'out_of_range';
  return { pastDays: 90, futureDays: isAtGoal ? 28 : 182 };
}

export function ForecastCard({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const timeZone = useServices().clock.getTimeZone();
  const computedDate = toLocalDate(forecast.computedAt, timeZone);
  const openForecast = (): void => navigation.navigate('Forecast');

  return (
    <Card className="gap-1 pb-1">
      <ForecastHeadline forecast={forecast} />
      <ForecastChart
        forecast={forecast}
        window={chooseChartWindow(forecast)}
        height={CHART_HEIGHT}
        onPress={openForecast}
      />
      <ForecastStatistics forecast={forecast} />
      <Pressable
        role="button"
        onPress={openForecast}
        className="-mt-1 min-h-11 flex-row items-center gap-0.5 active:opacity-60"
      >
        <Text variant="caption" tone="muted" className="flex-1">
          {t(computedDate === today ? 'home.updatedToday' : 'home.updatedEarlier', {
            date: formatDate(computedDate, today),
            time: formatTime(forecast.computedAt, timeZone),
          })}
        </Text>
        <Text variant="caption" tone="accent" className="font-semibold">
          {t('home.openForecast')}
        </Text>
        <Icon icon={ChevronRight} tone="accent" size={16} />
      </Pressable>
    </Card>
  );
}
