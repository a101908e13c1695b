import type { FakeServices } from '../standIns/createFakeServices';

export function BillingControls(_props: Pick<FakeServices, 'billing'>): null {
  return null;
}
