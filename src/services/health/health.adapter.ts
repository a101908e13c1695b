import { Platform } from 'react-native';
import type { Health } from './health.types';
import { createHealthConnectAdapter } from './healthConnect.adapter';
import { createHealthKitAdapter } from './healthKit.adapter';

/** Both libraries load on both platforms; each fails only when it is called on the other one. */
export function createHealthAdapter(): Health {
  return Platform.OS === 'ios' ? createHealthKitAdapter() : createHealthConnectAdapter();
}
