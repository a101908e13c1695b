import { keepPreviousData } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSearchFoods } from '@/api/generated/client';
import type { FoodSearchResult } from '@/api/generated/client.schemas';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Quantity } from '@/components/Quantity';
import { QueryFallback } from '@/components/QueryFallback';
import { formatInteger } from '@/lib/formatNumber';
import { formatPortion } from '../lib/formatPortion';

interface FoodResultsProps {
  query: string;
  onSelect: (food: FoodSearchResult) => void;
}

export function FoodResults({ query, onSelect }: FoodResultsProps): ReactNode {
  const { t } = useTranslation();
  const search = useSearchFoods({ query }, { query: { placeholderData: keepPreviousData } });

  if (!search.data || (search.isPlaceholderData && search.isPaused)) {
    return <QueryFallback query={search} skeletonHeights={[56, 56, 56, 56]} />;
  }
  if (search.data.items.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        tone="muted"
        title={t('meal.search.emptyTitle')}
        message={t('meal.search.emptyMessage')}
      />
    );
  }
  return (
    <View className="-mx-4">
      {search.data.items.map((food) => (
        <ListRow
          key={food.id}
          title={food.item.name}
          subtitle={formatPortion(food.item)}
          trailing={
            food.item.kcal !== null && (
              <Quantity value={formatInteger(food.item.kcal)} unit={t('common.units.kcal')} />
            )
          }
          onPress={() => onSelect(food)}
          className="px-5"
        />
      ))}
    </View>
  );
}
