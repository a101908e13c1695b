import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PERMISSION_STEPS } from '@/screens/onboarding/permissions/usePermissionRequest';
import { getPermissionSetting } from '../standIns/fakePermission';
import { SettingChoice } from './SettingChoice';

function resetPermissions(): void {
  for (const name of PERMISSION_STEPS) getPermissionSetting(name, 'status').set('undetermined');
}

export function PermissionControls(): ReactNode {
  return (
    <Card title="Answers to permission prompts">
      {PERMISSION_STEPS.map((name) => (
        <SettingChoice
          key={name}
          label={name}
          setting={getPermissionSetting(name, 'answer')}
          values={['granted', 'denied', 'blocked']}
        />
      ))}
      <Button
        label="Reset all permissions"
        variant="secondary"
        size="small"
        onPress={resetPermissions}
      />
    </Card>
  );
}
