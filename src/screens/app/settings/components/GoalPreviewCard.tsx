import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError, getErrorIssues } from '@/api/errors';
import type { GoalPreview } from '@/api/generated/client.schemas';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Quantity } from '@/components/Quantity';
import { SkeletonCards } from '@/components/SkeletonCards';
import { Statistic } from '@/components/Statistic';
import { Text } from '@/components/Text';
import { describeIssue } from '@/forms/describeIssue';
import { useUser } from '@/hooks/useHome';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/lib/formatDate';
import { formatInteger, formatWeightValue } from '@/lib/formatNumber';
import { useGoalPreview } from '../hooks/useGoalPreview';

const LIMIT_FLAGS = ['isPaceCapped', 'isAtIntakeFloor'] as const;

function GoalPlan({ preview }: { preview: GoalPreview }): ReactNode {
  const { t } = useTranslation();
  const { unit } = useUser();
  const today = useToday();
  return (
    <>
      <Card className="mt-1">
        <View accessible aria-live="polite">
          <Text variant="caption" tone="muted">
            {t('settings.goal.dailyTarget')}
          </Text>
          <Quantity
            variant="display"
            value={formatInteger(preview.targetKcal)}
            unit={t('common.units.kcal')}
          />
        </View>
        {preview.type !== 'maintain' && preview.plannedDate && (
          <View className="flex-row gap-3">
            <Statistic
              label={t('settings.goal.plannedDate')}
              value={formatDate(preview.plannedDate, today)}
            />
            <Statistic
              label={t(`settings.goal.pace.${preview.type}`)}
              value={formatWeightValue(Math.abs(preview.paceKgPerWeek), unit, 2)}
              unit={t(`common.units.${unit}`)}
            />
          </View>
        )}
        {preview.goalDate && (
          <Text variant="caption" tone="muted" className="border-t border-separator pt-3">
            {t('settings.goal.forecastDate', { date: formatDate(preview.goalDate, today, 'long') })}
          </Text>
        )}
      </Card>
      {LIMIT_FLAGS.filter((flag) => preview[flag]).map((flag) => (
        <Notice
          key={flag}
          icon={Info}
          iconTone="warning"
          title={t(`settings.goal.${flag}.title`)}
          subtitle={t(`settings.goal.${flag}.message`)}
        />
      ))}
    </>
  );
}

export function GoalPreviewCard(): ReactNode {
  const { t } = useTranslation();
  const { unit } = useUser();
  const { errors } = useFormState();
  const query = useGoalPreview();
  if (!query) return null;

  const [issue] = getErrorIssues(query.error);
  if (issue) {
    // After a refused save, the field itself shows the reason.
    if (errors[issue.path]) return null;
    return (
      <Notice
        icon={Info}
        iconTone="warning"
        title={t('settings.goal.refused')}
        subtitle={describeIssue(issue, unit)}
      />
    );
  }
  if (query.isPaused || query.error) {
    return (
      <Notice
        icon={CloudOff}
        iconTone="muted"
        title={t('settings.goal.retryPreview')}
        subtitle={query.isPaused ? t('errors.needsConnection') : describeError(query.error)}
        onPress={() => void query.refetch()}
      />
    );
  }
  return query.data ? <GoalPlan preview={query.data} /> : <SkeletonCards heights={[200]} />;
}
