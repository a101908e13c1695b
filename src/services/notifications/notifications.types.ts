import type { Permission } from '../permission/permission.types';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** JSON that is passed to the tap listener. */
  data: Record<string, unknown>;
}

/** data is unknown because an earlier release of the app may have written it. */
export type NotificationTapListener = (data: unknown) => void;

export interface Notifier {
  permission: Permission;
  showNotification(notification: LocalNotification): Promise<void>;
  /**
   * Delivers each tap once, including one made before subscribing, such as the tap that launched
   * the app. Returns the function that unsubscribes.
   */
  subscribeToTaps(listener: NotificationTapListener): () => void;
}
