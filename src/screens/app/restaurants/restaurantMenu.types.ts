export interface RestaurantMenuParams {
  chainId: string;
}
