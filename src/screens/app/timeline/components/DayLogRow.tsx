import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/Text';
import { formatTime } from '@/lib/formatDate';
import { getLogTime, type TimelineLog } from '@/sync/mergeQueuedLogs';
import { getLogOrigin, getLogStatus } from '../describeLog';
import { LogRow } from './LogRow';

export function DayLogRow({ log }: { log: TimelineLog }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = getLogStatus(log);

  function openLog(): void {
    if (status === 'needsReview') navigation.navigate('WeighInReview');
    else navigation.navigate('LogDetail', { log });
  }

  return (
    <LogRow
      log={log}
      iconTone={status === 'draft' || status === 'needsReview' ? 'warning' : 'accent'}
      subtitle={
        <>
          {`${formatTime(getLogTime(log), log.record.timeZone)} · `}
          {status ? (
            <Text variant="caption" tone="warning">
              {t(`timeline.log.statuses.${status}`)}
            </Text>
          ) : (
            getLogOrigin(log)
          )}
        </>
      }
      onPress={openLog}
    />
  );
}
