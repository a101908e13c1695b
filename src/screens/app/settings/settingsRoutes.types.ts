import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RootScreenProps } from '@/navigation/routes.types';

export type SettingsParamList = {
  Overview: undefined;
  Profile: undefined;
  Goal: undefined;
  Allowance: undefined;
  LanguageModel: undefined;
  Import: undefined;
  Export: undefined;
  Privacy: undefined;
  DataSources: undefined;
  DeleteAccount: undefined;
};

export type SettingsScreenProps<RouteName extends keyof SettingsParamList> = CompositeScreenProps<
  NativeStackScreenProps<SettingsParamList, RouteName>,
  RootScreenProps<'Settings'>
>;
