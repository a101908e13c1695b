import type { Place, RestaurantCatalog } from '@/services/restaurants/restaurants.types';
import { selectPlacesWithin } from './distance';
import { DWELL_RADIUS_M } from './evaluateDwell';
import { normalizeName } from './searchText';

/**
 * A place with the name of a known place nearby takes over that place's id and so replaces it.
 * Otherwise one restaurant could alert twice a day.
 */
export function addSavedPlace(
  savedPlaces: Place[],
  place: Place,
  catalog: RestaurantCatalog,
): Place[] {
  const knownPlaces = [
    ...selectPlacesWithin(savedPlaces, place, DWELL_RADIUS_M),
    ...catalog.findPlacesWithin(place, DWELL_RADIUS_M),
  ];
  const { id } =
    knownPlaces.find(({ name }) => normalizeName(name) === normalizeName(place.name)) ?? place;
  return [...savedPlaces.filter((savedPlace) => savedPlace.id !== id), { ...place, id }];
}
