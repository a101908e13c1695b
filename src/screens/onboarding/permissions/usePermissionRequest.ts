import { useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { useServices } from '@/contexts/ServicesContext';
import { useHealthConnection } from '@/screens/app/fitness/hooks/useHealthConnection';

export const PERMISSION_STEPS = [
  'camera',
  'microphone',
  'health',
  'notifications',
  'location',
] as const;
export type PermissionStep = (typeof PERMISSION_STEPS)[number];

type RefusalReason = 'denied' | 'blocked' | 'install_required' | 'unsupported' | 'failed';

/** Health Connect stops prompting without reporting it, so every denial offers its settings. */
const HEALTH_OUTCOMES = {
  connected: 'granted',
  denied: 'blocked',
  disconnected: 'failed',
  install_required: 'install_required',
  unsupported: 'unsupported',
} as const;

interface PermissionRequest {
  isPending: boolean;
  refusalReason: RefusalReason | undefined;
  requestPermission: () => void;
  /** Also clears refusalReason, so that the member can continue after coming back. */
  openSystemSettings: () => void;
}

export function usePermissionRequest(
  step: PermissionStep,
  onGranted: () => void,
): PermissionRequest {
  const { camera, speech, health, notifications, location } = useServices();
  const healthConnection = useHealthConnection();

  async function requestOutcome(): Promise<RefusalReason | 'granted'> {
    if (step === 'health') return HEALTH_OUTCOMES[await healthConnection.connectSource()];
    const servicesByStep = { camera, microphone: speech, notifications, location };
    const status = await servicesByStep[step].permission.request();
    return status === 'undetermined' ? 'denied' : status;
  }

  const request = useMutation({
    mutationFn: requestOutcome,
    onSuccess(result) {
      if (result === 'granted') onGranted();
    },
  });
  const outcome = request.isError ? 'failed' : request.data;

  return {
    isPending: request.isPending,
    refusalReason: outcome === 'granted' ? undefined : outcome,
    requestPermission: () => request.mutate(),
    openSystemSettings(): void {
      request.reset();
      void (step === 'health' ? health.openSettings() : openSettings());
    },
  };
}
