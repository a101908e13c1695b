import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IntakeTarget } from '@/api/generated/client.schemas';
import { Card } from '@/components/Card';
import { BarChart } from '@/components/charts/BarChart';
import { Statistic } from '@/components/Statistic';
import { Text } from '@/components/Text';
import { formatInteger, formatKcal } from '@/lib/formatNumber';
import { formatWeekday, ISO_WEEKDAYS } from '@/lib/weekdays';

const PLOT_HEIGHT = 112;

export function WeeklyTargetsCard({ target }: { target: IntakeTarget }): ReactNode {
  const { t } = useTranslation();
  const { kcal, floorKcal, allowanceWeekdays, allowanceDayKcal, otherDayKcal } = target;
  const hasAllowance = allowanceDayKcal > otherDayKcal;
  const unit = t('common.units.kcal');
  const bars = ISO_WEEKDAYS.map((weekday) => {
    const value = allowanceWeekdays.includes(weekday) ? allowanceDayKcal : otherDayKcal;
    return {
      value,
      label: formatWeekday(weekday, 'narrow'),
      accessibilityLabel: `${formatWeekday(weekday, 'long')}, ${formatKcal(value)}`,
      isFaint: value === otherDayKcal,
    };
  });

  return (
    <Card
      title={t('settings.allowance.week')}
      accessory={
        <Text variant="caption" tone="muted">
          {t('settings.allowance.weeklyTotal', { kcal: formatKcal(kcal * ISO_WEEKDAYS.length) })}
        </Text>
      }
    >
      <BarChart bars={bars} plotHeight={PLOT_HEIGHT} />
      <View className="flex-row gap-3 border-t border-separator pt-3">
        <Statistic
          label={t(hasAllowance ? 'settings.allowance.otherDays' : 'settings.allowance.everyDay')}
          value={formatInteger(otherDayKcal)}
          unit={unit}
        />
        {hasAllowance && (
          <Statistic
            label={t('settings.allowance.chosenDays')}
            tone="accent"
            value={formatInteger(allowanceDayKcal)}
            unit={unit}
          />
        )}
      </View>
      {otherDayKcal <= floorKcal && (
        <Text variant="caption" tone="warning">
          {t('settings.allowance.floor', { kcal: formatKcal(floorKcal) })}
        </Text>
      )}
    </Card>
  );
}
