import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { SkeletonCards } from '@/components/SkeletonCards';
import { useConnectionState, useHealthPlatformName } from '../hooks/useHealthConnection';
import { ConnectPrompt } from './ConnectPrompt';
import { SyncStatus } from './SyncStatus';

export function FitnessEmptyState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, importProgress, lastSyncedAt, error } = useConnectionState();
  const platform = useHealthPlatformName();
  const isFirstSync = status === 'connected' && !lastSyncedAt && !error;
  const isLoading = !status || isFirstSync || importProgress !== null;

  return (
    <>
      <SyncStatus />
      {isLoading && <SkeletonCards heights={[360, 120]} />}
      {!isLoading && status !== 'connected' && <ConnectPrompt status={status} />}
      {!isLoading && status === 'connected' && (
        <EmptyState
          icon={Footprints}
          title={t('fitness.noActivity.title')}
          message={t('fitness.noActivity.message', { platform })}
          action={{
            label: t('fitness.noActivity.action'),
            variant: 'secondary',
            onPress: () => navigation.navigate('Connections'),
          }}
        />
      )}
    </>
  );
}
