import type { ReactNode } from 'react';
import { useFormField } from '@/hooks/useFormField';
import { TextField, type TextFieldProps } from './TextField';

/** A TextField bound to the string field `name` of the enclosing FormProvider. */
export function FormTextField({
  name,
  ...fieldProps
}: TextFieldProps & { name: string }): ReactNode {
  const { value, error, setValue } = useFormField<string>(name);
  return (
    <TextField
      {...fieldProps}
      value={value}
      onChangeText={setValue}
      error={fieldProps.error ?? error}
    />
  );
}
