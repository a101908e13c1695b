import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/api/errors';
import { useVerifyCode } from '@/api/generated/client';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { CODE_LENGTH, CodeInput } from '@/components/fields/CodeInput';
import { IconButton } from '@/components/IconButton';
import { StepHeading } from '@/components/StepHeading';
import { useSession } from '@/contexts/SessionContext';
import { FlowScreenLayout } from '@/layouts/Screen.layout';
import type { RootScreenProps } from '@/navigation/routes.types';
import { ResendCodeButton } from './ResendCodeButton';

export function VerifyCodeScreen({ navigation, route }: RootScreenProps<'VerifyCode'>): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { address } = route.params;
  const [code, setCode] = useState('');
  const verification = useVerifyCode({
    mutation: { onSuccess: (tokens) => session.signIn(tokens) },
  });

  function changeCode(newCode: string): void {
    verification.reset();
    setCode(newCode);
  }

  function submitCode(completeCode: string): void {
    verification.mutate({ data: { ...address, code: completeCode } });
  }

  return (
    <FlowScreenLayout
      topBar={
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
          className="-ml-2"
        />
      }
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <StepHeading
        title={t('signIn.codeTitle')}
        message={t('signIn.codeMessage', { address: address.email ?? address.phone })}
      />
      <CodeInput
        value={code}
        onChange={changeCode}
        onComplete={submitCode}
        isInvalid={verification.isError}
      />
      <ErrorText
        message={verification.error && describeError(verification.error)}
        className="px-1"
      />
      <ResendCodeButton address={address} onResent={() => changeCode('')} />
    </FlowScreenLayout>
  );
}
