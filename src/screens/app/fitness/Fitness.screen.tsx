export function FitnessScreen(): null {
  return null;
}
