import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { replaceGoal } from '@/api/generated/client';
import type { CurrentGoal, GoalChoice, WeightUnit } from '@/api/generated/client.schemas';
import { GoalFields } from '@/forms/GoalFields';
import { createGoalSchema, type GoalValues } from '@/forms/goalForm';
import { useHome } from '@/hooks/useHome';
import { convertFromKg, roundTo } from '@/lib/units';
import { FormScreen } from './components/FormScreen';
import { GoalPreviewCard } from './components/GoalPreviewCard';

function toGoalValues(goal: CurrentGoal, unit: WeightUnit): GoalValues {
  const isMaintenance = goal.type === 'maintain';
  if (isMaintenance || goal.status === 'reached')
    return { isMaintenance, targetWeightKg: '', targetDate: '' };
  return {
    isMaintenance,
    targetWeightKg: String(roundTo(convertFromKg(goal.targetWeightKg, unit), 1)),
    targetDate: goal.hasTargetDatePassed ? '' : (goal.targetDate ?? ''),
  };
}

export function GoalScreen(): ReactNode {
  const { t } = useTranslation();
  const { user, goal, trendKg } = useHome();
  const form = useForm<GoalValues, unknown, GoalChoice>({
    defaultValues: toGoalValues(goal, user.unit),
    resolver: (values, ...rest) =>
      zodResolver(createGoalSchema(user.unit, values.isMaintenance))(values, ...rest),
    reValidateMode: 'onSubmit',
  });

  return (
    <FormScreen title={t('settings.titles.Goal')} form={form} onSave={replaceGoal}>
      <GoalFields unit={user.unit} currentWeightKg={trendKg ?? goal.startWeightKg} />
      <GoalPreviewCard />
    </FormScreen>
  );
}
