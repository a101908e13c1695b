import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSection } from '@/components/ListSection';
import { SwitchRow } from '@/components/SwitchRow';
import { StackScreenLayout } from '@/layouts/Screen.layout';
import type { RootScreenProps } from '@/navigation/routes.types';
import { AlertedPlaceSections } from './components/AlertedPlaceSections';
import { CoverageCard } from './components/CoverageCard';
import { MissingPermissionCard } from './components/MissingPermissionCard';
import { SavedPlacesSection } from './components/SavedPlacesSection';
import { useAlertSetup } from './hooks/useAlertSetup';

export function RestaurantAlertsScreen({
  navigation,
}: RootScreenProps<'RestaurantAlerts'>): ReactNode {
  const { t } = useTranslation();
  const { isOn, hasLocation, missingPermission, enableAlerts, disableAlerts } = useAlertSetup();

  async function openSaveSheet(): Promise<void> {
    if (hasLocation || (await enableAlerts())) navigation.navigate('SaveRestaurant');
  }

  return (
    <StackScreenLayout title={t('restaurants.alerts.title')}>
      <ListSection footer={t('restaurants.alerts.disclosure')}>
        <SwitchRow
          icon={MapPin}
          title={t('restaurants.alerts.switch')}
          subtitle={t('restaurants.alerts.switchDetail')}
          isOn={isOn}
          onChange={isOn ? disableAlerts : enableAlerts}
        />
      </ListSection>
      {isOn && missingPermission && (
        <MissingPermissionCard {...missingPermission} onRequest={enableAlerts} />
      )}
      <SavedPlacesSection onAdd={openSaveSheet} />
      <AlertedPlaceSections />
      <CoverageCard />
    </StackScreenLayout>
  );
}
