import type { Clock } from '@/services/clock/clock.types';
import { createDevSetting } from '../controls/devSettings';

export const clockOffsetSetting = createDevSetting('clock.offsetMs', 0);
export const timeZoneSetting = createDevSetting(
  'clock.timeZone',
  new Intl.DateTimeFormat().resolvedOptions().timeZone,
);

export function createFakeClock(): Clock {
  return {
    now: () => new Date(Date.now() + clockOffsetSetting.get()),
    getTimeZone: timeZoneSetting.get,
  };
}
