import type { WeightUnit } from '@/api/generated/client.schemas';
import { i18n } from '@/locales/i18n';
import { convertFromKg, roundTo } from './units';

const integerFormat = new Intl.NumberFormat('en');

/** 2540.4 becomes "2,540". */
export function formatInteger(value: number): string {
  // Adding 0 turns -0 into 0.
  return integerFormat.format(Math.round(value) + 0);
}

export function formatKcal(kcal: number): string {
  return `${formatInteger(kcal)} ${i18n.t('common.units.kcal')}`;
}

/** A computed weight or weight difference in unit, without the unit's name. */
export function formatWeightValue(weightKg: number, unit: WeightUnit, fractionDigits = 1): string {
  return roundTo(convertFromKg(weightKg, unit), fractionDigits).toFixed(fractionDigits);
}

export function formatWeight(weightKg: number, unit: WeightUnit, fractionDigits = 1): string {
  return `${formatWeightValue(weightKg, unit, fractionDigits)} ${i18n.t(`common.units.${unit}`)}`;
}

/** A logged weight as a scale shows it: "151.0" lb, "81.4" kg or "72.45" kg, without the unit. */
export function formatReadingValue(weightKg: number, unit: WeightUnit): string {
  return unit === 'kg'
    ? formatWeightValue(weightKg, unit, 2).replace(/0$/, '')
    : formatWeightValue(weightKg, unit);
}

/** A goal or limit, with no trailing zero: "78 kg" or "78.5 kg". */
export function formatGoalWeight(weightKg: number, unit: WeightUnit): string {
  return `${roundTo(convertFromKg(weightKg, unit), 1)} ${i18n.t(`common.units.${unit}`)}`;
}
