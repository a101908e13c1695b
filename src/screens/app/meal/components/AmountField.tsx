import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '@/components/fields/TextField';
import { useFormField } from '@/hooks/useFormField';

const MAX_AMOUNT_LENGTH = 9;

type AmountFieldProps = TextFieldProps & { name: string; onChangeText: (text: string) => void };

/** A numeric field of the enclosing FormProvider that also reports each change. */
export function AmountField({ name, onChangeText, ...fieldProps }: AmountFieldProps): ReactNode {
  const { value, error, setValue } = useFormField<string>(name);

  function changeText(text: string): void {
    setValue(text);
    onChangeText(text);
  }

  return (
    <TextField
      {...fieldProps}
      inputMode="decimal"
      selectTextOnFocus
      maxLength={MAX_AMOUNT_LENGTH}
      value={value}
      error={error}
      onChangeText={changeText}
    />
  );
}
