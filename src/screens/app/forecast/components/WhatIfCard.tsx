import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Forecast, Scenario } from '@/api/generated/client.schemas';
import { Card } from '@/components/Card';
import { Statistic } from '@/components/Statistic';
import { Text } from '@/components/Text';
import { useHome } from '@/hooks/useHome';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/lib/formatDate';
import { formatWeightValue } from '@/lib/formatNumber';
import {
  describeChanceChange,
  describeDateChange,
  describeIntakeChange,
} from '../wording/describeScenario';
import { formatProbability } from '../wording/formatFigures';
import { OffsetSlider } from './OffsetSlider';

interface WhatIfCardProps {
  forecast: Forecast;
  scenarios: Scenario[];
  scenario: Scenario;
  onChange: (offsetKcal: number) => void;
}

export function WhatIfCard({
  forecast,
  scenarios,
  scenario,
  onChange,
}: WhatIfCardProps): ReactNode {
  const { t } = useTranslation();
  const { goal, user } = useHome();
  const today = useToday();
  const intakeChange = describeIntakeChange(scenario);
  const paceSign = scenario.trendKgPerWeek > 0 ? '+' : '';

  return (
    <Card
      title={t('forecast.whatIf.title')}
      accessory={
        <Text variant="label" tone="accent">
          {intakeChange}
        </Text>
      }
      className="gap-1"
    >
      <OffsetSlider
        label={t('forecast.whatIf.slider')}
        valueText={intakeChange}
        offsets={scenarios.map(({ offsetKcal }) => offsetKcal)}
        offset={scenario.offsetKcal}
        onChange={onChange}
      />
      <View className="flex-row gap-3">
        {goal.type === 'maintain' ? (
          <Statistic
            value={paceSign + formatWeightValue(scenario.trendKgPerWeek, user.unit, 2)}
            unit={t(`common.units.${user.unit}`)}
            label={t('forecast.whatIf.weeklyChange')}
          />
        ) : (
          <Statistic
            value={
              scenario.goalDate
                ? formatDate(scenario.goalDate, today)
                : t('forecast.whatIf.noGoalDate')
            }
            label={describeDateChange(scenario, forecast)}
          />
        )}
        <Statistic
          value={formatProbability(scenario.successProbability)}
          unit={t('common.units.percent')}
          label={describeChanceChange(scenario, forecast, today)}
        />
      </View>
    </Card>
  );
}
