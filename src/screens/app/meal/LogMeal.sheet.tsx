export function LogMealSheet(): null {
  return null;
}
