import { useTranslation } from 'react-i18next';
import { useShowToast } from '@/hooks/useShowToast';
import { playSuccessHaptic } from '@/lib/haptics';
import { UNDO_DELAY_MS, useLogActions } from './useLogActions';

/** Returns a function that confirms a write queued with UNDO_DELAY_MS, and offers to cancel it. */
export function useUndoToast(): (text: string, entryId: string) => void {
  const { t } = useTranslation();
  const { cancelWrite } = useLogActions();
  const showToast = useShowToast();

  function undoWrite(entryId: string): void {
    if (!cancelWrite(entryId)) showToast({ text: t('timeline.log.undoTooLate'), isError: true });
  }

  return (text, entryId) => {
    playSuccessHaptic();
    const action = { label: t('common.undo'), onPress: () => undoWrite(entryId) };
    showToast({ text, action, durationMs: UNDO_DELAY_MS });
  };
}
