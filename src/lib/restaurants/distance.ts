import type { Coordinates } from '@/services/location/location.types';
import type { NearbyPlace, Place } from '@/services/restaurants/restaurants.types';

const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the great-circle distance, by the haversine formula. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const latitudeSine = Math.sin(((to.latitude - from.latitude) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((to.longitude - from.longitude) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.latitude * RADIANS_PER_DEGREE) * Math.cos(to.latitude * RADIANS_PER_DEGREE);
  const haversine = latitudeSine ** 2 + cosineProduct * longitudeSine ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the members of places within radiusM of center, nearest first. */
export function selectPlacesWithin(
  places: Place[],
  center: Coordinates,
  radiusM: number,
): NearbyPlace[] {
  return places
    .filter((place) => computeDistanceM(center, place) <= radiusM)
    .map((place) => ({ ...place, distanceM: computeDistanceM(center, place) }))
    .sort((left, right) => left.distanceM - right.distanceM || (left.id < right.id ? -1 : 1));
}
