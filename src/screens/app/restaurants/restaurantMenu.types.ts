import type { PlaceReference } from '@/lib/restaurants/alertStorage';

export interface RestaurantMenuParams {
  chainId: string;
  /** The place whose alert opened the menu. */
  place?: PlaceReference;
}
