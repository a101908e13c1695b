import type { ReactNode } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { hasSeenIntro } from '@/screens/onboarding/intro/introProgress';
import { IntroScreen } from '@/screens/onboarding/intro/Intro.screen';
import { SignInScreen } from '@/screens/onboarding/signIn/SignIn.screen';
import { VerifyCodeScreen } from '@/screens/onboarding/signIn/VerifyCode.screen';
import { RootStack, SCREEN_OPTIONS } from './RootStack';

export function SignedOutNavigator(): ReactNode {
  const { storage } = useServices();
  return (
    <RootStack.Navigator
      initialRouteName={hasSeenIntro(storage) ? 'SignIn' : 'Intro'}
      screenOptions={SCREEN_OPTIONS}
    >
      <RootStack.Screen name="Intro" component={IntroScreen} />
      <RootStack.Screen name="SignIn" component={SignInScreen} />
      <RootStack.Screen name="VerifyCode" component={VerifyCodeScreen} />
    </RootStack.Navigator>
  );
}
