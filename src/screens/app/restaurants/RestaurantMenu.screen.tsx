import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { StackScreenLayout } from '@/layouts/Screen.layout';
import type { RootScreenProps } from '@/navigation/routes.types';
import { useQuota } from '@/sync/useQuota';
import { MenuBrowser } from './components/MenuBrowser';
import { MuteButton } from './components/MuteButton';
import { QuotaFooter } from './components/QuotaFooter';
import { ScanMenuPrompt } from './components/ScanMenuPrompt';

export function RestaurantMenuScreen({ route }: RootScreenProps<'RestaurantMenu'>): ReactNode {
  const { chainId, place } = route.params;
  const { t } = useTranslation();
  const { restaurants } = useServices();
  const quota = useQuota();
  const chain = restaurants.getManifest().chains.find(({ id }) => id === chainId);
  const menu = useMemo(() => restaurants.getMenu(chainId), [restaurants, chainId]);

  if (!chain) {
    return (
      <StackScreenLayout title={place?.name ?? t('restaurants.menu.title')}>
        <ScanMenuPrompt
          title={t('restaurants.menu.missingTitle')}
          message={t('restaurants.menu.missingMessage')}
        />
      </StackScreenLayout>
    );
  }
  return (
    <StackScreenLayout
      title={chain.name}
      accessory={place && <MuteButton place={place} />}
      footer={quota && <QuotaFooter {...quota} />}
      isScrollable={false}
    >
      <MenuBrowser menu={menu} />
    </StackScreenLayout>
  );
}
