import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type HeaderProps, StackHeader, TabHeader } from './Header';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';

type ScreenLayoutProps = HeaderProps & ScreenBodyProps;

/** One of the four tabs. The tab bar covers the bottom inset. */
export function TabScreenLayout({ title, accessory, ...bodyProps }: ScreenLayoutProps): ReactNode {
  return (
    <View className="flex-1 bg-background">
      <TabHeader title={title} accessory={accessory} />
      <ScreenBody {...bodyProps} bottomInset={0} />
    </View>
  );
}

/** A screen above the tabs, with a back button. */
export function StackScreenLayout({
  title,
  accessory,
  ...bodyProps
}: ScreenLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <StackHeader title={title} accessory={accessory} />
      <ScreenBody {...bodyProps} bottomInset={insets.bottom} />
    </View>
  );
}

/** A full-screen step with no header surface, such as the intro, onboarding or the Paywall. */
export function FlowScreenLayout({
  topBar,
  ...bodyProps
}: ScreenBodyProps & { topBar: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="min-h-14 flex-row items-center gap-2 px-4 pt-2">{topBar}</View>
      <ScreenBody {...bodyProps} bottomInset={insets.bottom} />
    </View>
  );
}
