import type { FakeServices } from '../standIns/createFakeServices';

export function LocationControls(_props: { services: FakeServices }): null {
  return null;
}
