import type { FakeServices } from '../standIns/createFakeServices';

export function MealControls(_props: { services: FakeServices }): null {
  return null;
}
