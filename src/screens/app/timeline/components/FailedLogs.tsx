import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { listFailedLogs } from '@/sync/mergeQueuedLogs';
import { usePendingWrites } from '@/sync/usePendingWrites';
import { FailedLogCard } from './FailedLogCard';

/** Refused writes are listed above the days, so that one for an old day is not overlooked. */
export function FailedLogs(): ReactNode {
  const { t } = useTranslation();
  const failedLogs = listFailedLogs(usePendingWrites().entries);
  if (failedLogs.length === 0) return null;
  return (
    <View className="gap-2.5 pt-2.5 pb-1.5">
      <Text variant="heading" role="heading" className="pl-1">
        {t('timeline.failure.heading')}
      </Text>
      {failedLogs.map((log) => (
        <FailedLogCard key={log.record.id} log={log} />
      ))}
    </View>
  );
}
