import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePendingWrites } from '@/sync/usePendingWrites';
import { useWriteQueue } from '@/sync/WriteQueueContext';

/** A write that is acknowledged within this time shows no notice. */
const SLOW_SYNC_THRESHOLD_MS = 3000;

/** Tells the member about failed or waiting writes and a missing connection. */
export function SyncNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const queue = useWriteQueue();
  const { entries, unsyncedCount, failedCount } = usePendingWrites();
  const hasPendingEntry = entries.some(({ status }) => status === 'pending');
  const isSyncSlow = useDebouncedValue(hasPendingEntry, SLOW_SYNC_THRESHOLD_MS) && hasPendingEntry;

  if (failedCount > 0) {
    return (
      <Notice
        icon={TriangleAlert}
        iconTone="danger"
        title={t('timeline.sync.failed', { count: failedCount })}
        subtitle={t('timeline.sync.failedDetail')}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Timeline', params: { view: 'days' } })
        }
      />
    );
  }
  const unsyncedTitle = t('timeline.sync.unsynced', { count: unsyncedCount });
  if (!isOnline && unsyncedCount > 0) {
    return (
      <Notice
        icon={CloudOff}
        iconTone="warning"
        title={unsyncedTitle}
        subtitle={t('timeline.sync.unsyncedOfflineDetail')}
      />
    );
  }
  if (!isOnline) {
    return (
      <Notice
        icon={CloudOff}
        iconTone="muted"
        title={t('timeline.sync.offline')}
        subtitle={t('timeline.sync.offlineDetail')}
      />
    );
  }
  if (!isSyncSlow) return null;
  return (
    <Notice
      icon={RefreshCw}
      iconTone="warning"
      title={unsyncedTitle}
      subtitle={t('timeline.sync.unsyncedOnlineDetail')}
      hasChevron={false}
      onPress={() => void queue.flush()}
    />
  );
}
