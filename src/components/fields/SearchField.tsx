import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { Icon } from '../Icon';
import { TextInput, type TextInputProps } from './TextInput';

/** label is both the placeholder and the spoken label. */
export function SearchField({
  label,
  ...inputProps
}: TextInputProps & { label: string }): ReactNode {
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      autoCorrect={false}
      returnKeyType="search"
      suffix={<Icon icon={Search} tone="muted" />}
      {...inputProps}
    />
  );
}
