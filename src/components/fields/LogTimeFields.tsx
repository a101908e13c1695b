import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import { useToday } from '@/hooks/useToday';
import { toLocalDate } from '@/lib/dates';
import { formatRelativeDate, formatTime } from '@/lib/formatDate';
import { DateTimeField } from './DateTimeField';

interface LogTimeFieldsProps {
  value: Date;
  /** The zone in which the log was made. */
  timeZone: string;
  onChange: (value: Date) => void;
}

/** The date and time of a weigh-in or meal, side by side. */
export function LogTimeFields(props: LogTimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const today = useToday();
  const { value, timeZone } = props;
  return (
    <View className="flex-row gap-3">
      <DateTimeField
        {...props}
        mode="date"
        label={t('common.date')}
        text={formatRelativeDate(toLocalDate(value, timeZone), today)}
        maximumDate={clock.now()}
        className="flex-1"
      />
      <DateTimeField
        {...props}
        mode="time"
        label={t('common.time')}
        text={formatTime(value, timeZone)}
        className="flex-1"
      />
    </View>
  );
}
