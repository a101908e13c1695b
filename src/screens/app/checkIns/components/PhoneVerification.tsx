import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/api/errors';
import { useRequestCheckInCode, useVerifyCheckInPhone } from '@/api/generated/client';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { CODE_LENGTH, CodeInput } from '@/components/fields/CodeInput';
import { StepHeading } from '@/components/StepHeading';
import { useShowToast } from '@/hooks/useShowToast';
import { StackScreenLayout } from '@/layouts/Screen.layout';
import { useScheduleCache } from '../hooks/useScheduleCache';
import { useShowError } from '../hooks/useShowError';

interface PhoneVerificationProps {
  phone: string;
  onClose: () => void;
}

export function PhoneVerification({ phone, onClose }: PhoneVerificationProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const showError = useShowError();
  const cacheSchedule = useScheduleCache();
  const [code, setCode] = useState('');
  const { mutate, reset, error, isPending } = useVerifyCheckInPhone({
    mutation: {
      onSuccess(schedule): void {
        cacheSchedule(schedule);
        showToast({ text: t('checkIns.verification.confirmed') });
        onClose();
      },
    },
  });
  const resend = useRequestCheckInCode({
    mutation: {
      onSuccess(): void {
        changeCode('');
        showToast({ text: t('signIn.resent') });
      },
      onError: showError,
    },
  });

  function changeCode(newCode: string): void {
    reset();
    setCode(newCode);
  }

  const confirmButton = (
    <Button
      label={t('checkIns.verification.confirm')}
      isDisabled={code.length < CODE_LENGTH}
      isLoading={isPending}
      onPress={() => mutate({ data: { code } })}
    />
  );

  return (
    <StackScreenLayout title={t('checkIns.title')} footer={confirmButton}>
      <StepHeading
        title={t('signIn.codeTitle')}
        message={t('signIn.codeMessage', { address: phone })}
      />
      <CodeInput
        value={code}
        onChange={changeCode}
        onComplete={(completeCode) => mutate({ data: { code: completeCode } })}
        isInvalid={error !== null}
      />
      <ErrorText message={error && describeError(error)} className="px-1" />
      <Button
        label={t('signIn.resend')}
        variant="link"
        size="small"
        isLoading={resend.isPending}
        onPress={() => resend.mutate()}
      />
      <Button
        label={t('checkIns.verification.change')}
        variant="muted"
        size="small"
        onPress={onClose}
      />
    </StackScreenLayout>
  );
}
