import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useThemeColor } from 'heroui-native/hooks';
import { type ReactNode, useEffect } from 'react';
import { useUniwind } from 'uniwind';
import { useSession } from '@/contexts/SessionContext';
import { navigationRef } from './navigationRef';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator(): ReactNode {
  const member = useSession().getMember();
  const isDark = useUniwind().theme === 'dark';
  const background = useThemeColor('background');
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {member ? <SignedInNavigator /> : <SignedOutNavigator />}
    </NavigationContainer>
  );
}
