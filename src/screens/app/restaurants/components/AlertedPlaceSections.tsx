import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import {
  type PlaceReference,
  storedMutedPlaces,
  storedRecentPlaces,
} from '@/lib/restaurants/alertStorage';
import { usePlaceMute } from '../hooks/usePlaceMute';
import { useStoredValue } from '../hooks/useStoredValue';

function PlaceRow({ place }: { place: PlaceReference }): ReactNode {
  const { t } = useTranslation();
  const { isMuted, toggleLabel, toggleMute } = usePlaceMute(place);
  return (
    <ListRow
      icon={isMuted ? BellOff : Bell}
      iconTone={isMuted ? 'muted' : 'accent'}
      title={place.name}
      trailing={
        <Button
          variant="link"
          size="small"
          label={t(isMuted ? 'restaurants.places.unmute' : 'restaurants.places.mute')}
          accessibilityLabel={toggleLabel}
          onPress={toggleMute}
          className="-mr-3"
        />
      }
    />
  );
}

function PlaceSection({ title, places }: { title: string; places: PlaceReference[] }): ReactNode {
  if (places.length === 0) return null;
  return (
    <ListSection title={title}>
      {places.map((place) => (
        <PlaceRow key={place.id} place={place} />
      ))}
    </ListSection>
  );
}

/** The places of recent alerts, which can be muted, and the muted places. */
export function AlertedPlaceSections(): ReactNode {
  const { t } = useTranslation();
  const [recentPlaces] = useStoredValue(storedRecentPlaces);
  const [mutedPlaces] = useStoredValue(storedMutedPlaces);
  const unmutedPlaces = recentPlaces.filter(
    (place) => !mutedPlaces.some(({ id }) => id === place.id),
  );
  return (
    <>
      <PlaceSection title={t('restaurants.places.recent')} places={unmutedPlaces} />
      <PlaceSection title={t('restaurants.places.muted')} places={mutedPlaces} />
    </>
  );
}
