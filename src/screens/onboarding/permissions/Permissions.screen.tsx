export function PermissionsScreen(): null {
  return null;
}
