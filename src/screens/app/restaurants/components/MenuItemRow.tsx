import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { MacroDots } from '@/components/MacroDots';
import { Quantity } from '@/components/Quantity';
import { Text } from '@/components/Text';
import { formatInteger, formatKcal } from '@/lib/formatNumber';
import type { MenuItem } from '@/services/restaurants/restaurants.types';

interface MenuItemRowProps {
  item: MenuItem;
  logCount: number;
  onPress: () => void;
}

export function MenuItemRow({ item, logCount, onPress }: MenuItemRowProps): ReactNode {
  const { t } = useTranslation();
  const name = item.serving ? `${item.name}, ${item.serving}` : item.name;
  const isLogged = logCount > 0;
  return (
    <Pressable
      role="button"
      aria-label={t('restaurants.menu.logItem', { name, kcal: formatKcal(item.kcal) })}
      onPress={onPress}
      accessibilityHint={
        isLogged ? t('restaurants.menu.loggedCount', { count: logCount }) : undefined
      }
      className="gap-1 px-4 py-3 active:bg-surface-secondary"
    >
      <View className="flex-row items-baseline gap-3">
        <Text variant="label" className="flex-1">
          {item.name}
        </Text>
        <Quantity value={formatInteger(item.kcal)} unit={t('common.units.kcal')} />
      </View>
      <View className="flex-row items-center gap-1.5">
        <View className="flex-1 flex-row flex-wrap gap-x-3">
          {item.serving && (
            <Text variant="caption" tone="muted">
              {item.serving}
            </Text>
          )}
          <MacroDots amounts={item} />
        </View>
        {logCount > 1 && (
          <Text variant="caption" tone="success" className="font-semibold">
            {logCount}
          </Text>
        )}
        <Icon
          icon={isLogged ? CircleCheck : CirclePlus}
          tone={isLogged ? 'success' : 'accent'}
          size={24}
        />
      </View>
    </Pressable>
  );
}
