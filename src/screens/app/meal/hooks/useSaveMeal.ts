import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveFoodCorrections } from '@/api/generated/client';
import type { MealStatus } from '@/api/generated/client.schemas';
import { useShowToast } from '@/hooks/useShowToast';
import { playSuccessHaptic } from '@/lib/haptics';
import type { SaveResult } from '@/sync/createLogActions';
import { useLogActions } from '@/sync/useLogActions';
import { listCorrections } from '../lib/listCorrections';
import { listSelectedItems } from '../lib/mealForm';
import type { LogMealParams, MealForm } from '../logMeal.types';

/** Returns a function that queues form and closes the sheet, or opens the Paywall at the limit. */
export function useSaveMeal(
  form: MealForm,
  params: LogMealParams = {},
): (status: MealStatus) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { createMeal, updateMeal } = useLogActions();
  // networkMode online holds the request until the connection returns.
  const { mutate: saveCorrections } = useSaveFoodCorrections({
    mutation: { networkMode: 'online' },
  });
  const isQueuedRef = useRef(false);

  function queueMeal(status: MealStatus): SaveResult {
    const photo = form.photos.meal;
    const content = {
      eatenAt: form.eatenAt.toISOString(),
      text: form.text.trim() || (photo && form.hint.trim()) || null,
      items: listSelectedItems(form),
      // A photo that is already in the queue is left out, so that its upload is not overwritten.
      ...(photo?.localUri && photo.localUri === params.localPhotoUri
        ? {}
        : { photoUrl: photo?.photoUrl ?? null, localPhotoUri: photo?.localUri }),
    };
    if (params.meal)
      return updateMeal(params.meal, {
        ...content,
        status: status === 'saved' ? status : undefined,
      });
    return createMeal({ ...content, id: params.template?.id, method: form.method, status });
  }

  return (status) => {
    // The button stays pressable while the sheet closes.
    if (isQueuedRef.current) return;
    if (queueMeal(status).status === 'quota_exceeded') {
      navigation.navigate('Paywall');
      return;
    }
    isQueuedRef.current = true;
    const corrections = listCorrections(form.rows);
    if (corrections.length > 0) saveCorrections({ data: { corrections } });
    playSuccessHaptic();
    showToast({ text: t(`meal.toasts.${status}`) });
    navigation.goBack();
  };
}
