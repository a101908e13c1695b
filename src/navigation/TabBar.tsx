import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import Activity from 'lucide-react-native/icons/activity';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

const TABS = [
  { name: 'Home', icon: House },
  { name: 'Timeline', icon: CalendarDays },
  { name: 'Coach', icon: MessageCircle },
  { name: 'Fitness', icon: Activity },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      className="-mx-px flex-row rounded-t-3xl border border-b-0 border-border bg-surface px-2"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routeNames[state.index] === name;
        const tone = isSelected ? 'accent' : 'muted';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-1 pt-3 pb-2.5 active:opacity-60"
          >
            <Icon icon={icon} tone={tone} size={24} />
            <Text variant="footnote" tone={tone} maxFontSizeMultiplier={1.3}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
