export function TimelineScreen(): null {
  return null;
}
