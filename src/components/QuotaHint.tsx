import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuota } from '@/sync/useQuota';
import { Text } from './Text';

/** The line under a Save button. It shows nothing to Pro members. */
export function QuotaHint(): ReactNode {
  const { t } = useTranslation();
  const quota = useQuota();
  if (!quota) return null;

  const isUsedUp = quota.remainingCount === 0;
  return (
    <Text variant="caption" tone={isUsedUp ? 'warning' : 'muted'} className="text-center">
      {isUsedUp ? t('common.quota.savingNeedsPro') : t('common.quota.remaining', { ...quota })}
    </Text>
  );
}
