import { openSettings } from 'expo-linking';
import BellOff from 'lucide-react-native/icons/bell-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import type { AlertPermission } from '../hooks/useAlertSetup';

export function MissingPermissionCard({
  name,
  status,
  onRequest,
}: AlertPermission & { onRequest: () => void }): ReactNode {
  const { t } = useTranslation();
  const isBlocked = status === 'blocked';
  return (
    <Card>
      <ListRow
        icon={name === 'notifications' ? BellOff : MapPinOff}
        iconTone="warning"
        title={t(`restaurants.alerts.missing.${name}.title`)}
        subtitle={t(`restaurants.alerts.missing.${name}.message`)}
        className="p-0"
      />
      <Button
        variant="secondary"
        size="small"
        label={t(isBlocked ? 'common.openSystemSettings' : 'common.continue')}
        onPress={isBlocked ? openSettings : onRequest}
      />
    </Card>
  );
}
