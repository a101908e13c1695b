import type {
  LocalNotification,
  NotificationTapListener,
  Notifier,
} from '@/services/notifications/notifications.types';
import type { Permission } from '@/services/permission/permission.types';

export interface FakeNotifications extends Notifier {
  /** The notifications that have been neither tapped nor dismissed, oldest first. */
  listDelivered: () => LocalNotification[];
  subscribeToDelivered: (listener: () => void) => () => void;
  tapNotification(notification: LocalNotification): void;
  dismissNotification(notification: LocalNotification): void;
}

export function createFakeNotifications(permission: Permission): FakeNotifications {
  let delivered: LocalNotification[] = [];
  let tapListener: NotificationTapListener | undefined;
  let pendingTap: LocalNotification | undefined;
  const deliveryListeners = new Set<() => void>();

  function setDelivered(notifications: LocalNotification[]): void {
    delivered = notifications;
    for (const listener of deliveryListeners) listener();
  }

  function dismissNotification({ id }: LocalNotification): void {
    setDelivered(delivered.filter((notification) => notification.id !== id));
  }

  return {
    permission,
    async showNotification(notification) {
      if ((await permission.getStatus()) === 'granted') setDelivered([...delivered, notification]);
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (pendingTap) listener(pendingTap.data);
      pendingTap = undefined;
      return () => {
        tapListener = undefined;
      };
    },
    listDelivered: () => delivered,
    subscribeToDelivered(listener) {
      deliveryListeners.add(listener);
      return () => deliveryListeners.delete(listener);
    },
    tapNotification(notification) {
      dismissNotification(notification);
      if (tapListener) tapListener(notification.data);
      else pendingTap = notification;
    },
    dismissNotification,
  };
}
