import * as Location from 'expo-location';
import type { Permission, PermissionStatus } from '../permission/permission.types';
import { toPermissionStatus } from '../permission/toPermissionStatus';

/** Approximate location counts as granted to the platform, but cannot resolve a restaurant. */
function toPreciseStatus(response: Location.LocationPermissionResponse): PermissionStatus {
  const isPrecise = response.ios?.accuracy === 'full' || response.android?.accuracy === 'fine';
  return response.granted && !isPrecise ? 'blocked' : toPermissionStatus(response);
}

export const backgroundPermission: Permission | null =
  process.env.EXPO_PUBLIC_BACKGROUND_LOCATION === 'false'
    ? null
    : {
        getStatus: () => Location.getBackgroundPermissionsAsync().then(toPermissionStatus),
        request: () => Location.requestBackgroundPermissionsAsync().then(toPermissionStatus),
      };

export const permission: Permission = {
  getStatus: () => Location.getForegroundPermissionsAsync().then(toPreciseStatus),
  async request() {
    const status = toPreciseStatus(await Location.requestForegroundPermissionsAsync());
    if (status === 'granted') await backgroundPermission?.request();
    return status;
  },
};
