import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { useShowToast } from '@/hooks/useShowToast';
import type { PlaceReference } from '@/lib/restaurants/alertStorage';
import { usePlaceMute } from '../hooks/usePlaceMute';

export function MuteButton({ place }: { place: PlaceReference }): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { isMuted, toggleLabel, toggleMute } = usePlaceMute(place);

  function handlePress(): void {
    toggleMute();
    showToast({
      text: t(isMuted ? 'restaurants.menu.unmuted' : 'restaurants.menu.muted', {
        name: place.name,
      }),
    });
  }

  return (
    <IconButton
      icon={isMuted ? BellOff : Bell}
      variant="tertiary"
      tone="muted"
      label={toggleLabel}
      onPress={handlePress}
    />
  );
}
