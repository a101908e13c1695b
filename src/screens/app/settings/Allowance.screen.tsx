import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/api/errors';
import { useGetForecastDetail } from '@/api/generated/client';
import { updateUserBodyAllowanceWeekdaysMax } from '@/api/generated/zod';
import { Card } from '@/components/Card';
import { ErrorText } from '@/components/ErrorText';
import { QueryFallback } from '@/components/QueryFallback';
import { Text } from '@/components/Text';
import { WeekdayPicker } from '@/components/WeekdayPicker';
import { useShowToast } from '@/hooks/useShowToast';
import { StackScreenLayout } from '@/layouts/Screen.layout';
import { AllowanceStepper } from './components/AllowanceStepper';
import { WeeklyTargetsCard } from './components/WeeklyTargetsCard';
import { useUserSettings } from './hooks/useUserSettings';

export function AllowanceScreen(): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { settings, saveSettings, error } = useUserSettings();
  const { allowanceKcal, allowanceWeekdays } = settings;
  const detailQuery = useGetForecastDetail();
  const currentTarget = detailQuery.data?.targets[0];
  const dayLimitText = t('settings.allowance.dayLimit', {
    limit: updateUserBodyAllowanceWeekdaysMax,
  });

  function saveWeekdays(weekdays: number[]): void {
    if (weekdays.length > updateUserBodyAllowanceWeekdaysMax) showToast({ text: dayLimitText });
    else saveSettings({ allowanceKcal, allowanceWeekdays: weekdays });
  }

  return (
    <StackScreenLayout title={t('settings.titles.Allowance')}>
      <Text tone="muted" className="px-2 py-1">
        {t('settings.allowance.introduction')}
      </Text>
      <Card className="gap-4">
        <AllowanceStepper
          kcal={allowanceKcal}
          onChange={(kcal) => saveSettings({ allowanceKcal: kcal, allowanceWeekdays })}
        />
        <WeekdayPicker weekdays={allowanceWeekdays} onChange={saveWeekdays} />
        <ErrorText message={error && describeError(error)} className="text-center" />
      </Card>
      {currentTarget ? (
        <WeeklyTargetsCard target={currentTarget} />
      ) : (
        <QueryFallback query={detailQuery} skeletonHeights={[260]} />
      )}
    </StackScreenLayout>
  );
}
