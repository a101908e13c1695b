import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { ModalDialog } from '@/components/ModalDialog';
import type { DateTimePickerProps } from '@/services/dateTimePicker/dateTimePicker.types';

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const zoneOptions = { in: tz(timeZone) };
  const formatDate = (date: Date): string => format(date, 'yyyy-MM-dd', zoneOptions);
  const [parts, setParts] = useState({
    date: formatDate(value),
    time: format(value, 'HH:mm', zoneOptions),
  });
  const [isValid, setIsValid] = useState(true);

  return (
    <ModalDialog title={title} onDismiss={onDismiss}>
      <input
        required
        type={mode}
        aria-label={`${title} picker`}
        value={parts[mode]}
        min={minimumDate && formatDate(minimumDate)}
        max={maximumDate && formatDate(maximumDate)}
        onChange={({ target }) => {
          setParts({ ...parts, [mode]: target.value });
          setIsValid(target.validity.valid);
        }}
        className="h-13 rounded-2xl bg-default px-4 font-normal text-base text-foreground scheme-light-dark"
      />
      <Button
        label="Done"
        isDisabled={!isValid}
        onPress={() =>
          onConfirm(new Date(parseISO(`${parts.date}T${parts.time}`, zoneOptions).getTime()))
        }
      />
    </ModalDialog>
  );
}
