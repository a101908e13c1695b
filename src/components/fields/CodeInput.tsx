import { InputOTP, REGEXP_ONLY_DIGITS } from 'heroui-native/input-otp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  onComplete: (code: string) => void;
  isInvalid: boolean;
}

/** A one-time code, which the platform can fill in from a text message or mail. */
export function CodeInput(props: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <InputOTP
      {...props}
      maxLength={CODE_LENGTH}
      pattern={REGEXP_ONLY_DIGITS}
      textInputProps={{ autoFocus: true, 'aria-label': t('signIn.codeLabel') }}
    >
      <InputOTP.Group className="flex-1">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <InputOTP.Slot
            key={index}
            index={index}
            variant="secondary"
            className="h-15 w-auto flex-1 rounded-2xl"
          >
            <InputOTP.SlotValue maxFontSizeMultiplier={1.3} className="text-2xl" />
            <InputOTP.SlotCaret />
          </InputOTP.Slot>
        ))}
      </InputOTP.Group>
    </InputOTP>
  );
}
