import type { PermissionStep } from '@/screens/onboarding/permissions/usePermissionRequest';
import type { Permission, PermissionStatus } from '@/services/permission/permission.types';
import { createDevSetting, type DevSetting } from '../controls/devSettings';

/** Each system prompt that a phone would have shown, oldest first. */
const promptsSetting = createDevSetting<PermissionStep[]>('permission.prompts', []);

export function getPermissionSetting(
  name: PermissionStep,
  property: 'status' | 'answer',
): DevSetting<PermissionStatus> {
  return createDevSetting<PermissionStatus>(
    `permission.${name}.${property}`,
    property === 'status' ? 'undetermined' : 'granted',
  );
}

export function createFakePermission(name: PermissionStep): Permission {
  const status = getPermissionSetting(name, 'status');
  const answer = getPermissionSetting(name, 'answer');
  return {
    getStatus: async () => status.get(),
    async request(): Promise<PermissionStatus> {
      if (status.get() === 'undetermined' || status.get() === 'denied') {
        promptsSetting.set([...promptsSetting.get(), name]);
        status.set(answer.get());
      }
      return status.get();
    },
  };
}
