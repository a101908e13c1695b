import { METERS_PER_DEGREE } from '@/lib/restaurants/distance';

const ORIGIN = { latitude: 40, longitude: -100 };

/** Returns the position distanceM north of the position of buildPlace. */
export function offsetNorth(distanceM) {
  return { ...ORIGIN, latitude: ORIGIN.latitude + distanceM / METERS_PER_DEGREE };
}

export function buildPlace(overrides = {}) {
  return { id: 'place', name: 'Diner', chainId: null, ...ORIGIN, ...overrides };
}
