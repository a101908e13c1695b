export function CheckInsScreen(): null {
  return null;
}
