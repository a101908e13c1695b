import type { ReactNode } from 'react';
import { ListSection } from '@/components/ListSection';
import { SwitchRow } from '@/components/SwitchRow';
import { airplaneModeSetting } from '../standIns/fakeNetwork';
import { useDevSetting } from './devSettings';

export function NetworkControls(): ReactNode {
  const isAirplaneMode = useDevSetting(airplaneModeSetting);
  return (
    <ListSection>
      <SwitchRow title="Airplane mode" isOn={isAirplaneMode} onChange={airplaneModeSetting.set} />
    </ListSection>
  );
}
