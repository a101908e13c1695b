export function RestaurantAlertListener(): null {
  return null;
}
