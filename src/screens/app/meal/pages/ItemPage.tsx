import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FoodItem } from '@/api/generated/client.schemas';
import {
  createMealBodyItemsItemNameMax,
  createMealBodyItemsItemPortionMax,
} from '@/api/generated/zod';
import { Button } from '@/components/Button';
import { ChoiceChip } from '@/components/ChoiceChip';
import { FormTextField } from '@/components/fields/FormTextField';
import { Text } from '@/components/Text';
import { MACROS } from '@/lib/macros';
import { AmountField } from '../components/AmountField';
import { PageBody } from '../components/PageBody';
import { useItemForm } from '../hooks/useItemForm';
import type { MealEditor } from '../hooks/useMealEditor';
import { formatPortion } from '../lib/formatPortion';
import type { ItemRow } from '../logMeal.types';

interface ItemPageProps {
  editor: MealEditor;
  item: FoodItem;
  /** The row that item belongs to. Without one, the result is added to the meal. */
  row?: ItemRow;
}

export function ItemPage({ editor: { dispatch, openPage }, item, row }: ItemPageProps): ReactNode {
  const { t } = useTranslation();
  const { form, applyQuantity, applyNutrient, applyPortion, submitForm } = useItemForm(
    item,
    (editedItem) =>
      dispatch(
        row
          ? { type: 'changeRow', key: row.key, changes: { item: editedItem } }
          : { type: 'addItem', item: editedItem },
      ),
  );
  const selectedPortion = useWatch({ control: form.control, name: 'portion' });

  return (
    <FormProvider {...form}>
      <PageBody footer={<Button label={t('common.done')} onPress={submitForm} />}>
        <FormTextField
          name="name"
          label={t('meal.item.name')}
          placeholder={t('meal.item.defaultName')}
          maxLength={createMealBodyItemsItemNameMax}
        />
        <View className="flex-row gap-3">
          <AmountField
            name="quantity"
            label={t('meal.item.quantity')}
            onChangeText={applyQuantity}
            className="flex-1"
          />
          <FormTextField
            name="portion"
            label={t('meal.item.portion')}
            placeholder={t('meal.item.defaultPortion')}
            autoCapitalize="none"
            maxLength={createMealBodyItemsItemPortionMax}
            className="flex-1"
          />
        </View>
        {row?.portions && (
          <View
            role="radiogroup"
            aria-label={t('meal.item.portions')}
            className="flex-row flex-wrap gap-2"
          >
            {row.portions.map((portion) => (
              <ChoiceChip
                key={formatPortion(portion)}
                label={formatPortion(portion)}
                isSelected={portion.portion === selectedPortion}
                onPress={() => applyPortion(portion)}
                className="max-w-full"
              />
            ))}
          </View>
        )}
        <AmountField
          name="kcal"
          label={t('meal.item.kcal')}
          suffix={t('common.units.kcal')}
          autoFocus={item.kcal === null}
          onChangeText={(text) => applyNutrient('kcal', text)}
        />
        <View className="flex-row gap-3">
          {MACROS.map(({ key }) => (
            <AmountField
              key={key}
              name={key}
              label={t('meal.item.macro', { name: t(`common.macros.${key}`) })}
              placeholder="–"
              onChangeText={(text) => applyNutrient(key, text)}
              className="flex-1"
            />
          ))}
        </View>
        <Text variant="caption" tone="muted" className="px-1">
          {t('meal.item.help')}
        </Text>
        {row && (
          <View className="flex-row flex-wrap justify-between">
            <Button
              label={t('meal.titles.swapFood')}
              icon={ArrowLeftRight}
              variant="link"
              size="small"
              onPress={() => openPage({ name: 'search', row })}
              className="px-1"
            />
            <Button
              label={t('meal.item.remove')}
              icon={Trash2}
              variant="dangerLink"
              size="small"
              onPress={() => dispatch({ type: 'removeRow', key: row.key })}
              className="px-1"
            />
          </View>
        )}
      </PageBody>
    </FormProvider>
  );
}
