import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { saveCheckInScheduleBodyTimesMax } from '@/api/generated/zod';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { useServices } from '@/contexts/ServicesContext';
import { useFormField } from '@/hooks/useFormField';
import { formatTime } from '@/lib/formatDate';

const DEFAULT_NEW_TIME = '19:00';

/** A time of day has no date or zone, so the picker edits it on a fixed date in UTC. */
function toPickerValue(time: string): Date {
  return new Date(`2024-01-01T${time}:00Z`);
}

export function TimesField(): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { value: times, setValue } = useFormField<string[]>('times');
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function openPicker(index: number): void {
    Keyboard.dismiss();
    setEditedIndex(index);
  }

  function confirmTime(value: Date): void {
    const otherTimes = times.filter((_time, index) => index !== editedIndex);
    setValue([...new Set([...otherTimes, value.toISOString().slice(11, 16)])].sort());
    setEditedIndex(null);
  }

  return (
    <ListSection title={t('checkIns.times.title')} footer={t('checkIns.times.footer')}>
      {times.map((time, index) => {
        const label = formatTime(toPickerValue(time), 'UTC');
        return (
          <View key={time} className="flex-row items-center">
            <ListRow
              icon={Clock}
              title={label}
              aria-label={t('checkIns.times.change', { time: label })}
              onPress={() => openPicker(index)}
              className="flex-1"
            />
            {times.length > 1 && (
              <IconButton
                icon={X}
                tone="muted"
                label={t('checkIns.times.remove', { time: label })}
                onPress={() => setValue(times.filter((otherTime) => otherTime !== time))}
                className="mr-2"
              />
            )}
          </View>
        );
      })}
      {times.length < saveCheckInScheduleBodyTimesMax && (
        <ListRow
          icon={Plus}
          iconTone="muted"
          title={t('checkIns.times.add')}
          onPress={() => openPicker(times.length)}
        />
      )}
      {editedIndex !== null && (
        <DateTimePicker
          mode="time"
          title={t('common.time')}
          timeZone="UTC"
          value={toPickerValue(times[editedIndex] ?? DEFAULT_NEW_TIME)}
          onConfirm={confirmTime}
          onDismiss={() => setEditedIndex(null)}
        />
      )}
    </ListSection>
  );
}
