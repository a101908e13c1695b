import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Forecast, Scenario } from '@/api/generated/client.schemas';
import { WeightChart } from '@/components/charts/WeightChart';
import { useHome } from '@/hooks/useHome';
import { useToday } from '@/hooks/useToday';
import { type ChartWindow, selectChartData } from '../selectChartData';
import { describeForecast } from '../wording/describeForecast';

interface ForecastChartProps {
  forecast: Forecast;
  window: ChartWindow;
  height: number;
  scenario?: Scenario;
  onPress?: () => void;
}

export function ForecastChart({
  forecast,
  window,
  scenario,
  ...chartProps
}: ForecastChartProps): ReactNode {
  const { t } = useTranslation();
  const { goal, user } = useHome();
  const today = useToday();
  return (
    <WeightChart
      {...chartProps}
      data={selectChartData({ forecast, goal, today, window, scenario })}
      unit={user.unit}
      summary={t('forecast.chart.summary', {
        ...describeForecast(forecast, goal, user.unit, today),
      })}
    />
  );
}
