export function LogWeightSheet(): null {
  return null;
}
