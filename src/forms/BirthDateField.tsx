import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LocalDateField } from '@/components/fields/LocalDateField';
import { useFormField } from '@/hooks/useFormField';
import { useToday } from '@/hooks/useToday';

export function BirthDateField(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { value, error, setValue } = useFormField<string>('birthDate');
  return (
    <LocalDateField
      startsWithYear
      label={t('profile.birthDate')}
      placeholder={t('profile.chooseDate')}
      initialDate="1990-01-01"
      minimumDate="1900-01-01"
      maximumDate={today}
      value={value}
      error={error}
      onChange={setValue}
    />
  );
}
