import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useToday } from '@/hooks/useToday';
import { toMealItem } from '@/lib/restaurants/toMealItem';
import type { MenuItem } from '@/services/restaurants/restaurants.types';
import { listEatenItems } from '@/sync/mergeQueuedLogs';
import { UNDO_DELAY_MS, useLogActions } from '@/sync/useLogActions';
import { useTimelineDays } from '@/sync/useTimelineDays';
import { useUndoToast } from '@/sync/useUndoToast';

const DOUBLE_TAP_MS = 500;

interface MenuItemLogging {
  logItem: (item: MenuItem) => void;
  countLogsToday: (item: MenuItem) => number;
}

export function useMenuItemLogging(): MenuItemLogging {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { createMeal } = useLogActions();
  const showUndoToast = useUndoToast();
  const today = useToday();
  const eatenItems = useTimelineDays()
    .days.filter(({ date }) => date === today)
    .flatMap(listEatenItems);
  const lastLog = useRef<{ item: MenuItem; timestampMs: number }>(null);

  function logItem(item: MenuItem): void {
    const now = clock.now();
    const isDoubleTap =
      lastLog.current?.item === item && now.getTime() - lastLog.current.timestampMs < DOUBLE_TAP_MS;
    if (isDoubleTap) return;

    const result = createMeal(
      { eatenAt: now.toISOString(), method: 'restaurant', items: [toMealItem(item)] },
      { delayMs: UNDO_DELAY_MS },
    );
    if (result.status === 'quota_exceeded') {
      navigation.navigate('Paywall');
      return;
    }
    lastLog.current = { item, timestampMs: now.getTime() };
    showUndoToast(t('restaurants.menu.logged', { name: item.name }), result.entryId);
  }

  return {
    logItem,
    countLogsToday: (item) =>
      eatenItems.filter(({ name, kcal }) => name === item.name && kcal === item.kcal).length,
  };
}
