import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Meal } from '@/api/generated/client.schemas';
import { playSuccessHaptic } from '@/lib/haptics';
import { UNDO_DELAY_MS, useLogActions } from '@/sync/useLogActions';
import { usePendingWrites } from '@/sync/usePendingWrites';
import { useUndoToast } from '@/sync/useUndoToast';

interface DraftMeal {
  /** Includes queued writes; undefined once the meal is deleted. */
  meal: Meal | undefined;
  editDraft: () => void;
  saveDraft: () => void;
  discardDraft: () => void;
}

export function useDraftMeal(storedMeal: Meal): DraftMeal {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showUndoToast = useUndoToast();
  const { updateMeal, deleteMeal } = useLogActions();
  const lastWrite = usePendingWrites().entries.findLast(
    ({ status, write }) => status !== 'failed' && write.record.id === storedMeal.id,
  )?.write;
  const meal = lastWrite?.type === 'meal' ? lastWrite.record : storedMeal;

  return {
    meal: lastWrite?.operation === 'delete' ? undefined : meal,
    editDraft: () => navigation.navigate('LogMeal', { meal }),
    saveDraft(): void {
      if (updateMeal(meal, { status: 'saved' }).status === 'queued') playSuccessHaptic();
      else navigation.navigate('Paywall');
    },
    discardDraft(): void {
      const result = deleteMeal(meal, { delayMs: UNDO_DELAY_MS });
      if (result.status === 'queued') showUndoToast(t('coach.draft.discarded'), result.entryId);
    },
  };
}
