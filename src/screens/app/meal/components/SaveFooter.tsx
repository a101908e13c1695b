import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createMealBodyItemsMax } from '@/api/generated/zod';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { QuotaHint } from '@/components/QuotaHint';
import { Text } from '@/components/Text';
import type { MealEditor } from '../hooks/useMealEditor';
import { useSaveMeal } from '../hooks/useSaveMeal';
import { listSelectedItems } from '../lib/mealForm';
import type { LogMealParams } from '../logMeal.types';
import { MealTotals } from './MealTotals';

export function SaveFooter({
  editor: { form, isEstimating },
  params,
}: {
  editor: MealEditor;
  params: LogMealParams;
}): ReactNode {
  const { t } = useTranslation();
  const saveMeal = useSaveMeal(form, params);
  const items = listSelectedItems(form);
  const isEdit = params?.meal?.status === 'saved';
  const hasTooManyItems = items.length > createMealBodyItemsMax;
  // A menu cannot wait, because only the member knows which of its dishes they ordered.
  const canEstimateLater =
    form.failure === 'offline' && form.inputMethod !== 'menu' && items.length === 0 && !isEdit;

  if (canEstimateLater) {
    return (
      <>
        <Button label={t('meal.saveForLater')} onPress={() => saveMeal('draft')} />
        <Text variant="caption" tone="muted" className="text-center">
          {t('meal.saveForLaterDetail')}
        </Text>
      </>
    );
  }
  return (
    <>
      <MealTotals items={items} />
      {hasTooManyItems && (
        <ErrorText message={t('meal.items.tooMany', { max: createMealBodyItemsMax })} />
      )}
      <Button
        label={t(isEdit ? 'meal.saveChanges' : 'meal.save')}
        isDisabled={items.length === 0 || hasTooManyItems || isEstimating}
        onPress={() => saveMeal('saved')}
      />
      {!isEdit && <QuotaHint />}
    </>
  );
}
