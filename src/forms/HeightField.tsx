import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WeightUnit } from '@/api/generated/client.schemas';
import { Field } from '@/components/fields/Field';
import { TextInput } from '@/components/fields/TextInput';
import { useFormField } from '@/hooks/useFormField';
import type { HeightText } from './profileForm';

const PARTS_BY_UNIT = {
  kg: [{ name: 'cm', labelKey: 'profile.height', suffixKey: 'common.units.cm' }],
  lb: [
    { name: 'feet', labelKey: 'profile.heightFeet', suffixKey: 'common.units.ft' },
    { name: 'inches', labelKey: 'profile.heightInches', suffixKey: 'common.units.in' },
  ],
} as const;

export function HeightField({ unit }: { unit: WeightUnit }): ReactNode {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<HeightText>('heightCm');
  return (
    <Field label={t('profile.height')} error={error}>
      <View className="flex-row gap-3">
        {PARTS_BY_UNIT[unit].map(({ name, labelKey, suffixKey }) => (
          <View key={name} className="flex-1">
            <TextInput
              aria-label={t(labelKey)}
              inputMode="decimal"
              suffix={t(suffixKey)}
              isInvalid={Boolean(error)}
              value={value[name]}
              onChangeText={(text) => setValue({ ...value, [name]: text })}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}
