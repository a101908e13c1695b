import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, getErrorCode } from '@/api/errors';
import { useRequestCode } from '@/api/generated/client';

export type AddressType = 'email' | 'phone';

interface SignInForm {
  addressType: AddressType;
  text: string;
  error: string | undefined;
  isSending: boolean;
  changeAddressType: (addressType: AddressType) => void;
  changeText: (text: string) => void;
  sendCode: () => void;
}

export function useSignInForm(): SignInForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [addressType, setAddressType] = useState<AddressType>('email');
  const [texts, setTexts] = useState({ email: '', phone: '' });
  const request = useRequestCode();
  const isAddressInvalid = getErrorCode(request.error) === 'validation_failed';
  const requestError = request.error ? describeError(request.error) : undefined;

  return {
    addressType,
    text: texts[addressType],
    error: isAddressInvalid ? t(`signIn.${addressType}.invalid`) : requestError,
    isSending: request.isPending,
    changeAddressType(newAddressType): void {
      request.reset();
      setAddressType(newAddressType);
    },
    changeText(text): void {
      request.reset();
      setTexts({ ...texts, [addressType]: text });
    },
    sendCode(): void {
      const address = { [addressType]: texts[addressType].trim() };
      request.mutate(
        { data: address },
        { onSuccess: () => navigation.navigate('VerifyCode', { address }) },
      );
    },
  };
}
