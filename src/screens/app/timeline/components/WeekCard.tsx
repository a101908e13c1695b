import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TimelineWeek, WeightUnit } from '@/api/generated/client.schemas';
import { Card } from '@/components/Card';
import { Quantity } from '@/components/Quantity';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { useUser } from '@/hooks/useHome';
import { useToday } from '@/hooks/useToday';
import { countDaysBetween, type LocalDate } from '@/lib/dates';
import { formatDate } from '@/lib/formatDate';
import { formatInteger, formatWeight, formatWeightValue } from '@/lib/formatNumber';
import { computeDisplayedChangeKg, convertFromKg, roundTo } from '@/lib/units';
import { i18n } from '@/locales/i18n';
import { getDirection } from '../getDirection';
import { WeekIntakeChart } from './WeekIntakeChart';
import { WeekWeightChart } from './WeekWeightChart';

const HIGH_ADHERENCE = 0.7;

interface AverageRowProps extends PropsWithChildren {
  label: string;
  value: string | null;
  unit: string;
  detail: string | null;
}

function formatWeekTitle(weekStart: LocalDate, today: LocalDate): string {
  const ageWeeks = Math.floor(countDaysBetween(weekStart, today) / 7);
  if (ageWeeks === 0) return i18n.t('timeline.weeks.thisWeek');
  if (ageWeeks === 1) return i18n.t('timeline.weeks.lastWeek');
  return i18n.t('timeline.weeks.weekOf', { date: formatDate(weekStart, today) });
}

function describeWeightChange(
  { averageWeightKg, weightChangeKg }: TimelineWeek,
  unit: WeightUnit,
): string | null {
  if (averageWeightKg === null) return i18n.t('timeline.weeks.noWeighIns');
  if (weightChangeKg === null) return null;
  const previousKg = roundTo(averageWeightKg - weightChangeKg, 2);
  const changeKg = computeDisplayedChangeKg(previousKg, averageWeightKg, unit);
  const amount = formatWeight(Math.abs(changeKg), unit);
  return i18n.t(`timeline.weeks.change.${getDirection(convertFromKg(changeKg, unit))}`, {
    amount,
  });
}

function AverageRow({ label, value, unit, detail, children }: AverageRowProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <View accessible className="flex-1">
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Quantity variant="statistic" value={value ?? '–'} unit={unit} />
        {detail !== null && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      <View className="flex-1">{children}</View>
    </View>
  );
}

export function WeekCard({ week }: { week: TimelineWeek }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { unit } = useUser();
  const { adherence, averageIntakeKcal, averageWeightKg } = week;
  return (
    <Card
      title={formatWeekTitle(week.weekStart, today)}
      accessory={
        <StatusChip
          label={t('timeline.weeks.adherence', { percent: formatInteger(adherence * 100) })}
          tone={adherence >= HIGH_ADHERENCE ? 'success' : 'default'}
        />
      }
      className="mb-3"
    >
      <AverageRow
        label={t('timeline.weeks.averageWeight')}
        value={averageWeightKg === null ? null : formatWeightValue(averageWeightKg, unit)}
        unit={t(`common.units.${unit}`)}
        detail={describeWeightChange(week, unit)}
      >
        {averageWeightKg !== null && (
          <WeekWeightChart days={week.days} averageKg={averageWeightKg} unit={unit} />
        )}
      </AverageRow>
      <AverageRow
        label={t('timeline.weeks.averageIntake')}
        value={averageIntakeKcal === null ? null : formatInteger(averageIntakeKcal)}
        unit={t('common.units.kcal')}
        detail={t('timeline.weeks.completeDays', { count: week.completeDayCount })}
      >
        <WeekIntakeChart days={week.days} />
      </AverageRow>
    </Card>
  );
}
