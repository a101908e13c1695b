import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCheckUsername } from '@/api/generated/client';
import { FormTextField } from '@/components/fields/FormTextField';
import type { TextInputProps } from '@/components/fields/TextInput';
import { Icon } from '@/components/Icon';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { ProfileValues } from './profileForm';

const CHECK_DELAY_MS = 300;
/** Longer than any valid username, so that an overlong one gets its reason and is not cut. */
const MAX_INPUT_LENGTH = 30;

export function UsernameField(inputProps: TextInputProps): ReactNode {
  const { t } = useTranslation();
  const { defaultValues } = useFormState<ProfileValues>();
  const username = useWatch<ProfileValues, 'username'>({ name: 'username' }).trim();
  const isTyping = useDebouncedValue(username, CHECK_DELAY_MS) !== username;
  const reasonCode = useCheckUsername(username, {
    query: { enabled: username !== '' && !isTyping },
  }).data?.reasonCode;
  const isAvailable = reasonCode === null && username !== defaultValues?.username;

  return (
    <FormTextField
      {...inputProps}
      name="username"
      label={t('profile.username')}
      autoCapitalize="none"
      autoComplete="username-new"
      autoCorrect={false}
      maxLength={MAX_INPUT_LENGTH}
      hint={t(isAvailable ? 'profile.usernameAvailable' : 'profile.usernameHint')}
      error={reasonCode ? t(`profile.issues.${reasonCode}`) : undefined}
      suffix={isAvailable && <Icon icon={CircleCheck} tone="success" />}
    />
  );
}
