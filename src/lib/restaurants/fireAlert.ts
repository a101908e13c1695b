import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { i18n } from '@/locales/i18n';
import type { Place } from '@/services/restaurants/restaurants.types';
import type { AlertContext } from './alertServices.types';
import { storedRecentPlaces, storedUnsentAlerts } from './alertStorage';

const MAX_RECENT_PLACE_COUNT = 5;

export const alertPayloadSchema = z.object({
  place: z.object({ id: z.string(), name: z.string() }),
  chainId: z.string().nullish(),
});

/** Shows the notification for place, and keeps its record until the server has it. */
export async function fireAlert(
  { clock, notifications, restaurants, store }: AlertContext,
  place: Place,
): Promise<void> {
  // A saved place can outlive its chain's menu in the dataset.
  const chainId = restaurants.getManifest().chains.find((chain) => chain.id === place.chainId)?.id;
  const alert = {
    id: randomUUID(),
    placeId: place.id,
    chainId,
    firedAt: clock.now().toISOString(),
  };
  storedUnsentAlerts.updateValue(store, (alerts) => [...alerts, alert]);

  const reference = { id: place.id, name: place.name };
  storedRecentPlaces.updateValue(store, (places) =>
    [reference, ...places.filter(({ id }) => id !== place.id)].slice(0, MAX_RECENT_PLACE_COUNT),
  );

  const data: z.infer<typeof alertPayloadSchema> = { place: reference, chainId };
  await notifications.showNotification({
    id: alert.id,
    title: i18n.t('restaurants.notification.title', { name: place.name }),
    body: i18n.t(chainId ? 'restaurants.notification.chain' : 'restaurants.notification.other'),
    data,
  });
}
