/** Returns none for a difference that is displayed as 0.0. */
export function getDirection(difference: number): 'up' | 'down' | 'none' {
  if (Math.abs(difference) < 0.05) return 'none';
  return difference > 0 ? 'up' : 'down';
}
