import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useServices } from '@/contexts/ServicesContext';
import type { MenuCategory, MenuItem } from '@/services/restaurants/restaurants.types';
import { CardRow } from './CardRow';

type Row =
  | { type: 'heading'; name: string }
  | { type: 'item'; item: MenuItem; index: number; rowCount: number };

interface MenuListProps {
  header: ReactElement;
  categories: MenuCategory[];
  renderItem: (item: MenuItem) => ReactNode;
  emptyState: ReactElement;
}

function toRows({ name, items }: MenuCategory): Row[] {
  const itemRows = items.map((item, index): Row => ({
    type: 'item',
    item,
    index,
    rowCount: items.length,
  }));
  return [{ type: 'heading', name }, ...itemRows];
}

export function MenuList({ header, categories, renderItem, emptyState }: MenuListProps): ReactNode {
  const { t } = useTranslation();
  const { menuYears } = useServices().restaurants.getManifest();
  return (
    <FlashList
      data={categories.flatMap(toRows)}
      getItemType={(row) => row.type}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: row, index }) =>
        row.type === 'heading' ? (
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-5 pt-1 pb-2">
            <Text variant="heading" role="heading">
              {row.name}
            </Text>
            {index === 0 && (
              <Text variant="caption" tone="muted">
                {t('restaurants.menu.hint')}
              </Text>
            )}
          </View>
        ) : (
          <CardRow index={row.index} rowCount={row.rowCount}>
            {renderItem(row.item)}
          </CardRow>
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        categories.length > 0 ? (
          <Text variant="caption" tone="muted" className="px-6 pb-4 text-center">
            {t('restaurants.menu.source', { years: menuYears.join(', ') })}
          </Text>
        ) : null
      }
    />
  );
}
