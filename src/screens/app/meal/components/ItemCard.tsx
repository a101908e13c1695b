import { cn } from 'heroui-native/utils';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { MacroDots } from '@/components/MacroDots';
import { Quantity } from '@/components/Quantity';
import { Text } from '@/components/Text';
import { formatInteger } from '@/lib/formatNumber';
import type { MealEditor } from '../hooks/useMealEditor';
import type { ItemRow } from '../logMeal.types';
import { PortionStepper } from './PortionStepper';

const HEADER_CLASS_NAME = 'min-h-12 flex-row items-center gap-2.5 px-4 py-3 active:opacity-60';

export function ItemCard({ editor, row }: { editor: MealEditor; row: ItemRow }): ReactNode {
  const { t } = useTranslation();
  const { key, item, source, isSelected } = row;
  const isMenuDish = source === 'menu';
  const changeRow = (changes: Partial<ItemRow>): void =>
    editor.dispatch({ type: 'changeRow', key, changes });
  const openItem = (): void => editor.openPage({ name: 'item', item, row });
  const summary = (
    <>
      <Text variant="label" className="flex-1">
        {item.name}
      </Text>
      <Quantity
        value={item.kcal === null ? '–' : formatInteger(item.kcal)}
        unit={t('common.units.kcal')}
      />
    </>
  );

  return (
    <View
      className={cn(
        'rounded-3xl border',
        isMenuDish && isSelected ? 'border-accent' : 'border-border',
      )}
    >
      {isMenuDish ? (
        <Pressable
          role="checkbox"
          aria-checked={isSelected}
          onPress={() => changeRow({ isSelected: !isSelected })}
          className={HEADER_CLASS_NAME}
        >
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            tone={isSelected ? 'accent' : 'muted'}
            size={22}
          />
          {summary}
        </Pressable>
      ) : (
        <Pressable
          role="button"
          accessibilityHint={t('meal.items.editHint')}
          onPress={openItem}
          className={cn(HEADER_CLASS_NAME, 'pb-2')}
        >
          {summary}
          <Icon icon={Pencil} tone="muted" size={15} />
        </Pressable>
      )}
      {isSelected && (
        <View className="gap-2 px-4 pb-3.5">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <PortionStepper
              item={item}
              onChange={(scaledItem) => changeRow({ item: scaledItem })}
            />
            {item.kcal === null ? (
              <Button
                label={t('meal.items.findFood')}
                icon={Search}
                variant="link"
                size="small"
                onPress={() => editor.openPage({ name: 'search', row })}
                className="-my-1 px-0"
              />
            ) : (
              <MacroDots amounts={item} />
            )}
          </View>
          {item.kcal === null && (
            <Text variant="caption" tone="warning">
              {t('meal.items.unknownKcal')}
            </Text>
          )}
          {isMenuDish && (
            <Button
              label={t('meal.titles.editItem')}
              icon={Pencil}
              variant="link"
              size="small"
              onPress={openItem}
              className="-mb-2 self-start px-0"
            />
          )}
        </View>
      )}
    </View>
  );
}
