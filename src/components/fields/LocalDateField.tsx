import type { ReactNode } from 'react';
import { type LocalDate, toLocalDate } from '@/lib/dates';
import { formatLocalDate } from '@/lib/formatDate';
import { DateTimeField } from './DateTimeField';
import type { FieldProps } from './Field';

interface LocalDateFieldProps extends FieldProps {
  /** An empty string when no date is chosen. */
  value: LocalDate;
  placeholder: string;
  /** Where the picker starts when no date is chosen. */
  initialDate: LocalDate;
  minimumDate: LocalDate;
  maximumDate: LocalDate;
  startsWithYear?: boolean;
  onChange: (date: LocalDate) => void;
}

/** A calendar date has no zone, so the picker works in UTC. */
export function LocalDateField({
  value,
  placeholder,
  initialDate,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: LocalDateFieldProps): ReactNode {
  return (
    <DateTimeField
      {...fieldProps}
      mode="date"
      timeZone="UTC"
      text={
        value
          ? formatLocalDate(value, { day: 'numeric', month: 'long', year: 'numeric' })
          : placeholder
      }
      isEmpty={!value}
      value={new Date(value || initialDate)}
      minimumDate={new Date(minimumDate)}
      maximumDate={new Date(maximumDate)}
      onChange={(date) => onChange(toLocalDate(date, 'UTC'))}
    />
  );
}
