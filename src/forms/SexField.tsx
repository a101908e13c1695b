import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sex } from '@/api/generated/client.schemas';
import { ChoiceChip } from '@/components/ChoiceChip';
import { Field } from '@/components/fields/Field';
import { useFormField } from '@/hooks/useFormField';

export function SexField(): ReactNode {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<Sex | null>('sex');
  return (
    <Field label={t('profile.sex')} hint={t('profile.sexHint')} error={error}>
      <View role="radiogroup" aria-label={t('profile.sex')} className="flex-row flex-wrap gap-2">
        {Object.values(Sex).map((sex) => (
          <ChoiceChip
            key={sex}
            label={t(`profile.sexes.${sex}`)}
            isSelected={sex === value}
            onPress={() => setValue(sex)}
            className="min-h-13 grow rounded-2xl"
          />
        ))}
      </View>
    </Field>
  );
}
