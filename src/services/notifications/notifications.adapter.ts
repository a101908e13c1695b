import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/locales/i18n';
import { toPermissionStatus } from '../permission/toPermissionStatus';
import type { NotificationTapListener, Notifier } from './notifications.types';

const CHANNEL_ID = 'restaurant-alerts';

async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('restaurants.alerts.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function subscribeToTaps(listener: NotificationTapListener): () => void {
  let lastIdentifier: string | undefined;

  function deliverTap(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const { request } = response.notification;
    // On a cold start the same tap can arrive both as the last response and as an event.
    if (request.identifier === lastIdentifier) return;
    lastIdentifier = request.identifier;
    listener(request.content.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
  deliverTap(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createNotificationsAdapter(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    permission: {
      getStatus: () => Notifications.getPermissionsAsync().then(toPermissionStatus),
      async request() {
        await ensureChannel();
        return toPermissionStatus(await Notifications.requestPermissionsAsync());
      },
    },
    async showNotification({ id, ...content }) {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content,
        trigger: { channelId: CHANNEL_ID },
      });
    },
    subscribeToTaps,
  };
}
