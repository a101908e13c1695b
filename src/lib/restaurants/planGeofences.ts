import type { Coordinates, Geofence } from '@/services/location/location.types';
import type { NearbyPlace } from '@/services/restaurants/restaurants.types';

export const BOUNDARY_GEOFENCE_ID = 'boundary';
/** iOS monitors 20 regions, and the boundary is one of them. */
const MAX_PLACE_GEOFENCE_COUNT = 19;
/** The smallest radius that the platforms detect reliably. */
const PLACE_RADIUS_M = 150;
const MIN_BOUNDARY_RADIUS_M = 200;
const FIRST_SEARCH_RADIUS_M = 400;
const MAX_SEARCH_RADIUS_M = 6400;

interface GeofencePlan {
  /** Leaving it calls for a new plan. */
  boundary: Geofence;
  placeGeofences: Geofence[];
}

/** findPlacesWithin returns the places around center, nearest first. */
export function planGeofences(
  center: Coordinates,
  findPlacesWithin: (radiusM: number) => NearbyPlace[],
): GeofencePlan {
  let searchRadiusM = FIRST_SEARCH_RADIUS_M;
  let places = findPlacesWithin(searchRadiusM);
  while (places.length <= MAX_PLACE_GEOFENCE_COUNT && searchRadiusM < MAX_SEARCH_RADIUS_M) {
    searchRadiusM *= 2;
    places = findPlacesWithin(searchRadiusM);
  }

  const unmonitoredDistanceM = places[MAX_PLACE_GEOFENCE_COUNT]?.distanceM ?? searchRadiusM;
  return {
    boundary: {
      id: BOUNDARY_GEOFENCE_ID,
      latitude: center.latitude,
      longitude: center.longitude,
      radiusM: Math.max(MIN_BOUNDARY_RADIUS_M, unmonitoredDistanceM - PLACE_RADIUS_M),
    },
    placeGeofences: places
      .slice(0, MAX_PLACE_GEOFENCE_COUNT)
      .map(({ id, latitude, longitude }) => ({ id, latitude, longitude, radiusM: PLACE_RADIUS_M })),
  };
}
