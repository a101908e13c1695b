export function SaveRestaurantSheet(): null {
  return null;
}
