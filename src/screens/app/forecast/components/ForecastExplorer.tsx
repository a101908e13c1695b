import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Forecast, Scenario } from '@/api/generated/client.schemas';
import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ForecastChart } from './ForecastChart';
import { ForecastHeadline } from './ForecastHeadline';
import { WhatIfCard } from './WhatIfCard';

const CHART_HEIGHT = 220;
const RANGES = ['month', 'quarter', 'halfYear', 'year', 'all'] as const;
const DAYS_BY_RANGE = { month: 30, quarter: 91, halfYear: 182, year: 365, all: Infinity };

/** The chart with its range control, and the what-if slider that draws on it. */
export function ForecastExplorer({
  forecast,
  scenarios,
}: {
  forecast: Forecast;
  scenarios: Scenario[];
}): ReactNode {
  const { t } = useTranslation();
  const [range, setRange] = useState<(typeof RANGES)[number]>('halfYear');
  const [offsetKcal, setOffsetKcal] = useState(0);
  const scenario = scenarios.find((candidate) => candidate.offsetKcal >= offsetKcal);

  return (
    <>
      <Card>
        <ForecastHeadline forecast={forecast} />
        <ForecastChart
          forecast={forecast}
          window={{ pastDays: DAYS_BY_RANGE[range], futureDays: DAYS_BY_RANGE[range] }}
          scenario={scenario?.offsetKcal ? scenario : undefined}
          height={CHART_HEIGHT}
        />
        <SegmentedControl
          label={t('forecast.rangeLabel')}
          options={RANGES.map((value) => ({ value, label: t(`forecast.ranges.${value}`) }))}
          value={range}
          onChange={setRange}
        />
      </Card>
      {scenario && scenarios.length > 1 && (
        <WhatIfCard
          forecast={forecast}
          scenarios={scenarios}
          scenario={scenario}
          onChange={setOffsetKcal}
        />
      )}
    </>
  );
}
