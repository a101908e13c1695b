import type { ReactNode } from 'react';
import { Field, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

export type TextFieldProps = FieldProps & TextInputProps;

export function TextField({
  label,
  hint,
  error,
  className,
  ...inputProps
}: TextFieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <TextInput aria-label={label} isInvalid={Boolean(error)} {...inputProps} />
    </Field>
  );
}
