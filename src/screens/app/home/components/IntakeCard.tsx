import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatInteger } from '@/lib/formatNumber';
import { MACROS } from '@/lib/macros';
import { useTodayIntake } from '@/sync/useTodayIntake';
import { CalorieGauge } from './CalorieGauge';

export function IntakeCard(): ReactNode {
  const { t } = useTranslation();
  const { eaten, target } = useTodayIntake();
  const areMacrosUnknown = eaten.kcal > 0 && MACROS.every(({ key }) => eaten[key] === 0);
  return (
    <Card className="flex-row items-center gap-5">
      <CalorieGauge eatenKcal={eaten.kcal} targetKcal={target.kcal} />
      <View className="flex-1 gap-2.5">
        {MACROS.map(({ key, colorClassName, trackClassName }) => {
          const eatenGrams = areMacrosUnknown ? null : eaten[key];
          const filledPercent = Math.min(100, (100 * (eatenGrams ?? 0)) / target[key]);
          return (
            <View key={key} accessible className="gap-1">
              <View className="flex-row flex-wrap justify-between">
                <Text variant="caption" tone="muted">
                  {t(`common.macros.${key}`)}
                </Text>
                <Text variant="caption" tone="muted" className="tabular-nums">
                  <Text variant="caption" className="font-semibold">
                    {eatenGrams === null ? '–' : formatInteger(eatenGrams)}
                  </Text>
                  {t('home.intake.macroTarget', { target: formatInteger(target[key]) })}
                </Text>
              </View>
              <View className={cn('h-1.5 rounded-full', trackClassName)}>
                <View
                  className={cn('h-full rounded-full', colorClassName)}
                  style={{ width: `${filledPercent}%` }}
                />
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
