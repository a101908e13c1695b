import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FoodItem } from '@/api/generated/client.schemas';
import { Statistic } from '@/components/Statistic';
import { formatInteger } from '@/lib/formatNumber';
import { MACROS } from '@/lib/macros';
import { type NutrientTotal, sumNutrient } from '../lib/mealItems';

/** A total that omits unknown amounts is a lower bound: "26+". */
function formatTotal({ amount, isPartial }: NutrientTotal): string {
  if (amount === null) return '–';
  return formatInteger(amount) + (isPartial ? '+' : '');
}

export function MealTotals({ items }: { items: FoodItem[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="group"
      aria-label={t('meal.items.totals')}
      className="flex-row flex-wrap gap-x-3 px-1"
    >
      <Statistic
        label={t('meal.items.total')}
        value={formatTotal(sumNutrient(items, 'kcal'))}
        unit={t('common.units.kcal')}
        className="grow"
      />
      {MACROS.map(({ key }) => (
        <Statistic
          key={key}
          label={t(`common.macros.${key}`)}
          value={formatTotal(sumNutrient(items, key))}
          unit={t('common.units.g')}
          className="grow"
        />
      ))}
    </View>
  );
}
