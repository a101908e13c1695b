import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useServices } from '@/contexts/ServicesContext';
import { useHealthConnection, useHealthPlatformName } from '../hooks/useHealthConnection';
import type { ConnectionStatus } from '../sync/HealthConnection';
import { SourceBadge } from './SourceBadge';

const EXAMPLE_SOURCES = [
  { sourceApp: 'Strava', sourceIcon: 'strava' },
  { sourceApp: 'Garmin Connect', sourceIcon: 'garmin' },
  { sourceApp: 'Nike', sourceIcon: 'nike' },
  { sourceApp: 'Google Fit', sourceIcon: 'google' },
  { sourceApp: 'Peloton', sourceIcon: 'peloton' },
] as const;

/** The first action is the main one. */
const PROMPTS = {
  disconnected: { icon: HeartPulse, tone: 'accent', actions: ['connect'] },
  denied: { icon: Lock, tone: 'warning', actions: ['openSettings', 'requestAgain', 'logWeight'] },
  install_required: { icon: Download, tone: 'accent', actions: ['install', 'logWeight'] },
  unsupported: { icon: HeartOff, tone: 'muted', actions: ['logWeight'] },
} as const;

/** Explains why the health store is not connected, and offers the next step. */
export function ConnectPrompt({
  status,
}: {
  status: Exclude<ConnectionStatus, 'connected'>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { health } = useServices();
  const connection = useHealthConnection();
  const platform = useHealthPlatformName();
  const { icon, tone, actions } = PROMPTS[status];

  const connectSource = (): void => void connection.connectSource();
  const openSettings = (): void => void health.openSettings();
  const handlers = {
    connect: connectSource,
    requestAgain: connectSource,
    install: openSettings,
    openSettings,
    logWeight: (): void => navigation.navigate('LogWeight'),
  };

  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={t(`fitness.prompts.${status}.title`, { platform })}
      message={t(`fitness.prompts.${status}.message`, { platform })}
    >
      {actions.map((action, index) => (
        <Button
          key={action}
          label={t(`fitness.actions.${action}`, { platform })}
          variant={index === 0 ? 'primary' : 'link'}
          onPress={handlers[action]}
        />
      ))}
      {status === 'disconnected' && (
        <View className="flex-row justify-center gap-2 pt-5">
          {EXAMPLE_SOURCES.map((source) => (
            <SourceBadge key={source.sourceIcon} {...source} size={32} />
          ))}
        </View>
      )}
    </EmptyState>
  );
}
