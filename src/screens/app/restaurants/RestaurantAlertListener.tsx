import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { alertPayloadSchema } from '@/lib/restaurants/fireAlert';
import { navigationRef } from '@/navigation/navigationRef';
import type { RootStackParamList } from '@/navigation/routes.types';
import { useAlertRefresh } from './hooks/useAlertRefresh';
import { useAlertUpload } from './hooks/useAlertUpload';

/** Pushing, unlike navigating, leaves an open form of the same route as it is. */
function pushRoute<Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
): void {
  navigationRef.dispatch(StackActions.push(name, params));
}

function openAlert(data: unknown): void {
  const payload = alertPayloadSchema.safeParse(data);
  if (!payload.success) return;
  const { chainId, place } = payload.data;
  if (chainId) pushRoute('RestaurantMenu', { chainId, place });
  else pushRoute('LogMeal', { method: 'menu' });
}

/** Mounted after the member's navigator, so a tap that launched the app finds its routes ready. */
export function RestaurantAlertListener(): null {
  const { notifications } = useServices();
  useAlertRefresh();
  useAlertUpload();
  useEffect(() => notifications.subscribeToTaps(openAlert), [notifications]);
  return null;
}
