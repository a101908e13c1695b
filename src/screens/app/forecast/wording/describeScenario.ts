import type { Forecast, Scenario } from '@/api/generated/client.schemas';
import { countDaysBetween, type LocalDate } from '@/lib/dates';
import { formatKcal } from '@/lib/formatNumber';
import { i18n } from '@/locales/i18n';
import { formatHorizon, formatProbability } from './formatFigures';

export function describeIntakeChange({ offsetKcal }: Scenario): string {
  if (offsetKcal === 0) return i18n.t('forecast.whatIf.same');
  return i18n.t(offsetKcal < 0 ? 'forecast.whatIf.less' : 'forecast.whatIf.more', {
    kcal: formatKcal(Math.abs(offsetKcal)),
  });
}

export function describeDateChange(scenario: Scenario, forecast: Forecast): string {
  const delayDays =
    scenario.goalDate && forecast.goalDate
      ? countDaysBetween(forecast.goalDate, scenario.goalDate)
      : 0;
  if (delayDays === 0) return i18n.t('forecast.whatIf.goalDate');
  return i18n.t(delayDays < 0 ? 'forecast.whatIf.sooner' : 'forecast.whatIf.later', {
    count: Math.abs(delayDays),
  });
}

export function describeChanceChange(
  scenario: Scenario,
  forecast: Forecast,
  today: LocalDate,
): string {
  const percent = formatProbability(forecast.successProbability);
  if (formatProbability(scenario.successProbability) === percent)
    return formatHorizon(forecast.probabilityHorizon, today);
  const isHigher = scenario.successProbability > forecast.successProbability;
  return i18n.t(isHigher ? 'forecast.whatIf.chanceUp' : 'forecast.whatIf.chanceDown', { percent });
}
