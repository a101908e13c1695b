import '../global.css';
import '@/locales/i18n';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type HeroUINativeConfig, HeroUINativeProvider } from 'heroui-native/provider';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ConfirmationProvider } from '@/contexts/ConfirmationContext';
import { QueryProvider } from '@/contexts/QueryProvider';
import { ServicesContext } from '@/contexts/ServicesContext';
import { SessionProvider } from '@/contexts/SessionContext';
import { useThemePreference } from '@/hooks/useThemePreference';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/services.types';

const FONTS = { Manrope_500Medium, Manrope_600SemiBold, Manrope_700Bold, Manrope_800ExtraBold };

const HERO_UI_CONFIG: HeroUINativeConfig = {
  devInfo: { stylingPrinciples: false },
  textProps: { maxFontSizeMultiplier: 2 },
};

// Otherwise the splash screen gives way to an empty window while the fonts load.
void SplashScreen.preventAutoHideAsync();

function InterfaceProviders({ children }: PropsWithChildren): ReactNode {
  useThemePreference();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <SafeAreaProvider>
          <HeroUINativeProvider config={HERO_UI_CONFIG}>
            <ConfirmationProvider>{children}</ConfirmationProvider>
          </HeroUINativeProvider>
        </SafeAreaProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** children are drawn above every screen. */
export function App({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <ServicesContext value={services}>
      <InterfaceProviders>
        <SessionProvider>
          <QueryProvider>
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
            {children}
          </QueryProvider>
        </SessionProvider>
      </InterfaceProviders>
    </ServicesContext>
  );
}
