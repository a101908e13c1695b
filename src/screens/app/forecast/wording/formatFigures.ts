import type { ProbabilityHorizon, WeightUnit } from '@/api/generated/client.schemas';
import type { LocalDate } from '@/lib/dates';
import { formatDate } from '@/lib/formatDate';
import { formatWeight } from '@/lib/formatNumber';
import { i18n } from '@/locales/i18n';

/** 500 simulated paths support no finer figure. */
const PROBABILITY_STEP_PERCENT = 5;
const LEVEL_PACE_KG_PER_WEEK = 0.025;

/** The number before the percent sign: "70", "under 5" or "over 95". */
export function formatProbability(probability: number): string {
  const percent = probability * 100;
  const maxPercent = 100 - PROBABILITY_STEP_PERCENT;
  if (percent < PROBABILITY_STEP_PERCENT)
    return i18n.t('forecast.chance.under', { percent: PROBABILITY_STEP_PERCENT });
  if (percent > maxPercent) return i18n.t('forecast.chance.over', { percent: maxPercent });
  return String(Math.round(percent / PROBABILITY_STEP_PERCENT) * PROBABILITY_STEP_PERCENT);
}

export function formatHorizon({ type, date }: ProbabilityHorizon, today: LocalDate): string {
  return i18n.t(`forecast.chance.${type}`, { date: formatDate(date, today) });
}

export function isLevelPace(kgPerWeek: number): boolean {
  return Math.abs(kgPerWeek) < LEVEL_PACE_KG_PER_WEEK;
}

export function formatPace(kgPerWeek: number, unit: WeightUnit): string {
  if (isLevelPace(kgPerWeek)) return i18n.t('forecast.pace.level');
  const weight = formatWeight(Math.abs(kgPerWeek), unit, unit === 'kg' ? 2 : 1);
  return i18n.t(kgPerWeek < 0 ? 'forecast.pace.down' : 'forecast.pace.up', { weight });
}

/** "1.4 kg above" or "1.4 kg below". */
export function formatOffset(offsetKg: number, unit: WeightUnit): string {
  return i18n.t(offsetKg < 0 ? 'forecast.headline.below' : 'forecast.headline.above', {
    weight: formatWeight(Math.abs(offsetKg), unit),
  });
}
