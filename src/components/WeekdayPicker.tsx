import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatWeekday, ISO_WEEKDAYS } from '@/lib/weekdays';
import { ChoiceChip } from './ChoiceChip';

interface WeekdayPickerProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactNode {
  function toggleWeekday(toggled: number): void {
    if (weekdays.includes(toggled)) onChange(weekdays.filter((weekday) => weekday !== toggled));
    else
      onChange(ISO_WEEKDAYS.filter((weekday) => weekday === toggled || weekdays.includes(weekday)));
  }

  return (
    <View className="-mx-2 flex-row justify-center gap-1">
      {ISO_WEEKDAYS.map((weekday) => (
        <ChoiceChip
          key={weekday}
          role="checkbox"
          label={formatWeekday(weekday, 'narrow')}
          accessibilityLabel={formatWeekday(weekday, 'long')}
          isSelected={weekdays.includes(weekday)}
          onPress={() => toggleWeekday(weekday)}
          className="max-w-11 flex-1 px-0"
        />
      ))}
    </View>
  );
}
