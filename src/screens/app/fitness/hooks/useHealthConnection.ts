import { createContext, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { ConnectionState, HealthConnection } from '../sync/HealthConnection';

export const HealthConnectionContext = createContext<HealthConnection | null>(null);

export function useHealthConnection(): HealthConnection {
  return useRequiredContext(HealthConnectionContext, 'HealthSyncProvider');
}

export function useConnectionState(): ConnectionState {
  const connection = useHealthConnection();
  return useSyncExternalStore(connection.subscribe, connection.getState);
}

/** "Apple Health" or "Health Connect". */
export function useHealthPlatformName(): string {
  const { t } = useTranslation();
  return t(`fitness.platforms.${useServices().health.platform}.name`);
}
