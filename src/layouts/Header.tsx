import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import User from 'lucide-react-native/icons/user';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

export interface HeaderProps {
  title: string;
  /** Controls shown after the title. */
  accessory?: ReactNode;
}

function HeaderSurface({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="rounded-b-3xl bg-surface" style={{ paddingTop: insets.top }}>
      <View className="min-h-16 flex-row items-center gap-2 px-4 py-2.5">{children}</View>
    </View>
  );
}

export function TabHeader({ title, accessory }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderSurface>
      <Text variant="title" role="heading" className="flex-1 pl-1">
        {title}
      </Text>
      {accessory}
      <IconButton
        icon={User}
        variant="tertiary"
        tone="muted"
        label={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </HeaderSurface>
  );
}

export function StackHeader({ title, accessory }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderSurface>
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
        className="-mr-1 -ml-2"
      />
      <Text variant="statistic" role="heading" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      {accessory}
    </HeaderSurface>
  );
}
