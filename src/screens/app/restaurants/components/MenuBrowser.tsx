import Flame from 'lucide-react-native/icons/flame';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/fields/SearchField';
import { ListSection } from '@/components/ListSection';
import { SwitchRow } from '@/components/SwitchRow';
import { formatKcal } from '@/lib/formatNumber';
import { filterMenu } from '@/lib/restaurants/filterMenu';
import type { MenuCategory } from '@/services/restaurants/restaurants.types';
import { useTodayIntake } from '@/sync/useTodayIntake';
import { useMenuItemLogging } from '../hooks/useMenuItemLogging';
import { CategoryChips } from './CategoryChips';
import { MenuItemRow } from './MenuItemRow';
import { MenuList } from './MenuList';

export function MenuBrowser({ menu }: { menu: MenuCategory[] }): ReactNode {
  const { t } = useTranslation();
  const { eaten, target } = useTodayIntake();
  const remainingKcal = Math.max(0, Math.round(target.kcal - eaten.kcal));
  const { logItem, countLogsToday } = useMenuItemLogging();
  const [query, setQuery] = useState('');
  const [categoryName, setCategoryName] = useState<string | null>(null);
  const [isKcalLimited, setIsKcalLimited] = useState(false);
  const maxKcal = isKcalLimited ? remainingKcal : Infinity;

  function clearFilters(): void {
    setQuery('');
    setCategoryName(null);
    setIsKcalLimited(false);
  }

  return (
    <MenuList
      header={
        <View className="gap-3 py-3">
          <View className="gap-3 px-4">
            <SearchField
              label={t('restaurants.menu.search')}
              value={query}
              onChangeText={setQuery}
            />
            <ListSection>
              <SwitchRow
                icon={Flame}
                title={t('restaurants.menu.fits')}
                subtitle={
                  remainingKcal > 0
                    ? t('restaurants.menu.remaining', { kcal: formatKcal(remainingKcal) })
                    : t('restaurants.menu.targetReached')
                }
                isOn={isKcalLimited}
                onChange={setIsKcalLimited}
                className="py-1.5"
              />
            </ListSection>
          </View>
          <CategoryChips
            names={menu.map((category) => category.name)}
            selectedName={categoryName}
            onSelect={setCategoryName}
          />
        </View>
      }
      categories={filterMenu(menu, { query, categoryName, maxKcal })}
      renderItem={(item) => (
        <MenuItemRow item={item} logCount={countLogsToday(item)} onPress={() => logItem(item)} />
      )}
      emptyState={
        <EmptyState
          icon={SearchX}
          title={t('restaurants.menu.emptyTitle')}
          message={t('restaurants.menu.emptyMessage')}
          action={{ label: t('restaurants.menu.clearFilters'), onPress: clearFilters }}
        />
      }
    />
  );
}
