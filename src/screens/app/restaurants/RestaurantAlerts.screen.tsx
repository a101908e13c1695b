export function RestaurantAlertsScreen(): null {
  return null;
}
