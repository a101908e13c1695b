import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useToday';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { formatRelativeDate, formatTime } from '@/lib/formatDate';
import type { RootScreenProps } from '@/navigation/routes.types';
import { getLogTime, type TimelineLog } from '@/sync/mergeQueuedLogs';
import { useTimelineDays } from '@/sync/useTimelineDays';
import { hasPhoto, LogPhoto } from './components/LogPhoto';
import { LogQuantity } from './components/LogRow';
import { MealContents } from './components/MealContents';
import { getLogOrigin, getLogStatus } from './describeLog';
import { useLogCommands } from './hooks/useLogCommands';

function LogCommandButtons({ log }: { log: TimelineLog }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { editLog, deleteLog, repeatMeal } = useLogCommands();
  const isDraft = log.record.status === 'draft';

  function closeAndRun(command: () => void): void {
    navigation.goBack();
    command();
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t(isDraft ? 'timeline.log.finishDraft' : 'common.edit')}
          icon={Pencil}
          variant={isDraft ? 'primary' : 'secondary'}
          className="grow"
          onPress={() => closeAndRun(() => editLog(log))}
        />
        {log.type === 'meal' && !isDraft && (
          <Button
            label={t('timeline.log.repeat')}
            icon={Repeat}
            className="grow"
            onPress={() => closeAndRun(() => repeatMeal(log.record))}
          />
        )}
      </View>
      <Button
        label={t('common.delete')}
        icon={Trash}
        variant="dangerLink"
        onPress={() => closeAndRun(() => deleteLog(log))}
      />
    </>
  );
}

export function LogDetailSheet({ route }: RootScreenProps<'LogDetail'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { days } = useTimelineDays();
  const openedLog = route.params.log;
  // The log can be synced or estimated while the sheet is open.
  const log =
    days.flatMap(({ logs }) => logs).find(({ record }) => record.id === openedLog.record.id) ??
    openedLog;
  const status = getLogStatus(log);
  const { localDate, timeZone } = log.record;

  return (
    <SheetLayout
      title={t(`timeline.log.${log.type}`)}
      accessory={
        status && <StatusChip label={t(`timeline.log.statuses.${status}`)} tone="warning" />
      }
      footer={<LogCommandButtons log={log} />}
    >
      {hasPhoto(log) && (
        <LogPhoto log={log} label={t('timeline.log.photo')} className="h-48 rounded-3xl" />
      )}
      <View>
        <LogQuantity log={log} variant="display" />
        <Text tone="muted">
          {`${formatRelativeDate(localDate, today)}, ${formatTime(getLogTime(log), timeZone)} · ${getLogOrigin(log)}`}
        </Text>
      </View>
      {log.type === 'meal' && <MealContents meal={log.record} />}
    </SheetLayout>
  );
}
