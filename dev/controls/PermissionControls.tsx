import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { getPermissionSetting, PERMISSION_NAMES } from '../standIns/fakePermission';
import { SettingChoice } from './SettingChoice';

function resetPermissions(): void {
  for (const name of PERMISSION_NAMES) getPermissionSetting(name, 'status').set('undetermined');
}

export function PermissionControls(): ReactNode {
  return (
    <Card title="Answers to permission prompts">
      {PERMISSION_NAMES.map((name) => (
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
