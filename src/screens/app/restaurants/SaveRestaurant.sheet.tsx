import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { TextField } from '@/components/fields/TextField';
import { Icon } from '@/components/Icon';
import { useServices } from '@/contexts/ServicesContext';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { filterChains } from '@/lib/restaurants/filterMenu';
import { ChainRow } from './components/ChainRow';
import { useSaveRestaurantForm } from './hooks/useSaveRestaurantForm';

const MAX_NAME_LENGTH = 60;

export function SaveRestaurantSheet(): ReactNode {
  const { t } = useTranslation();
  const { chains } = useServices().restaurants.getManifest();
  const { name, chain: selectedChain, status, changeName, submitForm } = useSaveRestaurantForm();
  const hint = selectedChain
    ? t('restaurants.save.chainHint', { name: selectedChain.name })
    : t('restaurants.save.otherHint');

  return (
    <SheetLayout
      title={t('restaurants.save.title')}
      isFullHeight
      hasUnsavedChanges={name !== ''}
      footer={
        <>
          {(status === 'noFix' || status === 'inaccurateFix') && (
            <ErrorText message={t(`restaurants.save.${status}`)} className="text-center" />
          )}
          <Button
            icon={MapPin}
            label={t('restaurants.save.submit')}
            isLoading={status === 'locating'}
            onPress={submitForm}
          />
        </>
      }
    >
      <TextField
        label={t('restaurants.save.name')}
        placeholder={t('restaurants.save.placeholder')}
        hint={name === '' ? undefined : hint}
        error={status === 'nameRequired' ? t('restaurants.save.nameRequired') : undefined}
        value={name}
        onChangeText={changeName}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <View role="radiogroup" aria-label={t('restaurants.save.chains')} className="-mx-4">
        {filterChains(chains, name).map((chain) => (
          <ChainRow
            key={chain.id}
            chain={chain}
            role="radio"
            aria-checked={chain === selectedChain}
            trailing={
              chain === selectedChain && <Icon icon={CircleCheck} tone="accent" size={24} />
            }
            onPress={() => changeName(chain.name)}
          />
        ))}
      </View>
    </SheetLayout>
  );
}
