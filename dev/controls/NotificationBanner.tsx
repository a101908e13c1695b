import type { FakeServices } from '../standIns/createFakeServices';

export function NotificationBanner(_props: { services: FakeServices }): null {
  return null;
}
