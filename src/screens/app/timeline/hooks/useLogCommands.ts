import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Meal } from '@/api/generated/client.schemas';
import { useServices } from '@/contexts/ServicesContext';
import type { TimelineLog } from '@/sync/mergeQueuedLogs';
import { UNDO_DELAY_MS, useLogActions } from '@/sync/useLogActions';
import { useUndoToast } from '@/sync/useUndoToast';

interface LogCommands {
  editLog: (log: TimelineLog) => void;
  deleteLog: (log: TimelineLog) => void;
  repeatMeal: (meal: Meal) => void;
}

export function useLogCommands(): LogCommands {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, photoStorage } = useServices();
  const actions = useLogActions();
  const showUndoToast = useUndoToast();
  const writeOptions = { delayMs: UNDO_DELAY_MS };

  return {
    editLog(log) {
      if (log.type === 'weighIn') {
        navigation.navigate('LogWeight', { weighIn: log.record });
        return;
      }
      const localPhotoUri = log.photoId ? photoStorage.findPhotoUri(log.photoId) : null;
      navigation.navigate('LogMeal', {
        meal: log.record,
        localPhotoUri: localPhotoUri ?? undefined,
      });
    },
    deleteLog(log) {
      const result =
        log.type === 'meal'
          ? actions.deleteMeal(log.record, writeOptions)
          : actions.deleteWeighIn(log.record, writeOptions);
      if (result.status === 'queued')
        showUndoToast(t(`timeline.log.deleted.${log.type}`), result.entryId);
    },
    repeatMeal({ method, items, text }) {
      const result = actions.createMeal(
        { eatenAt: clock.now().toISOString(), method, items, text },
        writeOptions,
      );
      if (result.status === 'queued') showUndoToast(t('timeline.log.repeated'), result.entryId);
      else navigation.navigate('Paywall');
    },
  };
}
