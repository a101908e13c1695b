import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DaySummary } from '@/api/generated/client.schemas';
import { BarChart } from '@/components/charts/BarChart';
import { formatLocalDate } from '@/lib/formatDate';
import { formatKcal } from '@/lib/formatNumber';

/** One bar a day, on a track as tall as that day's target. Incomplete days are fainter. */
export function WeekIntakeChart({ days }: { days: DaySummary[] }): ReactNode {
  const { t } = useTranslation();
  const bars = days.map(({ date, eaten, target, mealCount, isComplete }) => {
    const intake = mealCount > 0 ? formatKcal(eaten.kcal) : t('timeline.days.noMeals');
    return {
      label: formatLocalDate(date, { weekday: 'narrow' }),
      accessibilityLabel: `${formatLocalDate(date, { weekday: 'long' })}: ${intake}`,
      value: mealCount > 0 ? eaten.kcal : null,
      trackValue: target.kcal,
      isFaint: !isComplete,
    };
  });
  return <BarChart bars={bars} plotHeight={48} />;
}
