import type { FakeServices } from '../standIns/createFakeServices';

export function HealthControls(_props: { services: FakeServices }): null {
  return null;
}
