import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import type { DateTimePickerProps } from '@/services/dateTimePicker/dateTimePicker.types';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';

interface DateTimeFieldProps
  extends FieldProps, Omit<DateTimePickerProps, 'title' | 'onConfirm' | 'onDismiss'> {
  /** The formatted value, or a prompt when isEmpty. */
  text: string;
  isEmpty?: boolean;
  onChange: (value: Date) => void;
}

/** A field that opens the platform's date or time picker. */
export function DateTimeField({
  label,
  hint,
  error,
  className,
  text,
  isEmpty,
  onChange,
  ...pickerProps
}: DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(value: Date): void {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <Pressable
        role="button"
        aria-label={`${label}, ${text}`}
        onPress={openPicker}
        className="min-h-13 flex-row items-center gap-2 rounded-2xl bg-default px-4 active:opacity-70"
      >
        <Icon icon={pickerProps.mode === 'date' ? Calendar : Clock} tone="muted" size={18} />
        <Text tone={isEmpty ? 'muted' : 'foreground'} className="flex-1">
          {text}
        </Text>
      </Pressable>
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          onConfirm={confirmValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
