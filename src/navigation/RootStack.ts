import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { TRANSITION_MS } from '@/lib/motion';
import type { RootStackParamList } from './routes.types';

export const RootStack = createNativeStackNavigator<RootStackParamList>();

/** Each screen's layout draws its own header. */
export const SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** For routes that use SheetLayout. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: TRANSITION_MS,
  contentStyle: { backgroundColor: 'transparent' },
};
