import { createCatalog } from '@/lib/restaurants/dataset/createCatalog';
import type { RestaurantCatalog } from './restaurants.types';

export function createRestaurantsAdapter(): RestaurantCatalog {
  // Metro evaluates a module at its first require, so start-up evaluates none of these.
  return createCatalog({
    loadManifest: () => require('@/assets/restaurants/manifest.json'),
    loadMenus: () => require('@/assets/restaurants/menus.json'),
    loadPlaceGrid: () => require('@/assets/restaurants/places.json'),
  });
}
