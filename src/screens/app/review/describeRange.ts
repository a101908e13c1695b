import type { ExpectedRange, WeightUnit } from '@/api/generated/client.schemas';
import { formatWeight, formatWeightValue } from '@/lib/formatNumber';
import { i18n } from '@/locales/i18n';

/** "Expected 78.0–82.0 kg". */
export function describeRange({ lowKg, highKg }: ExpectedRange, unit: WeightUnit): string {
  return i18n.t('review.expectedRange', {
    low: formatWeightValue(lowKg, unit),
    high: formatWeight(highKg, unit),
  });
}
