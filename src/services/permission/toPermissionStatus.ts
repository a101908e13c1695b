import type { PermissionStatus } from './permission.types';

interface ExpoPermissionResponse {
  status: string;
  granted: boolean;
  canAskAgain: boolean;
}

export function toPermissionStatus({
  status,
  granted,
  canAskAgain,
}: ExpoPermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}
