/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  /** The zone in which value is shown and edited. */
  timeZone: string;
  minimumDate?: Date;
  maximumDate?: Date;
  /** For dates that are years away, such as a birth date. */
  startsWithYear?: boolean;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}
