import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SkeletonCards } from '@/components/SkeletonCards';
import { StackScreenLayout } from '@/layouts/Screen.layout';
import { ConnectionDetails } from './components/ConnectionDetails';
import { ConnectPrompt } from './components/ConnectPrompt';
import { SyncStatus } from './components/SyncStatus';
import { useConnectionState, useHealthConnection } from './hooks/useHealthConnection';

export function ConnectionsScreen(): ReactNode {
  const { t } = useTranslation();
  const connection = useHealthConnection();
  const { status } = useConnectionState();
  return (
    <StackScreenLayout
      title={t('fitness.connections.title')}
      onRefresh={() => connection.requestSync()}
    >
      <SyncStatus />
      {!status && <SkeletonCards heights={[72, 200]} />}
      {status &&
        (status === 'connected' ? <ConnectionDetails /> : <ConnectPrompt status={status} />)}
    </StackScreenLayout>
  );
}
