import { useTranslation } from 'react-i18next';
import { type PlaceReference, storedMutedPlaces } from '@/lib/restaurants/alertStorage';
import { useStoredValue } from './useStoredValue';

interface PlaceMute {
  isMuted: boolean;
  toggleLabel: string;
  toggleMute: () => void;
}

export function usePlaceMute({ id, name }: PlaceReference): PlaceMute {
  const { t } = useTranslation();
  const [mutedPlaces, updateMutedPlaces] = useStoredValue(storedMutedPlaces);
  const isMuted = mutedPlaces.some((place) => place.id === id);
  return {
    isMuted,
    toggleLabel: t(isMuted ? 'restaurants.unmute' : 'restaurants.mute', { name }),
    toggleMute: () =>
      updateMutedPlaces((places) =>
        isMuted ? places.filter((place) => place.id !== id) : [...places, { id, name }],
      ),
  };
}
