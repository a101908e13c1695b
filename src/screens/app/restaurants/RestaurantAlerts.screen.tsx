import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { SwitchRow } from '@/components/SwitchRow';
import { useShowToast } from '@/hooks/useShowToast';
import { StackScreenLayout } from '@/layouts/Screen.layout';
import type { RootScreenProps } from '@/navigation/routes.types';
import { AlertedPlaceSections } from './components/AlertedPlaceSections';
import { CoverageCard } from './components/CoverageCard';
import { MissingPermissionCard } from './components/MissingPermissionCard';
import { SavedPlacesSection } from './components/SavedPlacesSection';
import { useAlertSetup } from './hooks/useAlertSetup';

const EXPLANATIONS = [
  { key: 'timing', icon: Clock },
  { key: 'background', icon: LocateFixed },
  { key: 'privacy', icon: ShieldCheck },
] as const;

export function RestaurantAlertsScreen({
  navigation,
}: RootScreenProps<'RestaurantAlerts'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { isOn, hasLocation, missingPermission, enableAlerts, disableAlerts } = useAlertSetup();

  async function openSaveSheet(): Promise<void> {
    if (hasLocation || (await enableAlerts())) navigation.navigate('SaveRestaurant');
    else showToast({ text: t('restaurants.save.needsLocation') });
  }

  return (
    <StackScreenLayout title={t('restaurants.alerts.title')}>
      <ListSection>
        <SwitchRow
          icon={MapPin}
          title={t('restaurants.alerts.switch')}
          isOn={isOn}
          onChange={isOn ? disableAlerts : enableAlerts}
        />
      </ListSection>
      {isOn && missingPermission && (
        <MissingPermissionCard {...missingPermission} onRequest={enableAlerts} />
      )}
      <SavedPlacesSection onAdd={openSaveSheet} />
      <AlertedPlaceSections />
      <ListSection title={t('restaurants.alerts.explanation.title')}>
        {EXPLANATIONS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            iconTone="muted"
            title={t(`restaurants.alerts.explanation.${key}.title`)}
            subtitle={t(`restaurants.alerts.explanation.${key}.detail`)}
          />
        ))}
      </ListSection>
      <CoverageCard />
    </StackScreenLayout>
  );
}
