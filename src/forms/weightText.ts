import { z } from 'zod';
import type { WeightUnit } from '@/api/generated/client.schemas';
import {
  CreateWeighInBody,
  createWeighInBodyWeightKgMax,
  createWeighInBodyWeightKgMin,
} from '@/api/generated/zod';
import { formatGoalWeight, formatReadingValue } from '@/lib/formatNumber';
import { convertFromKg, convertToKg, parseDecimal, roundTo } from '@/lib/units';
import { i18n } from '@/locales/i18n';

/** Returns NaN when text is not a number. */
export function parseWeightKg(text: string, unit: WeightUnit): number {
  return convertToKg(parseDecimal(text), unit);
}

/** Rewrites a typed weight in another unit. Text that is not a number is kept. */
export function convertWeightText(text: string, fromUnit: WeightUnit, toUnit: WeightUnit): string {
  const weightKg = parseWeightKg(text, fromUnit);
  return Number.isNaN(weightKg) ? text : formatReadingValue(weightKg, toUnit);
}

/** Rounds up, so that typing the displayed value satisfies the bound in either unit. */
export function formatMinimumWeight(weightKg: number, unit: WeightUnit): string {
  const weight = Math.ceil(roundTo(convertFromKg(weightKg, unit) * 10, 3)) / 10;
  return formatGoalWeight(convertToKg(weight, unit), unit);
}

/** Validates a weight typed in unit against the API's bounds, and yields kg. */
export function createWeightTextSchema(unit: WeightUnit): z.ZodType<number, string> {
  const message = i18n.t('profile.issues.weightRange', {
    min: formatMinimumWeight(createWeighInBodyWeightKgMin, unit),
    max: formatGoalWeight(createWeighInBodyWeightKgMax, unit),
  });
  return z
    .string()
    .transform((text) => parseWeightKg(text, unit))
    .refine((weightKg) => CreateWeighInBody.shape.weightKg.safeParse(weightKg).success, message);
}
