import X from 'lucide-react-native/icons/x';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import type { FakeServices } from '../standIns/createFakeServices';

/** Shows the stand-in's notifications as a phone's banners, until they are tapped or dismissed. */
export function NotificationBanner({
  services: { notifications },
}: {
  services: FakeServices;
}): ReactNode {
  const delivered = useSyncExternalStore(
    notifications.subscribeToDelivered,
    notifications.listDelivered,
  );
  return (
    <View className="absolute inset-x-2 top-16 gap-2">
      {delivered.map((notification) => (
        <View
          key={notification.id}
          className="flex-row items-center overflow-hidden rounded-3xl border border-border bg-surface-secondary pr-2 shadow-lg"
        >
          <ListRow
            icon={MapPin}
            title={notification.title}
            subtitle={notification.body}
            aria-label={`Notification: ${notification.title}`}
            onPress={() => notifications.tapNotification(notification)}
            className="flex-1 py-3.5 pr-0"
          />
          <IconButton
            icon={X}
            tone="muted"
            label="Dismiss notification"
            onPress={() => notifications.dismissNotification(notification)}
          />
        </View>
      ))}
    </View>
  );
}
