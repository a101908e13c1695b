import { useNavigation } from '@react-navigation/native';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useConnectionState, useHealthPlatformName } from '../hooks/useHealthConnection';

/** Says why the steps or workouts on the screen are no longer updated. */
export function ConnectionNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, readableRecordTypes } = useConnectionState();
  const platform = useHealthPlatformName();
  const isConnected = status === 'connected';
  const canReadActivity =
    readableRecordTypes.includes('steps') && readableRecordTypes.includes('workouts');
  if (!status || status === 'unsupported' || (isConnected && canReadActivity)) return null;

  const reason = isConnected ? 'partial' : 'disconnected';
  return (
    <Notice
      icon={Unplug}
      iconTone="muted"
      title={t(`fitness.notices.${reason}.title`)}
      subtitle={t(`fitness.notices.${reason}.message`, { platform })}
      onPress={() => navigation.navigate('Connections')}
    />
  );
}
