import type { Issue, WeightUnit } from '@/api/generated/client.schemas';
import { i18n } from '@/locales/i18n';
import { formatMinimumWeight } from './weightText';

/** Words the server's refusal of a profile or goal field. */
export function describeIssue({ code, limit = 0 }: Issue, unit: WeightUnit): string {
  switch (code) {
    case 'below_healthy_bmi':
    case 'goal_too_close':
      return i18n.t(`profile.issues.${code}`, { limit: formatMinimumWeight(limit, unit) });
    case 'too_short':
    case 'too_long':
    case 'invalid_characters':
    case 'already_exists':
    case 'not_allowed':
    case 'under_age':
    case 'past_date':
      return i18n.t(`profile.issues.${code}`, { limit });
    default:
      return i18n.t('errors.codes.validation_failed');
  }
}
