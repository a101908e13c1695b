import type { LocalDate } from '@/lib/dates';
import { formatInteger, formatKcal } from '@/lib/formatNumber';
import { i18n } from '@/locales/i18n';
import { sumKcal } from '@/sync/buildWrites';
import { listEatenItems, type MergedDay } from '@/sync/mergeQueuedLogs';

/** Returns the day's total against its target, or why the day is not counted. */
export function describeIntake(day: MergedDay, today: LocalDate): string {
  const items = listEatenItems(day);
  if (items.length === 0) {
    const hasDraft = day.logs.some(({ record }) => record.status === 'draft');
    return i18n.t(hasDraft ? 'timeline.days.onlyDrafts' : 'timeline.days.noMeals');
  }
  const eatenKcal = sumKcal(items);
  if (!day.summary) return formatKcal(eatenKcal);

  const { completenessOverride, isComplete, target } = day.summary;
  if (completenessOverride === false)
    return `${formatKcal(eatenKcal)} · ${i18n.t('timeline.days.markedIncomplete')}`;
  if (!isComplete && day.date < today)
    return `${formatKcal(eatenKcal)} · ${i18n.t('timeline.days.looksIncomplete')}`;
  return i18n.t('timeline.days.total', {
    eaten: formatInteger(eatenKcal),
    target: formatKcal(target.kcal),
  });
}
