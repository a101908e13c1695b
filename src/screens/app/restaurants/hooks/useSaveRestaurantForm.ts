import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/hooks/useShowToast';
import { playSuccessHaptic } from '@/lib/haptics';
import { addSavedPlace } from '@/lib/restaurants/addSavedPlace';
import { storedSavedPlaces } from '@/lib/restaurants/alertStorage';
import { isAccurateFix } from '@/lib/restaurants/evaluateDwell';
import { normalizeName } from '@/lib/restaurants/searchText';
import type { Coordinates } from '@/services/location/location.types';
import type { Chain } from '@/services/restaurants/restaurants.types';
import { useStoredValue } from './useStoredValue';

type FormStatus = 'editing' | 'locating' | 'nameRequired' | 'noFix' | 'inaccurateFix';

interface SaveRestaurantForm {
  name: string;
  /** The chain that name denotes. */
  chain: Chain | undefined;
  status: FormStatus;
  changeName: (name: string) => void;
  submitForm: () => Promise<void>;
}

export function useSaveRestaurantForm(): SaveRestaurantForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { location, restaurants } = useServices();
  const showToast = useShowToast();
  const [, updateSavedPlaces] = useStoredValue(storedSavedPlaces);
  const [name, setName] = useState('');
  const [status, setStatus] = useState<FormStatus>('editing');
  const chain = restaurants
    .getManifest()
    .chains.find((candidate) => normalizeName(candidate.name) === normalizeName(name));

  function changeName(newName: string): void {
    setName(newName);
    if (status === 'nameRequired') setStatus('editing');
  }

  function savePlace({ latitude, longitude }: Coordinates): void {
    const place = {
      id: randomUUID(),
      name: chain?.name ?? name.trim(),
      chainId: chain?.id ?? null,
      latitude,
      longitude,
    };
    updateSavedPlaces((places) => addSavedPlace(places, place, restaurants));
    playSuccessHaptic();
    showToast({ text: t('restaurants.save.saved', { name: place.name }) });
    navigation.goBack();
  }

  async function submitForm(): Promise<void> {
    if (name.trim() === '') return setStatus('nameRequired');
    setStatus('locating');
    const fix = await location.getCurrentFix();
    // Closing the sheet while it waits for the fix cancels the save.
    if (!navigation.isFocused()) return;
    if (fix && isAccurateFix(fix)) savePlace(fix);
    else setStatus(fix ? 'inaccurateFix' : 'noFix');
  }

  return { name, chain, status, changeName, submitForm };
}
