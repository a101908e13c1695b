import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatInteger } from '@/lib/formatNumber';
import { type MacroAmounts, MACROS } from '@/lib/macros';
import { Text } from './Text';

/** "P 12  C 1  F 10", with a dash for an unknown amount. */
export function MacroDots({ amounts }: { amounts: MacroAmounts }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-x-2.5">
      {MACROS.map(({ key, colorClassName }) => {
        const grams = amounts[key] ?? null;
        return (
          <View key={key} className="flex-row items-center gap-1">
            <View className={cn('size-1.5 rounded-full', colorClassName)} />
            <Text variant="caption" tone="muted" className="tabular-nums">
              {t(`common.macroInitials.${key}`)} {grams === null ? '–' : formatInteger(grams)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
