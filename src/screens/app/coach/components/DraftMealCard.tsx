import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Meal, MealItem } from '@/api/generated/client.schemas';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { MacroDots } from '@/components/MacroDots';
import { Quantity } from '@/components/Quantity';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { formatInteger, formatKcal } from '@/lib/formatNumber';
import { MACROS } from '@/lib/macros';
import { formatPortion } from '../../meal/lib/formatPortion';
import { sumNutrient } from '../../meal/lib/mealItems';
import { useDraftMeal } from '../hooks/useDraftMeal';

function ItemRow({ item }: { item: MealItem }): ReactNode {
  const { name, kcal } = item;
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 border-t border-separator pt-3">
      <View className="flex-1">
        <Text variant="label">{name}</Text>
        <Text variant="caption" tone="muted">
          {formatPortion(item)}
        </Text>
      </View>
      <Text variant="caption" tone={kcal === null ? 'warning' : 'muted'} className="tabular-nums">
        {kcal === null ? t('coach.draft.noEstimate') : formatKcal(kcal)}
      </Text>
    </View>
  );
}

export function DraftMealCard({ storedMeal }: { storedMeal: Meal }): ReactNode {
  const { t } = useTranslation();
  const { meal, editDraft, saveDraft, discardDraft } = useDraftMeal(storedMeal);
  if (!meal) return null;
  const isDraft = meal.status === 'draft';
  const macroTotals = Object.fromEntries(
    MACROS.map(({ key }) => [key, sumNutrient(meal.items, key).amount]),
  );

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Quantity
          variant="statistic"
          value={formatInteger(meal.totalKcal)}
          unit={t('common.units.kcal')}
        />
        <StatusChip
          label={t(`coach.draft.status.${meal.status}`)}
          tone={isDraft ? 'accent' : 'success'}
        />
      </View>
      <View className="-mt-2.5">
        <MacroDots amounts={macroTotals} />
      </View>
      {meal.items.map((item) => (
        <ItemRow key={item.id} item={item} />
      ))}
      {isDraft && (
        <View className="flex-row flex-wrap items-center gap-2">
          <IconButton
            icon={Trash}
            variant="tertiary"
            tone="muted"
            label={t('coach.draft.discard')}
            onPress={discardDraft}
          />
          <Button
            label={t('common.edit')}
            accessibilityLabel={t('coach.draft.editLabel')}
            variant="secondary"
            size="small"
            onPress={editDraft}
            className="grow"
          />
          <Button
            label={t('common.save')}
            accessibilityLabel={t('coach.draft.saveLabel')}
            size="small"
            onPress={saveDraft}
            className="grow"
          />
        </View>
      )}
    </Card>
  );
}
