import type { ReactNode } from 'react';
import { CheckInsScreen } from '@/screens/app/checkIns/CheckIns.screen';
import { ConnectionsScreen } from '@/screens/app/fitness/Connections.screen';
import { ForecastScreen } from '@/screens/app/forecast/Forecast.screen';
import { LogMealSheet } from '@/screens/app/meal/LogMeal.sheet';
import { PaywallScreen } from '@/screens/app/paywall/Paywall.screen';
import { ChainListScreen } from '@/screens/app/restaurants/ChainList.screen';
import { RestaurantAlertsScreen } from '@/screens/app/restaurants/RestaurantAlerts.screen';
import { RestaurantMenuScreen } from '@/screens/app/restaurants/RestaurantMenu.screen';
import { SaveRestaurantSheet } from '@/screens/app/restaurants/SaveRestaurant.sheet';
import { WeighInReviewSheet } from '@/screens/app/review/WeighInReview.sheet';
import { SettingsNavigator } from '@/screens/app/settings/SettingsNavigator';
import { DayDetailSheet } from '@/screens/app/timeline/DayDetail.sheet';
import { LogDetailSheet } from '@/screens/app/timeline/LogDetail.sheet';
import { LogWeightSheet } from '@/screens/app/weight/LogWeight.sheet';
import { PermissionsScreen } from '@/screens/onboarding/permissions/Permissions.screen';
import { RootStack, SCREEN_OPTIONS, SHEET_OPTIONS } from './RootStack';
import { TabNavigator } from './TabNavigator';

export function MemberNavigator({
  initialRouteName,
}: {
  initialRouteName: 'Permissions' | 'Tabs';
}): ReactNode {
  return (
    <RootStack.Navigator initialRouteName={initialRouteName} screenOptions={SCREEN_OPTIONS}>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      <RootStack.Screen name="Permissions" component={PermissionsScreen} />
      <RootStack.Screen name="Forecast" component={ForecastScreen} />
      <RootStack.Screen name="Settings" component={SettingsNavigator} />
      <RootStack.Screen name="CheckIns" component={CheckInsScreen} />
      <RootStack.Screen name="Connections" component={ConnectionsScreen} />
      <RootStack.Screen name="RestaurantAlerts" component={RestaurantAlertsScreen} />
      <RootStack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
        <RootStack.Screen name="ChainList" component={ChainListScreen} />
        <RootStack.Screen name="RestaurantMenu" component={RestaurantMenuScreen} />
        <RootStack.Screen name="Paywall" component={PaywallScreen} />
      </RootStack.Group>
      <RootStack.Group screenOptions={SHEET_OPTIONS}>
        <RootStack.Screen name="LogWeight" component={LogWeightSheet} />
        <RootStack.Screen name="LogMeal" component={LogMealSheet} />
        <RootStack.Screen name="LogDetail" component={LogDetailSheet} />
        <RootStack.Screen name="DayDetail" component={DayDetailSheet} />
        <RootStack.Screen name="SaveRestaurant" component={SaveRestaurantSheet} />
        <RootStack.Screen name="WeighInReview" component={WeighInReviewSheet} />
      </RootStack.Group>
    </RootStack.Navigator>
  );
}
