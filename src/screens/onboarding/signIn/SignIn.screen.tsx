import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetCapabilities } from '@/api/generated/client';
import { BrandMark } from '@/components/BrandMark';
import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StepHeading } from '@/components/StepHeading';
import { Text } from '@/components/Text';
import { FlowScreenLayout } from '@/layouts/Screen.layout';
import { useSignInForm } from './useSignInForm';

const INPUT_PROPS = {
  email: { inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
} as const;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useSignInForm();
  const hasTelephony = useGetCapabilities().data?.hasTelephony;

  return (
    <FlowScreenLayout
      topBar={
        <>
          <BrandMark size={36} />
          <Text variant="statistic">{t('common.appName')}</Text>
        </>
      }
      footer={
        <Button label={t('signIn.sendCode')} isLoading={form.isSending} onPress={form.sendCode} />
      }
    >
      <StepHeading title={t('signIn.title')} message={t('signIn.message')} />
      {hasTelephony && (
        <SegmentedControl
          label={t('signIn.method')}
          options={[
            { value: 'email', label: t('signIn.email.option') },
            { value: 'phone', label: t('signIn.phone.option') },
          ]}
          value={form.addressType}
          onChange={form.changeAddressType}
        />
      )}
      <TextField
        key={form.addressType}
        {...INPUT_PROPS[form.addressType]}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        label={t(`signIn.${form.addressType}.label`)}
        placeholder={t(`signIn.${form.addressType}.placeholder`)}
        hint={t('signIn.privacy')}
        error={form.error}
        value={form.text}
        onChangeText={form.changeText}
        onSubmitEditing={form.sendCode}
      />
    </FlowScreenLayout>
  );
}
