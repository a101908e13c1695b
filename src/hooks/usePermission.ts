import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import type { Permission, PermissionStatus } from '@/services/permission/permission.types';

interface PermissionState {
  /** undefined until the first read completes. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<PermissionStatus>;
}

/** Tracks a permission without prompting, also after a visit to the system settings. */
export function usePermission(permission: Permission): PermissionState {
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    const readStatus = (): void => void permission.getStatus().then(setStatus);
    readStatus();
    return focusManager.subscribe(readStatus);
  }, [permission]);

  const requestPermission = useCallback(async () => {
    const newStatus = await permission.request();
    setStatus(newStatus);
    return newStatus;
  }, [permission]);

  return { status, requestPermission };
}
