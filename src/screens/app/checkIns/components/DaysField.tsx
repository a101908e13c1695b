import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorText } from '@/components/ErrorText';
import { ListSection } from '@/components/ListSection';
import { WeekdayPicker } from '@/components/WeekdayPicker';
import { useFormField } from '@/hooks/useFormField';

export function DaysField(): ReactNode {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<number[]>('days');
  return (
    <ListSection title={t('checkIns.days.title')}>
      <View className="gap-2 px-4 py-1.5">
        <WeekdayPicker weekdays={value} onChange={setValue} />
        <ErrorText message={error} />
      </View>
    </ListSection>
  );
}
