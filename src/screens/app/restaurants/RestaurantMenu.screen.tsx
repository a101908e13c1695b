export function RestaurantMenuScreen(): null {
  return null;
}
