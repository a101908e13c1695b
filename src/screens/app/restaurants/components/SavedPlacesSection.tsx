import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { useShowToast } from '@/hooks/useShowToast';
import { storedSavedPlaces } from '@/lib/restaurants/alertStorage';
import type { Place } from '@/services/restaurants/restaurants.types';
import { UNDO_DELAY_MS } from '@/sync/useLogActions';
import { useStoredValue } from '../hooks/useStoredValue';

export function SavedPlacesSection({ onAdd }: { onAdd: () => void }): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [savedPlaces, updateSavedPlaces] = useStoredValue(storedSavedPlaces);

  function removePlace(place: Place): void {
    updateSavedPlaces((places) => places.filter(({ id }) => id !== place.id));
    showToast({
      text: t('restaurants.places.removed', { name: place.name }),
      action: {
        label: t('common.undo'),
        onPress: () => updateSavedPlaces((places) => [...places, place]),
      },
      durationMs: UNDO_DELAY_MS,
    });
  }

  return (
    <ListSection title={t('restaurants.places.saved')} footer={t('restaurants.places.savedDetail')}>
      {savedPlaces.map((place) => (
        <ListRow
          key={place.id}
          icon={Store}
          title={place.name}
          subtitle={t(
            place.chainId ? 'restaurants.places.opensMenu' : 'restaurants.places.opensScan',
          )}
          trailing={
            <IconButton
              icon={Trash}
              tone="muted"
              label={t('restaurants.places.remove', { name: place.name })}
              onPress={() => removePlace(place)}
              className="-mr-3"
            />
          }
        />
      ))}
      <ListRow icon={MapPinPlus} title={t('restaurants.save.title')} hasChevron onPress={onAdd} />
    </ListSection>
  );
}
