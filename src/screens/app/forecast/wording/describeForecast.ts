import type { CurrentGoal, Forecast, WeightUnit } from '@/api/generated/client.schemas';
import type { LocalDate } from '@/lib/dates';
import { formatDate } from '@/lib/formatDate';
import { formatGoalWeight, formatWeight } from '@/lib/formatNumber';
import { computeDisplayedChangeKg } from '@/lib/units';
import { i18n } from '@/locales/i18n';
import { formatOffset, formatPace, isLevelPace } from './formatFigures';

/** Three lines that read as one statement, such as "At this pace you reach 78 kg on", "11 March". */
interface ForecastDescription {
  lead: string;
  value: string;
  detail: string;
}

export function describeForecast(
  forecast: Forecast,
  goal: CurrentGoal,
  unit: WeightUnit,
  today: LocalDate,
): ForecastDescription {
  const { status, goalDate, trendKg } = forecast;
  const goalWeight = formatGoalWeight(goal.targetWeightKg, unit);
  const trend = formatWeight(trendKg, unit);
  // The forecast discounts an uneven pace, so its line can be level while the trend moves.
  const hasPace = status !== 'not_on_track' || !isLevelPace(forecast.trendKgPerWeek);
  const detail = i18n.t('forecast.headline.detail', {
    trend,
    pace: hasPace ? formatPace(forecast.trendKgPerWeek, unit) : i18n.t('forecast.pace.none'),
  });

  if (goalDate) {
    const isCurrentYear = goalDate.slice(0, 4) === today.slice(0, 4);
    return {
      lead: i18n.t(
        status === 'reached' ? 'forecast.headline.reached' : 'forecast.headline.goalDate',
        { goal: goalWeight },
      ),
      value: formatDate(goalDate, today, isCurrentYear ? 'long' : 'short'),
      detail,
    };
  }
  if (forecast.needsAnotherDay) {
    return {
      lead: i18n.t('forecast.headline.starting'),
      value: trend,
      detail: i18n.t('forecast.headline.needsAnotherDay'),
    };
  }
  if (goal.type === 'maintain') {
    return {
      lead: i18n.t('forecast.headline.maintaining', {
        goal: goalWeight,
        tolerance: formatGoalWeight(goal.toleranceKg, unit),
      }),
      value:
        status === 'in_range'
          ? i18n.t('forecast.headline.inRange')
          : formatOffset(computeDisplayedChangeKg(goal.targetWeightKg, trendKg, unit), unit),
      detail,
    };
  }
  return {
    lead: i18n.t('forecast.headline.goal', { goal: goalWeight }),
    value: i18n.t('forecast.headline.notOnTrack'),
    detail,
  };
}
