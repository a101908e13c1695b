import { useController, useFormContext } from 'react-hook-form';

interface FormField<Value> {
  value: Value;
  error: string | undefined;
  /** Also clears the field's error, which described the previous value. */
  setValue: (value: Value) => void;
}

/** Binds a control to the field `name` of the enclosing FormProvider. */
export function useFormField<Value>(name: string): FormField<Value> {
  const { clearErrors } = useFormContext();
  const { field, fieldState } = useController({ name });
  return {
    value: field.value as Value,
    error: fieldState.error?.message,
    setValue(value): void {
      clearErrors(name);
      field.onChange(value);
    },
  };
}
