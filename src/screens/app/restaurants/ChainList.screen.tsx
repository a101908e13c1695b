export function ChainListScreen(): null {
  return null;
}
