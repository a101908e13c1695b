import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Meal, MealItem } from '@/api/generated/client.schemas';
import { MacroDots } from '@/components/MacroDots';
import { Quantity } from '@/components/Quantity';
import { Text } from '@/components/Text';
import { formatInteger } from '@/lib/formatNumber';
import { formatPortion } from '@/screens/app/meal/lib/formatPortion';

const CARD_CLASS_NAME = 'gap-0.5 rounded-3xl border border-border px-4 py-3';

function ItemCard({ item }: { item: MealItem }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible className={CARD_CLASS_NAME}>
      <View className="flex-row items-center gap-3">
        <Text variant="label" className="flex-1">
          {item.name}
        </Text>
        <Quantity
          value={item.kcal === null ? '–' : formatInteger(item.kcal)}
          unit={t('common.units.kcal')}
        />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" tone="muted">
          {formatPortion(item)}
        </Text>
        <MacroDots amounts={item} />
      </View>
    </View>
  );
}

/** A meal's items, or the member's own words while it has none. */
export function MealContents({ meal: { items, text } }: { meal: Meal }): ReactNode {
  if (items.length === 0) return text ? <Text className={CARD_CLASS_NAME}>{text}</Text> : null;
  return (
    <View className="gap-2">
      {items.map((item) => (
        <ItemCard key={item.id} item={item} />
      ))}
    </View>
  );
}
