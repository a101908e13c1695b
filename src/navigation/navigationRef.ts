import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList } from './routes.types';

/** For navigation that starts outside a screen, such as a tap on a notification. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
