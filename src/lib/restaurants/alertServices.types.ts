import type { Services } from '@/services/services.types';
import type { KeyValueStore } from '@/services/storage/storage.types';

export type AlertServices = Pick<
  Services,
  'clock' | 'storage' | 'location' | 'notifications' | 'restaurants'
>;

/** The services, with the store of a member whose alerts are on. */
export interface AlertContext extends AlertServices {
  store: KeyValueStore;
}
