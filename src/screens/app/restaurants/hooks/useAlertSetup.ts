import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useServices } from '@/contexts/ServicesContext';
import { storedIsEnabled } from '@/lib/restaurants/alertStorage';
import type { PermissionStatus } from '@/services/permission/permission.types';
import type { Services } from '@/services/services.types';
import { useStoredValue } from './useStoredValue';

/** Most important first. */
const PERMISSION_NAMES = ['location', 'notifications', 'background'] as const;
type PermissionName = (typeof PERMISSION_NAMES)[number];

export interface AlertPermission {
  name: PermissionName;
  status: PermissionStatus;
}

interface AlertSetup {
  isOn: boolean;
  hasLocation: boolean;
  missingPermission: AlertPermission | undefined;
  /** Requests what is missing. Resolves to true when location is granted. */
  enableAlerts: () => Promise<boolean>;
  disableAlerts: () => void;
}

async function readStatuses({
  location,
  notifications,
}: Services): Promise<Record<PermissionName, PermissionStatus>> {
  return {
    location: await location.permission.getStatus(),
    notifications: await notifications.permission.getStatus(),
    // A foreground-only build needs nothing beyond the foreground permission.
    background: await (location.backgroundPermission ?? location.permission).getStatus(),
  };
}

export function useAlertSetup(): AlertSetup {
  const { t } = useTranslation();
  const services = useServices();
  const requestConfirmation = useConfirmation();
  const [isEnabled, updateIsEnabled] = useStoredValue(storedIsEnabled);
  // The statuses are read together, because one location request changes two of them.
  const { data: statuses, refetch } = useQuery({
    queryKey: ['restaurantAlertPermissions'],
    queryFn: () => readStatuses(services),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
    gcTime: 0,
  });
  const missingName = PERMISSION_NAMES.find((name) => statuses?.[name] !== 'granted');

  function confirmDisclosure(): Promise<boolean> {
    return requestConfirmation({
      title: t('restaurants.alerts.disclosureTitle'),
      message: t('restaurants.alerts.disclosure'),
      confirmLabel: t('common.continue'),
    });
  }

  async function enableAlerts(): Promise<boolean> {
    const { location, background } = await readStatuses(services);
    const willPrompt = location !== 'blocked' && background !== 'granted';
    if (willPrompt && !(await confirmDisclosure())) return false;

    const hasLocation = (await services.location.permission.request()) === 'granted';
    if (hasLocation) await services.notifications.permission.request();
    // This write refreshes the engine, so it follows the requests.
    updateIsEnabled(() => true);
    await refetch();
    return hasLocation;
  }

  return {
    isOn: isEnabled && statuses !== undefined && statuses.location !== 'undetermined',
    hasLocation: statuses?.location === 'granted',
    missingPermission: statuses &&
      missingName && { name: missingName, status: statuses[missingName] },
    enableAlerts,
    disableAlerts: () => updateIsEnabled(() => false),
  };
}
