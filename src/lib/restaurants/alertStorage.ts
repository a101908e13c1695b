import type { CreateRestaurantAlert } from '@/api/generated/client.schemas';
import type { Geofence } from '@/services/location/location.types';
import type { Place } from '@/services/restaurants/restaurants.types';
import { INITIAL_DWELL_STATE } from './evaluateDwell';
import { createStoredValue } from './storedValue';

export type PlaceReference = Pick<Place, 'id' | 'name'>;

// These are stored formats. A new shape needs a new key and a migration from the previous one.
export const storedIsEnabled = createStoredValue('restaurants.isEnabled.v1', true);
export const storedSavedPlaces = createStoredValue<Place[]>('restaurants.savedPlaces.v1', []);
export const storedMutedPlaces = createStoredValue<PlaceReference[]>(
  'restaurants.mutedPlaces.v1',
  [],
);
export const storedRecentPlaces = createStoredValue<PlaceReference[]>(
  'restaurants.recentPlaces.v1',
  [],
);
export const storedDwellState = createStoredValue('restaurants.dwell.v1', INITIAL_DWELL_STATE);
export const storedBoundary = createStoredValue<Geofence | null>('restaurants.boundary.v1', null);
export const storedUpdateStartMs = createStoredValue<number | null>(
  'restaurants.updateStartMs.v1',
  null,
);
export const storedUnsentAlerts = createStoredValue<CreateRestaurantAlert[]>(
  'restaurants.unsentAlerts.v1',
  [],
);
