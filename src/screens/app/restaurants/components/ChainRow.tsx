import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { Chain } from '@/services/restaurants/restaurants.types';

export function ChainRow({
  chain,
  ...rowProps
}: { chain: Chain } & Omit<ListRowProps, 'title'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={chain.name}
      subtitle={t('restaurants.chains.itemCount', { count: chain.itemCount })}
      leading={
        <View aria-hidden className="size-10 items-center justify-center rounded-xl bg-accent-soft">
          <Text variant="heading" tone="accent" allowFontScaling={false}>
            {chain.name[0]}
          </Text>
        </View>
      }
      {...rowProps}
    />
  );
}
