import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate } from '@/lib/formatDate';
import type { FailedLog } from '@/sync/mergeQueuedLogs';
import { useWriteQueue } from '@/sync/WriteQueueContext';
import { describeFailure } from '../describeLog';
import { useLogCommands } from '../hooks/useLogCommands';
import { LogRow } from './LogRow';

export function FailedLogCard({ log }: { log: FailedLog }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const queue = useWriteQueue();
  const requestConfirmation = useConfirmation();
  const { editLog } = useLogCommands();
  const { id: entryId, failureCode, write } = log.unsyncedEntry;

  async function discardLog(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('timeline.failure.discardTitle'),
      message: t('timeline.failure.discardMessage'),
      confirmLabel: t('timeline.failure.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) queue.discardWrites(log.record.id);
  }

  return (
    <Card>
      <LogRow
        log={log}
        iconTone="danger"
        subtitle={
          <>
            {`${formatRelativeDate(log.record.localDate, today)} · `}
            <Text variant="caption" tone="danger">
              {t(`timeline.failure.operations.${write.operation}`)}
            </Text>
          </>
        }
        className="min-h-0 p-0"
      />
      <Text variant="caption">{describeFailure(failureCode)}</Text>
      {failureCode === 'quota_exceeded' && (
        <Button
          label={t('timeline.failure.getPro')}
          size="small"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('common.edit')}
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => editLog(log)}
        />
        <Button
          label={t('common.retry')}
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => queue.releaseEntry(entryId)}
        />
        <Button
          label={t('timeline.failure.discard')}
          variant="dangerLink"
          size="small"
          className="grow"
          onPress={() => void discardLog()}
        />
      </View>
    </Card>
  );
}
