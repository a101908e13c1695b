export function SettingsNavigator(): null {
  return null;
}
