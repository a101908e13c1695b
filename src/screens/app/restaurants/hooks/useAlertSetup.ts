import { useTranslation } from 'react-i18next';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useServices } from '@/contexts/ServicesContext';
import { usePermission } from '@/hooks/usePermission';
import { storedIsEnabled } from '@/lib/restaurants/alertStorage';
import type { PermissionStatus } from '@/services/permission/permission.types';
import { useStoredValue } from './useStoredValue';

export interface AlertPermission {
  name: 'location' | 'notifications' | 'background';
  status: PermissionStatus | undefined;
}

interface AlertSetup {
  isOn: boolean;
  hasLocation: boolean;
  /** The most important permission that is not granted. */
  missingPermission: AlertPermission | undefined;
  /** Requests what is missing. Resolves to true when location is granted. */
  enableAlerts: () => Promise<boolean>;
  disableAlerts: () => void;
}

export function useAlertSetup(): AlertSetup {
  const { t } = useTranslation();
  const services = useServices();
  const requestConfirmation = useConfirmation();
  const [isEnabled, updateIsEnabled] = useStoredValue(storedIsEnabled);
  const location = usePermission(services.location.permission);
  // A foreground-only build needs nothing beyond the foreground permission.
  const background = usePermission(
    services.location.backgroundPermission ?? services.location.permission,
  );
  const notifications = usePermission(services.notifications.permission);
  const permissions: AlertPermission[] = [
    { name: 'location', status: location.status },
    { name: 'notifications', status: notifications.status },
    { name: 'background', status: background.status },
  ];

  function confirmDisclosure(): Promise<boolean> {
    return requestConfirmation({
      title: t('restaurants.alerts.disclosureTitle'),
      message: t('restaurants.alerts.disclosure'),
      confirmLabel: t('common.continue'),
    });
  }

  async function enableAlerts(): Promise<boolean> {
    if (background.status !== 'granted' && !(await confirmDisclosure())) return false;
    const hasLocation = (await location.requestPermission()) === 'granted';
    if (hasLocation) await notifications.requestPermission();
    // Set last, because this write refreshes the engine, which must see the new permissions.
    updateIsEnabled(() => true);
    return hasLocation;
  }

  return {
    isOn: isEnabled && location.status !== undefined && location.status !== 'undetermined',
    hasLocation: location.status === 'granted',
    missingPermission: permissions.find(
      ({ status }) => status !== undefined && status !== 'granted',
    ),
    enableAlerts,
    disableAlerts: () => updateIsEnabled(() => false),
  };
}
