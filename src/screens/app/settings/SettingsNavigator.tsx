import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { SCREEN_OPTIONS } from '@/navigation/RootStack';
import { AllowanceScreen } from './Allowance.screen';
import { DataSourcesScreen } from './DataSources.screen';
import { DeleteAccountScreen } from './DeleteAccount.screen';
import { ExportScreen } from './Export.screen';
import { GoalScreen } from './Goal.screen';
import { ImportScreen } from './import/Import.screen';
import { LanguageModelScreen } from './LanguageModel.screen';
import { PrivacyScreen } from './Privacy.screen';
import { ProfileScreen } from './Profile.screen';
import { SettingsScreen } from './Settings.screen';
import type { SettingsParamList } from './settingsRoutes.types';

const Stack = createNativeStackNavigator<SettingsParamList>();

export function SettingsNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Overview" component={SettingsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Goal" component={GoalScreen} />
      <Stack.Screen name="Allowance" component={AllowanceScreen} />
      <Stack.Screen name="LanguageModel" component={LanguageModelScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="DataSources" component={DataSourcesScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
