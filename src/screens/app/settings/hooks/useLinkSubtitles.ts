import { useTranslation } from 'react-i18next';
import { useHome } from '@/hooks/useHome';
import { formatDate } from '@/lib/formatDate';
import { formatGoalWeight, formatKcal } from '@/lib/formatNumber';
import { useQuota } from '@/sync/useQuota';
import { formatWeekday } from '@/lib/weekdays';

/** The subtitle of each link in Settings, by route name. */
export function useLinkSubtitles(): Record<string, string> {
  const { t } = useTranslation();
  const { user, goal, today, capabilities } = useHome();
  const quota = useQuota();

  function describeGoal(): string {
    const weight = formatGoalWeight(goal.targetWeightKg, user.unit);
    if (goal.type === 'maintain') return t('settings.subtitles.maintain', { weight });
    if (goal.status === 'reached') return t('settings.subtitles.reached', { weight });
    if (!goal.targetDate) return t('settings.subtitles.reach', { weight });
    return t('settings.subtitles.reachBy', {
      weight,
      date: formatDate(goal.targetDate, today.date),
    });
  }

  function describeAllowance(): string {
    if (user.allowanceKcal === 0 || user.allowanceWeekdays.length === 0) return t('settings.off');
    const weekdays = user.allowanceWeekdays
      .map((weekday) => formatWeekday(weekday, 'short'))
      .join(', ');
    return t('settings.subtitles.allowance', { kcal: formatKcal(user.allowanceKcal), weekdays });
  }

  function describeConsent(): string {
    if (user.hasModelConsent) return t('settings.on');
    return t(capabilities.hasLanguageModel ? 'settings.off' : 'settings.subtitles.unavailable');
  }

  return {
    Profile: t('settings.subtitles.profile'),
    Goal: describeGoal(),
    Allowance: describeAllowance(),
    Paywall: quota
      ? t('settings.subtitles.free', { count: quota.remainingCount })
      : t('settings.subtitles.pro'),
    Connections: t('settings.subtitles.connections'),
    CheckIns: t('settings.subtitles.checkIns'),
    RestaurantAlerts: t('settings.subtitles.restaurantAlerts'),
    LanguageModel: describeConsent(),
    Import: t('settings.subtitles.import'),
    Export: t('settings.subtitles.export'),
  };
}
