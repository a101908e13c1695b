import type { Coordinates } from '../location/location.types';

export interface Place extends Coordinates {
  /** Opaque: it is sent to the server, so it never contains coordinates. */
  id: string;
  name: string;
  /** null when there is no menu for this place. */
  chainId: string | null;
}

export interface NearbyPlace extends Place {
  distanceM: number;
}

export interface Chain {
  id: string;
  name: string;
  itemCount: number;
}

/** A null macro is unknown. */
export interface MenuItem {
  name: string;
  serving: string | null;
  kcal: number;
  proteinG: number | null;
  carbsG: number | null;
  fatG: number | null;
}

export interface MenuCategory {
  name: string;
  items: MenuItem[];
}

export interface DatasetManifest {
  /** Sorted by name. */
  chains: Chain[];
  placeCount: number;
  /** The distinct years of the menu data, ascending. */
  menuYears: number[];
  menuAttribution: string;
  placeAttributions: string[];
  /** Licence texts that the sources require to be shown in full. */
  licenseNotices: string[];
}

export interface RestaurantCatalog {
  getManifest(): DatasetManifest;
  /** Main dishes come first. Empty for an unknown chainId. */
  getMenu(chainId: string): MenuCategory[];
  /** Nearest first. */
  findPlacesWithin(center: Coordinates, radiusM: number): NearbyPlace[];
}
