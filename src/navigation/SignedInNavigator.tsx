import { type ReactNode, useState } from 'react';
import { getErrorCode } from '@/api/errors';
import { useHomeQuery } from '@/hooks/useHome';
import { HomeFallbackScreen } from '@/screens/app/home/HomeFallback.screen';
import { OnboardingScreen } from '@/screens/onboarding/profile/Onboarding.screen';
import { MemberNavigator } from './MemberNavigator';
import { MemberProviders } from './MemberProviders';
import { RootStack, SCREEN_OPTIONS } from './RootStack';

/** Leads an account through onboarding if it needs it, then mounts the member's screens. */
export function SignedInNavigator(): ReactNode {
  const homeQuery = useHomeQuery();
  // State rather than a derived value: a refetch clears the error, which would unmount the form.
  const [isNewAccount, setIsNewAccount] = useState(false);
  if (!isNewAccount && getErrorCode(homeQuery.error) === 'onboarding_required')
    setIsNewAccount(true);

  if (homeQuery.data) {
    return (
      <MemberProviders>
        <MemberNavigator initialRouteName={isNewAccount ? 'Permissions' : 'Tabs'} />
      </MemberProviders>
    );
  }
  if (isNewAccount) {
    return (
      <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
        <RootStack.Screen name="Onboarding" component={OnboardingScreen} />
      </RootStack.Navigator>
    );
  }
  return <HomeFallbackScreen query={homeQuery} />;
}
