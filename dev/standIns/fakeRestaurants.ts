import { selectPlacesWithin } from '@/lib/restaurants/distance';
import { createRestaurantsAdapter } from '@/services/restaurants/restaurants.adapter';
import type { Place, RestaurantCatalog } from '@/services/restaurants/restaurants.types';

/** They lie in Lake Michigan, so that no place of a real dataset is near them. */
export const FICTIONAL_PLACES = {
  chain: {
    id: 'fictional-chain',
    name: 'Chipotle',
    chainId: 'chipotle',
    latitude: 42.51,
    longitude: -87,
  },
  /** 30 m from chain. */
  neighbor: {
    id: 'fictional-neighbor',
    name: 'Starbucks',
    chainId: 'starbucks',
    latitude: 42.51027,
    longitude: -87,
  },
  independent: {
    id: 'fictional-independent',
    name: 'Corner Bistro',
    chainId: null,
    latitude: 42.52,
    longitude: -87,
  },
} satisfies Record<string, Place>;

/** The bundled catalog with FICTIONAL_PLACES added. */
export function createFakeRestaurants(): RestaurantCatalog {
  const catalog = createRestaurantsAdapter();
  const places = Object.values(FICTIONAL_PLACES);
  return {
    ...catalog,
    getManifest() {
      const manifest = catalog.getManifest();
      return { ...manifest, placeCount: manifest.placeCount + places.length };
    },
    findPlacesWithin: (center, radiusM) =>
      selectPlacesWithin(
        [...catalog.findPlacesWithin(center, radiusM), ...places],
        center,
        radiusM,
      ),
  };
}
