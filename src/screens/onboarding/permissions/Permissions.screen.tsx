import { type ReactNode, useState } from 'react';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import type { RootScreenProps } from '@/navigation/routes.types';
import { PermissionPage } from './PermissionPage';
import { PERMISSION_STEPS, type PermissionStep } from './usePermissionRequest';

export function PermissionsScreen({ navigation }: RootScreenProps<'Permissions'>): ReactNode {
  const [step, setStep] = useState<PermissionStep>('camera');
  const stepIndex = PERMISSION_STEPS.indexOf(step);
  const previousStep = PERMISSION_STEPS[stepIndex - 1];
  const nextStep = PERMISSION_STEPS[stepIndex + 1];

  function completeStep(): void {
    if (nextStep) setStep(nextStep);
    else navigation.replace('Tabs');
  }

  useHardwareBack(previousStep && (() => setStep(previousStep)));

  return <PermissionPage key={step} step={step} onComplete={completeStep} />;
}
