import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RequestCodeBody, WeighIn } from '@/api/generated/client.schemas';
import type { LogMealParams } from '@/screens/app/meal/logMeal.types';
import type { RestaurantMenuParams } from '@/screens/app/restaurants/restaurantMenu.types';
import type { Log } from '@/sync/writeQueue.types';

export type TabParamList = {
  Home: undefined;
  Timeline: { view: 'days' | 'weeks' | 'forecasts' } | undefined;
  Coach: undefined;
  Fitness: undefined;
};

export type RootStackParamList = {
  Intro: undefined;
  SignIn: undefined;
  VerifyCode: { address: RequestCodeBody };
  Onboarding: undefined;
  Permissions: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Forecast: undefined;
  Settings: { screen: 'Goal' | 'Allowance' | 'Import' | 'LanguageModel' } | undefined;
  CheckIns: undefined;
  Connections: undefined;
  RestaurantAlerts: undefined;
  ChainList: undefined;
  RestaurantMenu: RestaurantMenuParams;
  SaveRestaurant: undefined;
  Paywall: undefined;
  LogWeight: { weighIn: WeighIn } | undefined;
  LogMeal: LogMealParams;
  LogDetail: { log: Log };
  DayDetail: { date: string };
  WeighInReview: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
