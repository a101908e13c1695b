import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { StatusChip } from '@/components/StatusChip';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToday } from '@/hooks/useToday';
import { toLocalDate } from '@/lib/dates';
import { formatDate, formatTime } from '@/lib/formatDate';
import {
  useConnectionState,
  useHealthConnection,
  useHealthPlatformName,
} from '../hooks/useHealthConnection';
import { AccessSection } from './AccessSection';
import { SourceBadge } from './SourceBadge';

const PLATFORM_ICONS = { appleHealth: 'apple_health', healthConnect: 'health_connect' } as const;

export function ConnectionDetails(): ReactNode {
  const { t } = useTranslation();
  const { health, clock } = useServices();
  const requestConfirmation = useConfirmation();
  const connection = useHealthConnection();
  const { isSyncing, lastSyncedAt } = useConnectionState();
  const platform = useHealthPlatformName();
  const today = useToday();

  function describeLastSync(): string {
    if (isSyncing) return t('fitness.connections.syncing');
    if (!lastSyncedAt) return t('fitness.connections.neverSynced');
    const date = toLocalDate(lastSyncedAt, clock.getTimeZone());
    return date === today
      ? t('fitness.connections.syncedToday', {
          time: formatTime(lastSyncedAt, clock.getTimeZone()),
        })
      : t('fitness.connections.syncedOn', { date: formatDate(date, today) });
  }

  async function confirmDisconnect(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('fitness.connections.disconnectTitle', { platform }),
      message: t('fitness.connections.disconnectMessage'),
      confirmLabel: t('fitness.connections.disconnect'),
      isDestructive: true,
    });
    if (isConfirmed) connection.disconnectSource();
  }

  return (
    <>
      <ListSection>
        <ListRow
          leading={
            <SourceBadge sourceApp={platform} sourceIcon={PLATFORM_ICONS[health.platform]} />
          }
          title={platform}
          subtitle={describeLastSync()}
          trailing={<StatusChip tone="success" label={t('fitness.connections.connected')} />}
        />
        <ListRow
          icon={RefreshCw}
          title={t('fitness.connections.syncNow')}
          onPress={() => void connection.requestSync()}
        />
        <ListRow
          icon={Download}
          title={t('fitness.connections.importAgain')}
          subtitle={t('fitness.connections.importAgainDetail')}
          onPress={() => void connection.restartImport()}
        />
      </ListSection>
      <AccessSection />
      <Button
        label={t('fitness.connections.disconnectPlatform', { platform })}
        variant="dangerLink"
        onPress={() => void confirmDisconnect()}
      />
    </>
  );
}
