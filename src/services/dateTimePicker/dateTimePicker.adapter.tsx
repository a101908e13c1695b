import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useUniwind } from 'uniwind';
import { Button } from '@/components/Button';
import { ModalDialog } from '@/components/ModalDialog';
import type { DateTimePickerProps } from './dateTimePicker.types';

function AndroidDateTimePicker({
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  startsWithYear,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onDismiss,
      timeZoneName: timeZone,
      startOnYearSelection: startsWithYear,
      onValueChange: (_event, newValue) => onConfirm(newValue),
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosDateTimePicker({
  title,
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { theme } = useUniwind();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <ModalDialog title={title} onDismiss={onDismiss}>
      <View className="items-center">
        <NativePicker
          display="spinner"
          themeVariant={theme === 'dark' ? 'dark' : 'light'}
          mode={mode}
          value={selectedValue}
          timeZoneName={timeZone}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onValueChange={(_event, newValue) => setSelectedValue(newValue)}
        />
      </View>
      <Button label={t('common.done')} onPress={() => onConfirm(selectedValue)} />
    </ModalDialog>
  );
}

export const DateTimePickerAdapter =
  Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;
