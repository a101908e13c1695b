import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchField } from '@/components/fields/SearchField';
import { useServices } from '@/contexts/ServicesContext';
import { StackScreenLayout } from '@/layouts/Screen.layout';
import { filterChains } from '@/lib/restaurants/filterMenu';
import type { RootScreenProps } from '@/navigation/routes.types';
import { CardRow } from './components/CardRow';
import { ChainRow } from './components/ChainRow';
import { ScanMenuPrompt } from './components/ScanMenuPrompt';

export function ChainListScreen({ navigation }: RootScreenProps<'ChainList'>): ReactNode {
  const { t } = useTranslation();
  const { restaurants } = useServices();
  const [query, setQuery] = useState('');
  const chains = filterChains(restaurants.getManifest().chains, query);

  return (
    <StackScreenLayout title={t('restaurants.chains.title')} isScrollable={false}>
      <FlashList
        data={chains}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="px-4 py-3">
            <SearchField
              label={t('restaurants.chains.search')}
              value={query}
              onChangeText={setQuery}
            />
          </View>
        }
        renderItem={({ item: chain, index }) => (
          <CardRow index={index} rowCount={chains.length}>
            <ChainRow
              chain={chain}
              hasChevron
              onPress={() => navigation.navigate('RestaurantMenu', { chainId: chain.id })}
            />
          </CardRow>
        )}
        ListEmptyComponent={
          <ScanMenuPrompt
            title={t('restaurants.chains.emptyTitle')}
            message={t('restaurants.chains.emptyMessage')}
          />
        }
      />
    </StackScreenLayout>
  );
}
