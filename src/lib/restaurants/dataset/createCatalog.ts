import type { DatasetManifest, RestaurantCatalog } from '@/services/restaurants/restaurants.types';
import { decodeMenu, type MenuTable } from './menuTable';
import { type PlaceGrid, searchPlaceGrid } from './placeGrid';

interface DatasetLoader {
  loadManifest: () => DatasetManifest;
  loadMenus: () => MenuTable;
  loadPlaceGrid: () => PlaceGrid;
}

/** Each method loads only the file that it needs. Caching is left to the loader. */
export function createCatalog(loader: DatasetLoader): RestaurantCatalog {
  return {
    getManifest: loader.loadManifest,
    getMenu: (chainId) => decodeMenu(loader.loadMenus()[chainId] ?? []),
    findPlacesWithin: (center, radiusM) => searchPlaceGrid(loader.loadPlaceGrid(), center, radiusM),
  };
}
