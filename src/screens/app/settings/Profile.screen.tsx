import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { updateUser } from '@/api/generated/client';
import type { UpdateUser, User } from '@/api/generated/client.schemas';
import { ActivityField } from '@/forms/ActivityField';
import { BirthDateField } from '@/forms/BirthDateField';
import { HeightField } from '@/forms/HeightField';
import { createProfileSchema, toProfileValues } from '@/forms/profileForm';
import { SexField } from '@/forms/SexField';
import { UsernameField } from '@/forms/UsernameField';
import { useUser } from '@/hooks/useHome';
import { FormScreen } from './components/FormScreen';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const form = useForm({
    defaultValues: toProfileValues(user),
    resolver: zodResolver(createProfileSchema(user.unit)),
    reValidateMode: 'onSubmit',
  });

  function saveProfile({ heightCm, ...profile }: UpdateUser): Promise<User> {
    // The field shows a rounded height, which must not replace the stored one.
    return updateUser(form.getFieldState('heightCm').isDirty ? { ...profile, heightCm } : profile);
  }

  return (
    <FormScreen title={t('settings.titles.Profile')} form={form} onSave={saveProfile}>
      <UsernameField />
      <SexField />
      <BirthDateField />
      <HeightField unit={user.unit} />
      <ActivityField />
    </FormScreen>
  );
}
