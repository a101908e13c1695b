import Flame from 'lucide-react-native/icons/flame';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FoodSearchResult } from '@/api/generated/client.schemas';
import { searchFoodsQueryQueryMax } from '@/api/generated/zod';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/fields/SearchField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { FoodResults } from '../components/FoodResults';
import { PageBody } from '../components/PageBody';
import type { MealEditor } from '../hooks/useMealEditor';
import { createManualItem } from '../lib/itemForm';
import { swapFood } from '../lib/mealItems';
import type { ItemRow } from '../logMeal.types';

const SEARCH_DELAY_MS = 150;

/** Adds a food to the meal or, with a row, swaps that row's food. */
export function SearchPage({ editor, row }: { editor: MealEditor; row?: ItemRow }): ReactNode {
  const { t } = useTranslation();
  // The part before the first comma names the kind of food: "Egg" in "Egg, boiled".
  const [text, setText] = useState(
    row?.item.name.replace(/,.*/, '').slice(0, searchFoodsQueryQueryMax) ?? '',
  );
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);

  function selectFood(food: FoodSearchResult): void {
    const { portions } = food;
    if (row)
      editor.dispatch({
        type: 'changeRow',
        key: row.key,
        changes: { item: swapFood(row.item, food), portions },
      });
    else editor.dispatch({ type: 'addItem', item: food.item, portions });
  }

  function openManualEntry(): void {
    editor.openPage({ name: 'item', row, item: row?.item ?? createManualItem(text.trim()) });
  }

  return (
    <>
      <View className="px-4 py-1">
        <SearchField
          label={t('meal.search.label')}
          autoFocus
          selectTextOnFocus
          maxLength={searchFoodsQueryQueryMax}
          value={text}
          onChangeText={setText}
        />
      </View>
      <PageBody
        footer={
          <Button
            label={t('meal.search.enterManually')}
            icon={Flame}
            variant="secondary"
            onPress={openManualEntry}
          />
        }
      >
        {query ? (
          <FoodResults query={query} onSelect={selectFood} />
        ) : (
          <EmptyState
            icon={Search}
            title={t('meal.search.promptTitle')}
            message={t('meal.search.promptMessage')}
          />
        )}
      </PageBody>
    </>
  );
}
